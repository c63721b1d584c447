import { randomUUID } from "node:crypto";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { doc, getDocFromServer, serverTimestamp, setDoc, updateDoc } from "firebase/firestore";
import { createFunctions } from "../../functions/createFunctions.js";
import { decodeSnapshot, encodeRecord } from "../../functions/database/records.js";
import { buildQuery } from "../../functions/database/references.js";
import { offsetCoordinate } from "../../functions/domain/geometry.js";
import { getClient, isAllowed, seedDocuments, setUpRulesProject } from "./rulesProject.js";

// The real functions run in the test's process, against the emulators. No trigger fires by itself,
// so a test decides when, how often and in which order each one is delivered.

export const HOME = { placeId: "home", name: "Home", lat: 40, lng: -75, radiusM: 150 };

export const pushGateway = { send: jest.fn() };
export const functions = createFunctions({ pushGateway });

export function setUpBackend({ clearHook = beforeEach } = {}) {
  setUpRulesProject({ clearHook });
  clearHook(() => {
    pushGateway.send.mockReset().mockResolvedValue({ invalidTokens: [] });
  });
}

/** Returns `{ uid, pushToken, call(functionName, input) }` for a new user with a profile. */
export async function createUser(displayName = "Test User", language = "en") {
  const uid = randomUUID();
  const auth = { uid, token: { email: "user@example.com" } };
  const call = (functionName, data) => functions[functionName].run({ auth, data });
  const pushToken = `ios:${randomUUID()}`;
  await getAuth().createUser({ uid });
  await call("createProfile", { displayName, language });
  await updateDocument(`users/${uid}`, { pushTokens: [pushToken] });
  return { uid, pushToken, call };
}

export function createUsers(...displayNames) {
  return Promise.all(displayNames.map((displayName) => createUser(displayName)));
}

export async function hasAuthUser({ uid }) {
  return (await getAuth().getUsers([{ uid }])).users.length === 1;
}

export async function createLinkInvite(inviter) {
  return (await inviter.call("createInvite", { channel: "link" })).code;
}

export function acceptInvite(invitee, code, shouldShareLocation = true) {
  return invitee.call("acceptInvite", { code, shouldShareLocation });
}

export async function connectUsers(inviter, invitee) {
  await acceptInvite(invitee, await createLinkInvite(inviter));
}

/** Saves a place of `owner`, by default HOME, with both alerts on for `member`. */
export async function watchPlace(owner, member, placeFields = {}) {
  const place = { ...HOME, ...placeFields };
  await owner.call("savePlace", place);
  await owner.call("setPlaceAlert", {
    placeId: place.placeId,
    memberId: member.uid,
    onArrive: true,
    onLeave: true,
  });
}

/** Updates the Share as its owner's client, under the rules. */
export function updateShare({ uid }, fields) {
  return updateDoc(doc(getClient(uid), "shares", uid), { ...fields, updatedAt: serverTimestamp() });
}

export function activateShare(user, fields = {}) {
  return updateShare(user, {
    state: "active",
    reportingDeviceId: "phone",
    expiresAt: null,
    ...fields,
  });
}

export function deliverShareTrigger({ uid }) {
  return functions.onShareUpdated.run({ params: { uid } });
}

export function deliverSosTrigger({ uid }) {
  return functions.onSosSessionWritten.run({ params: { uid } });
}

export function deliverFixTrigger(change) {
  return functions.onFixWritten.run({ data: change });
}

/** Writes a fix `distanceM` north of HOME, under the rules. Returns its trigger's snapshots. */
export async function writeFix({ uid }, distanceM, fields = {}) {
  const reference = getFirestore().doc(`locationFixes/${uid}`);
  const before = await reference.get();
  await setDoc(doc(getClient(uid), reference.path), {
    ...offsetCoordinate(HOME, { northM: distanceM }),
    userId: uid,
    deviceId: "phone",
    accuracyM: 10,
    recordedAt: new Date(),
    sos: false,
    ...fields,
  });
  return { before, after: await reference.get() };
}

/** Writes a fix and delivers its trigger. */
export async function reportFix(user, distanceM, fields) {
  await deliverFixTrigger(await writeFix(user, distanceM, fields));
}

export function canReadFix(viewer, member) {
  return isAllowed(getDocFromServer(doc(getClient(viewer.uid), "locationFixes", member.uid)));
}

export function updateDocument(path, fields) {
  return getFirestore().doc(path).update(fields);
}

export async function readRecord(path) {
  return decodeSnapshot(await getFirestore().doc(path).get());
}

export async function listRecords(collectionName, filters = {}) {
  return (await buildQuery(collectionName, filters).get()).docs.map(decodeSnapshot);
}

export function readConnection(owner, member) {
  return readRecord(`connections/${owner.uid}_${member.uid}`);
}

/** Returns the AlertEvents of `recipient` other than "accepted", oldest first. */
export async function listAlerts(recipient) {
  const alertEvents = await listRecords("alertEvents", { recipientId: recipient.uid });
  return alertEvents
    .filter(({ type }) => type !== "accepted")
    .sort((first, second) => first.occurredAtMs - second.occurredAtMs);
}

export async function listAlertTypes(recipient) {
  return (await listAlerts(recipient)).map(({ type }) => type);
}

/** Returns the payloads of `type` that were pushed to `recipient`. */
export function listPushes(recipient, type) {
  return pushGateway.send.mock.calls
    .filter(([tokens, { data }]) => tokens.includes(recipient.pushToken) && data.type === type)
    .map(([, payload]) => payload);
}

/** Returns the record of every document in every collection, by path. */
export async function dumpDatabase() {
  const collections = await getFirestore().listCollections();
  const results = await Promise.all(collections.map((collection) => collection.get()));
  const snapshots = results.flatMap(({ docs }) => docs);
  return Object.fromEntries(
    snapshots.map((snapshot) => [snapshot.ref.path, decodeSnapshot(snapshot)]),
  );
}

/** Resolves to "ok", or to the `details.reason` with which `call` was refused. */
export async function getOutcome(call) {
  try {
    await call;
    return "ok";
  } catch (error) {
    if (!error.details?.reason) throw error;
    return error.details.reason;
  }
}

export async function getSortedOutcomes(calls) {
  return (await Promise.all(calls.map(getOutcome))).sort();
}

export async function repeatAction(count, action) {
  for (let index = 0; index < count; index += 1) await action(index);
}

/** Returns the paths of all documents whose path or content contains `text`. */
export async function findPathsContaining(text) {
  const documents = Object.entries(await dumpDatabase());
  return documents
    .filter((document) => JSON.stringify(document).includes(text))
    .map(([path]) => path);
}

async function buildFamily() {
  const [alice, bob, carol] = await createUsers("Alice", "Bob", "Carol");
  await connectUsers(alice, bob);
  await connectUsers(bob, carol);
  await activateShare(bob);
  await deliverShareTrigger(bob);
  return { users: [alice, bob, carol], documents: encodeRecord(await dumpDatabase()) };
}

let family;

/**
 * Returns `[alice, bob, carol]`, where Bob is connected to the other two and shares with both.
 * The callables build it once for each test file; later calls restore its documents and Auth users.
 */
export async function createFamily() {
  family ??= await buildFamily();
  await seedDocuments(family.documents);
  for (const user of family.users) {
    if (!(await hasAuthUser(user))) await getAuth().createUser({ uid: user.uid });
  }
  return family.users;
}
