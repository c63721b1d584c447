// Usage: node servePreview.js <port>. Serves the static export of dev/ on loopback.
import { createServer } from "node:http";
import path from "node:path";
import serveStatic from "serve-static";

const serveFile = serveStatic(path.join(import.meta.dirname, "../../../dev/dist"));

createServer((request, response) => {
  serveFile(request, response, () => response.writeHead(404).end());
}).listen(Number(process.argv[2]), "127.0.0.1");
