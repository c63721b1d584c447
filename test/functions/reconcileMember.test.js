import { getFirestore } from "firebase-admin/firestore";
import { doc, getDocFromServer } from "firebase/firestore";
import { countFirestoreOperations } from "../support/countFirestoreOperations.js";
import {
  createFamily,
  createLinkInvite,
  createUser,
  deliverShareTrigger,
  deliverSosTrigger,
  dumpDatabase,
  functions,
  listRecords,
  readConnection,
  reportFix,
  setUpBackend,
  updateShare,
  watchPlace,
  writeFix,
} from "../support/backend.js";
import { getClient, isAllowed } from "../support/rulesProject.js";

setUpBackend();

let alice, bob, carol;

beforeEach(async () => {
  [alice, bob, carol] = await createFamily();
});

async function changeShare(fields) {
  await updateShare(bob, fields);
  await deliverShareTrigger(bob);
}

/** Returns every document that the rules let `viewer` read, by path. */
async function dumpReadableDocuments(viewer) {
  const readableDocuments = {};
  for (const [path, record] of Object.entries(await dumpDatabase())) {
    if (await isAllowed(getDocFromServer(doc(getClient(viewer.uid), path))))
      readableDocuments[path] = record;
  }
  return readableDocuments;
}

describe.each([
  ["is paused", { state: "paused" }],
  ["is off", { state: "off" }],
  ["has expired", { expiresAt: new Date() }],
  ["has no viewers", { viewerIds: [] }],
])("when the Share %s", (title, fields) => {
  test("the Connection says paused", async () => {
    await changeShare(fields);
    expect((await readConnection(alice, bob)).memberShareState).toBe("paused");
  });

  test("the fix is deleted", async () => {
    await writeFix(bob, 0);
    await changeShare(fields);
    expect(await listRecords("locationFixes")).toEqual([]);
  });
});

test("a pause trigger that runs after the resume leaves the member visible", async () => {
  await updateShare(bob, { state: "paused" });
  await changeShare({ state: "active" });
  await writeFix(bob, 0);
  await deliverShareTrigger(bob);
  expect((await readConnection(alice, bob)).memberShareState).toBe("active");
  expect(await listRecords("locationFixes")).toHaveLength(1);
});

test("a repeated trigger writes nothing", async () => {
  await watchPlace(alice, bob);
  await reportFix(bob, 0);
  const { writeCount } = await countFirestoreOperations(() => deliverShareTrigger(bob));
  expect(writeCount).toBe(0);
});

test("a pending Connection does not reveal that the inviter is sharing", async () => {
  const dave = await createUser("Dave");
  await dave.call("previewInvite", { code: await createLinkInvite(bob) });
  await changeShare({ viewerIds: [dave.uid] });
  expect((await readConnection(dave, bob)).memberShareState).toBe("paused");
});

test("a new display name reaches every connection", async () => {
  const reference = getFirestore().doc(`users/${bob.uid}`);
  const before = await reference.get();
  await reference.update({ displayName: "Robert" });
  await functions.onUserUpdated.run({
    params: { uid: bob.uid },
    data: { before, after: await reference.get() },
  });
  expect(await listRecords("connections", { memberDisplayName: "Robert" })).toHaveLength(2);
});

describe("an excluded viewer reads the same documents as under a global pause", () => {
  let expectedDocuments;

  beforeEach(async () => {
    await watchPlace(alice, bob);
    await reportFix(bob, 0);
    await changeShare({ state: "paused" });
    expectedDocuments = await dumpReadableDocuments(alice);
    await changeShare({ state: "active", viewerIds: [carol.uid], sosExcludedUserIds: [alice.uid] });
  });

  test("while the member moves and their battery drains", async () => {
    await reportFix(bob, 0);
    await reportFix(bob, 900, { batteryPct: 5 });
    expect(await dumpReadableDocuments(alice)).toEqual(expectedDocuments);
  });

  test("during the member's SOS", async () => {
    await bob.call("startSos", { sosId: "sos1", deviceId: "phone" });
    await reportFix(bob, 900, { sos: true });
    await alice.call("acknowledgeSos", { memberId: bob.uid });
    await deliverSosTrigger(bob);
    expect(await dumpReadableDocuments(alice)).toEqual(expectedDocuments);
  });
});
