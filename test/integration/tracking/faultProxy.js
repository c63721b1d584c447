import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { EMULATOR_PORTS, LOOPBACK_HOST } from "../../../dev/emulatorClients.js";

/** Returns the coordinate of the fix that a Firestore REST request writes, or null. */
function parseFixWrite(body) {
  const write = JSON.parse(body).writes?.find(({ update }) =>
    update?.name.includes("/locationFixes/"),
  );
  if (!write) return null;
  const toNumber = ({ doubleValue, integerValue }) => Number(doubleValue ?? integerValue);
  return { lat: toNumber(write.update.fields.lat), lng: toNumber(write.update.fields.lng) };
}

/**
 * Starts a loopback proxy in front of the Firestore emulator. `committedFixes` lists the fix writes
 * that the emulator accepted. Each entry of `pendingFaults` applies to one later fix write:
 * "abortRequest", "abortResponse" (the write is committed) or "stall".
 */
export async function startFaultProxy() {
  const committedFixes = [];
  const pendingFaults = [];

  async function forwardRequest(request, response) {
    const body = await text(request);
    const fix = parseFixWrite(body);
    const fault = fix && pendingFaults.shift();
    if (fault === "stall") return;
    if (fault === "abortRequest") return response.destroy();

    const upstream = await fetch(
      `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}${request.url}`,
      {
        method: request.method,
        headers: { authorization: request.headers.authorization },
        body,
      },
    );
    const upstreamBody = await upstream.text();
    if (fix && upstream.ok) committedFixes.push(fix);
    if (fault === "abortResponse") return response.destroy();
    response.writeHead(upstream.status).end(upstreamBody);
  }

  const server = createServer((request, response) => {
    forwardRequest(request, response).catch((error) => response.destroy(error));
  });
  await once(server.listen(0, LOOPBACK_HOST), "listening");

  return {
    port: server.address().port,
    committedFixes,
    pendingFaults,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
