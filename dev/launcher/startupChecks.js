import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";

const PREREQUISITES = [
  {
    command: "java",
    versionFlag: "-version",
    errorMessage: "Java was not found on PATH. The Firestore emulator needs it: install a JDK.",
  },
  {
    command: "firebase",
    versionFlag: "--version",
    errorMessage:
      'The Firebase CLI was not found on PATH. Run "npm install --global firebase-tools@14".',
  },
];

/** Returns one message for each prerequisite that does not run in the environment `env`. */
export function findMissingPrerequisites(env) {
  return PREREQUISITES.filter(
    ({ command, versionFlag }) => spawnSync(command, [versionFlag], { env }).status !== 0,
  ).map(({ errorMessage }) => errorMessage);
}

/** Returns one message for each of `portsByName` on which `host` cannot listen. */
export async function findUnavailablePorts(portsByName, host) {
  const errorMessages = [];
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer();
    try {
      await once(server.listen(port, host), "listening");
      await once(server.close(), "close");
    } catch (error) {
      if (error.code !== "EADDRINUSE") throw error;
      errorMessages.push(`Port ${port} (${name}) is in use. Stop the program that listens on it.`);
    }
  }
  return errorMessages;
}

export function getLanAddresses() {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
}
