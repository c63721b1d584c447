import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";

const PREREQUISITES = [
  {
    command: "java",
    versionFlag: "-version",
    problem: "Java was not found on PATH. The Firestore emulator needs it: install a JDK.",
  },
  {
    command: "firebase",
    versionFlag: "--version",
    problem: 'The Firebase CLI was not found on PATH. Run "npm install --global firebase-tools".',
  },
];

/** Returns one message for each prerequisite that does not run in the environment `env`. */
export function findMissingPrerequisites(env) {
  return PREREQUISITES.filter(
    ({ command, versionFlag }) => spawnSync(command, [versionFlag], { env }).status !== 0,
  ).map(({ problem }) => problem);
}

/** Returns one message for each of `portsByName` on which `host` cannot listen. */
export async function findUnavailablePorts(portsByName, host) {
  const problems = [];
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer();
    try {
      await once(server.listen(port, host), "listening");
      await once(server.close(), "close");
    } catch (error) {
      if (error.code !== "EADDRINUSE") throw error;
      problems.push(`Port ${port} (${name}) is in use. Stop the program that listens on it.`);
    }
  }
  return problems;
}

export function getLanAddresses() {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
}
