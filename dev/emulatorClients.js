import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";
import { createFirebaseClients } from "../src/services/firebaseClients.js";

export const PROJECT_ID = "demo-porchlight";

/** The ports in firebase.dev.json. */
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export const LOOPBACK_HOST = "127.0.0.1";

/** Returns the base URL of invite links: the emulated serveWebPages function on `host`. */
export function getEmulatorLinkBaseUrl(host = LOOPBACK_HOST) {
  return `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1/serveWebPages`;
}

/** Returns the services' `firebase` argument, with each client connected to its emulator. */
export function createEmulatorClients({ host = LOOPBACK_HOST, authPersistence, appName } = {}) {
  const firebase = createFirebaseClients({
    options: { projectId: PROJECT_ID, apiKey: "emulator-api-key" },
    authPersistence,
    appName,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, host, EMULATOR_PORTS.firestore);
  connectLiteFirestoreEmulator(firebase.liteFirestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, host, EMULATOR_PORTS.functions);
  return firebase;
}
