import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** Relays TCP connections from `source` to `target`, both `{ host, port }`. Returns the server. */
export async function forwardPort(source, target) {
  const server = createServer((socket) => {
    pipeline(socket, connect(target), socket, () => socket.destroy());
  });
  await once(server.listen(source), "listening");
  return server;
}
