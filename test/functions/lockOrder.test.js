import { Transaction } from "firebase-admin/firestore";
import { createFamily, deliverShareTrigger, reportFix, setUpBackend } from "../support/backend.js";

// See `runTransaction` for the order that these tests enforce.

setUpBackend();

let alice, bob;

beforeEach(async () => {
  [alice, bob] = await createFamily();
});

afterEach(() => jest.restoreAllMocks());

/** Runs `action`, and returns one array of document paths for each transactional read. */
async function recordReads(action) {
  const reads = [];
  for (const methodName of ["get", "getAll"]) {
    const readDocuments = Transaction.prototype[methodName];
    jest.spyOn(Transaction.prototype, methodName).mockImplementation(async function (...targets) {
      const result = await readDocuments.apply(this, targets);
      const snapshots = result.docs ?? [result].flat();
      reads.push(snapshots.map(({ ref }) => ref.path));
      return result;
    });
  }
  await action();
  return reads;
}

/** Returns those of `paths` that `reads` locked, in order. One read locks in path order. */
function getLockOrder(reads, paths) {
  const lockedPaths = new Set(reads.flatMap((readPaths) => readPaths.toSorted()));
  return [...lockedPaths].filter((path) => paths.includes(path));
}

test.each([
  ["onShareUpdated", () => deliverShareTrigger(bob), ["locationFixes", "shares", "users"]],
  ["onFixWritten", () => reportFix(bob, 0, { batteryPct: 5 }), ["locationFixes", "shares"]],
  [
    "startSos",
    () => bob.call("startSos", { sosId: "sos1", deviceId: "phone" }),
    ["locationFixes", "shares", "users"],
  ],
  [
    "removeConnection",
    () => bob.call("removeConnection", { memberId: alice.uid }),
    ["shares", "users"],
  ],
])("%s locks the documents of a pause in path order", async (title, action, expectedOrder) => {
  const getPath = (collectionName) => `${collectionName}/${bob.uid}`;
  const pausePaths = ["locationFixes", "shares", "users"].map(getPath);
  expect(getLockOrder(await recordReads(action), pausePaths)).toEqual(expectedOrder.map(getPath));
});

test("registerPushToken queries the token's holder before it locks the caller's User", async () => {
  const reads = await recordReads(() => bob.call("registerPushToken", { token: alice.pushToken }));
  expect(reads).toEqual([[`users/${alice.uid}`], [`users/${bob.uid}`]]);
});
