// Usage: npm run dev [-- --lan <this computer's IPv4 address>]
import { parseArgs } from "node:util";
import { setLogLevel } from "firebase/firestore/lite";
import { DEMO_PASSWORD } from "./demo/logins.js";
import { seedDemoFamily } from "./demo/seedDemoFamily.js";
import { startDemoMovement } from "./demo/startDemoMovement.js";
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from "./emulatorClients.js";
import { forwardPort } from "./launcher/forwardPort.js";
import { startServerProcess } from "./launcher/startServerProcess.js";
import {
  findMissingPrerequisites,
  findUnavailablePorts,
  getLanAddresses,
} from "./launcher/startupChecks.js";
import { OFFLINE_ENVIRONMENT } from "./offlineEnvironment.js";

const PORTS = { ...EMULATOR_PORTS, metro: 8081 };
const ENVIRONMENT = { ...process.env, ...OFFLINE_ENVIRONMENT };

const servers = [];
let stopDemoMovement;
let isStopping = false;

async function shutDown(error) {
  if (isStopping) return;
  isStopping = true;
  if (error) console.error(error.message);
  stopDemoMovement?.();
  await Promise.allSettled(servers.map((server) => server.stop()));
  process.exit(error ? 1 : 0);
}

function startServer(options) {
  const server = startServerProcess(options);
  servers.push(server);
  server.exited.then(
    (output) => shutDown(new Error(`${output}${options.command} exited.`)),
    shutDown,
  );
  return server.ready;
}

async function checkStartupConditions(lanHost) {
  const errorMessages = [
    ...findMissingPrerequisites(ENVIRONMENT),
    ...(await findUnavailablePorts(PORTS, LOOPBACK_HOST)),
  ];
  if (lanHost && !getLanAddresses().includes(lanHost)) {
    errorMessages.push(
      `--lan must be one of this computer's addresses: ${getLanAddresses().join(", ")}`,
    );
  }
  if (errorMessages.length > 0) throw new Error(errorMessages.join("\n"));
}

function startEmulators() {
  return startServer({
    command: "firebase",
    args: [
      "emulators:start",
      "--config=firebase.dev.json",
      `--project=${PROJECT_ID}`,
      "--only=auth,firestore,functions",
      "--log-verbosity=QUIET",
    ],
    env: ENVIRONMENT,
    readyText: "All emulators ready",
  });
}

function startMetro(host) {
  return startServer({
    command: "expo",
    args: ["start", "dev", "--localhost", `--port=${PORTS.metro}`],
    env: { ...ENVIRONMENT, EXPO_PUBLIC_EMULATOR_HOST: host, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    readyText: "Waiting on",
  });
}

async function exposePorts(lanHost) {
  for (const port of Object.values(PORTS)) {
    await forwardPort({ host: lanHost, port }, { host: LOOPBACK_HOST, port });
  }
  console.log(
    `Anyone who can reach ${lanHost} can now read the source code and all emulator data.`,
  );
}

function printLogins(family) {
  console.log(`\nPorchlight is running at http://${LOOPBACK_HOST}:${PORTS.metro}\n`);
  console.log(`Test logins, all with the password ${DEMO_PASSWORD}`);
  for (const { email, description } of Object.values(family)) {
    console.log(`  ${email.padEnd(22)}${description}`);
  }
  console.log("\nEach browser tab is its own phone. Press Ctrl-C to stop.\n");
}

async function startDevelopment() {
  const { lan: lanHost } = parseArgs({ options: { lan: { type: "string" } } }).values;
  await checkStartupConditions(lanHost);
  console.log("Starting the emulators and Metro…");
  await Promise.all([startEmulators(), startMetro(lanHost ?? LOOPBACK_HOST)]);
  console.log("Creating the demo family…");
  const family = await seedDemoFamily();
  stopDemoMovement = startDemoMovement(family);
  printLogins(family);
  if (lanHost) await exposePorts(lanHost);
}

// The SDK logs each refused request, including the expected ones of a paused demo member.
setLogLevel("silent");
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => shutDown());
process.on("uncaughtException", shutDown);
await startDevelopment().catch(shutDown);
