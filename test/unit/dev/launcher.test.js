import { once } from "node:events";
import { connect, createServer } from "node:net";
import { text } from "node:stream/consumers";
import { forwardPort } from "../../../dev/launcher/forwardPort.js";
import { startServerProcess } from "../../../dev/launcher/startServerProcess.js";
import {
  findMissingPrerequisites,
  findUnavailablePorts,
} from "../../../dev/launcher/startupChecks.js";

const HOST = "127.0.0.1";

let echoServer;
let echoPort;

beforeAll(async () => {
  echoServer = createServer((socket) => socket.once("data", (data) => socket.end(data)));
  await once(echoServer.listen(0, HOST), "listening");
  echoPort = echoServer.address().port;
});

afterAll(() => once(echoServer.close(), "close"));

function startNodeScript(script) {
  return startServerProcess({
    command: process.execPath,
    args: ["-e", script],
    readyText: "ready",
  });
}

test("each missing prerequisite gets its own message", () => {
  expect(findMissingPrerequisites({ PATH: "/nonexistent" })).toEqual([
    expect.stringContaining("Java"),
    expect.stringContaining("Firebase CLI"),
  ]);
});

test("only the port that is in use gets a message", async () => {
  expect(await findUnavailablePorts({ auth: echoPort, metro: 0 }, HOST)).toEqual([
    expect.stringContaining(`Port ${echoPort} (auth) is in use`),
  ]);
});

test("a forwarded port relays data in both directions", async () => {
  const relay = await forwardPort({ host: HOST, port: 0 }, { host: HOST, port: echoPort });
  const socket = connect(relay.address().port, HOST);
  socket.write("request");
  const response = await text(socket);
  relay.close();
  expect(response).toBe("request");
});

test("a server that exits before it is ready returns its output", async () => {
  const server = startNodeScript("console.error('invalid configuration')");
  expect(await server.exited).toBe("invalid configuration\n");
});

test("a ready server exits on stop with no buffered output", async () => {
  const server = startNodeScript("console.log('ready'); setInterval(() => {}, 1000)");
  await server.ready;
  expect(await server.stop()).toBe("");
});
