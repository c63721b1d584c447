import "./disableMetadataServer.js";
import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { deleteApp } from "firebase/app";
import { createUserWithEmailAndPassword } from "firebase/auth";
import { createEmulatorClients, EMULATOR_PORTS, PROJECT_ID } from "../../dev/emulatorClients.js";
import { decodeSnapshot } from "../../functions/database/records.js";
import { callFunction } from "../../src/services/requests.js";

const POLL_INTERVAL_MS = 25;
const WAIT_TIMEOUT_MS = 30_000;

process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${EMULATOR_PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${EMULATOR_PORTS.auth}`;

const clientApps = [];

function getAdminApp() {
  return getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
}

/** Returns an Admin SDK client of the Firestore emulator, which bypasses the rules. */
export function getAdminFirestore() {
  return getFirestore(getAdminApp());
}

export function getAdminAuth() {
  return getAuth(getAdminApp());
}

export async function readRecord(path) {
  return decodeSnapshot(await getAdminFirestore().doc(path).get());
}

/** Returns a signed-out client: `{ firebase, call(functionName, input) }`. */
export function createTestClient() {
  const firebase = createEmulatorClients({ appName: randomUUID() });
  clientApps.push(firebase.app);
  return { firebase, call: (functionName, input) => callFunction(firebase, functionName, input) };
}

/** Returns `{ uid, email, password, firebase, call }` for a new user with a profile. */
export async function createTestUser({ displayName = "Test User", language = "en" } = {}) {
  const client = createTestClient();
  const email = `${randomUUID()}@example.com`;
  const password = randomUUID();
  const { user } = await createUserWithEmailAndPassword(client.firebase.auth, email, password);
  await client.call("createProfile", { displayName, language });
  return { ...client, uid: user.uid, email, password };
}

/** Connects two test users through a single-use invite, so each is in the other's viewerIds. */
export async function connectUsers(inviter, invitee) {
  const { code } = await inviter.call("createInvite", { channel: "link" });
  await invitee.call("acceptInvite", { code, shouldShareLocation: true });
}

/** Polls `predicate` and returns its first truthy result. Rejects after `timeoutMs`. */
export async function waitUntil(predicate, timeoutMs = WAIT_TIMEOUT_MS) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const result = await predicate();
    if (result) return result;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Predicate is still falsy after timeoutMs=${timeoutMs}: ${predicate}`);
}

/** Closes the clients created so far. Their accounts and documents remain in the emulators. */
export async function disposeTestUsers() {
  await Promise.all(clientApps.splice(0).map(deleteApp));
}
