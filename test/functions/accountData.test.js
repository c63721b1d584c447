import { getAuth } from "firebase-admin/auth";
import { startDeletion } from "../../functions/account/deletion.js";
import { HOUR_MS } from "../../functions/domain/time.js";
import {
  canReadFix,
  createFamily,
  createLinkInvite,
  createUsers,
  deliverFixTrigger,
  deliverShareTrigger,
  findPathsContaining,
  functions,
  HOME,
  listRecords,
  readRecord,
  reportFix,
  setUpBackend,
  updateDocument,
  watchPlace,
  writeFix,
} from "../support/backend.js";
import { isAllowed } from "../support/rulesProject.js";

setUpBackend();

let alice, bob, carol;

beforeEach(async () => {
  [alice, bob, carol] = await createFamily();
  // createFamily restores only documents, and an earlier test may have deleted the Auth user.
  if (!(await hasAuthUser(bob))) await getAuth().createUser({ uid: bob.uid });
});

// Gives Bob a document in every collection, and a mention in every kind of other people's data.
beforeEach(async () => {
  const [dave, erin] = await createUsers("Dave", "Erin");
  await watchPlace(alice, bob);
  await watchPlace(bob, carol, { placeId: "work", name: "Work", lat: 10, lng: 10 });
  await reportFix(bob, 500);
  await reportFix(bob, 50);
  await bob.call("startSos", { sosId: "sos1", deviceId: "phone" });
  await carol.call("startSos", { sosId: "sos2", deviceId: "phone" });
  await bob.call("acknowledgeSos", { memberId: carol.uid });
  await dave.call("previewInvite", { code: await createLinkInvite(bob) });
  await bob.call("previewInvite", { code: await createLinkInvite(erin) });
  await updateDocument(`shares/${erin.uid}`, {
    viewerIds: [bob.uid],
    sosExcludedUserIds: [bob.uid],
  });
});

async function hasAuthUser({ uid }) {
  return (await getAuth().getUsers([{ uid }])).users.length === 1;
}

describe("exportUserData", () => {
  test("returns the caller's data with ISO times", async () => {
    expect(await bob.call("exportUserData")).toMatchObject({
      email: "user@example.com",
      profile: { displayName: "Bob", createdAt: expect.stringMatching(/^\d{4}-.+Z$/) },
      share: { state: "active" },
      locationFix: { lng: HOME.lng },
      sosSession: { sosId: "sos1" },
      connections: Array(3).fill({ ownerId: bob.uid }),
      invites: Array(3).fill({ inviterId: bob.uid }),
      places: [{ name: "Work" }],
      placeAlerts: [{ memberId: carol.uid }],
      placeAlertsAboutMe: [{ ownerId: alice.uid }],
      presence: [{ placeName: "Home", inside: true }],
      alertEvents: [{ type: "accepted" }, { type: "sos" }],
    });
  });

  test("holds no coordinates of other people or their places", async () => {
    expect(JSON.stringify(await carol.call("exportUserData"))).not.toContain('"lat"');
  });
});

describe("deleteUserAccount", () => {
  beforeEach(() => bob.call("deleteUserAccount"));

  test("leaves the uid nowhere but in the tombstone", async () => {
    expect(await findPathsContaining(bob.uid)).toEqual([`deletedUsers/${bob.uid}`]);
    expect(await hasAuthUser(bob)).toBe(false);
  });

  test("keeps the tombstone for longer than an ID token lasts", async () => {
    const { expiresAtMs } = await readRecord(`deletedUsers/${bob.uid}`);
    expect(expiresAtMs).toBeGreaterThan(Date.now() + HOUR_MS);
  });

  test("keeps other people's own data", async () => {
    expect(await listRecords("places")).toMatchObject([{ ownerId: alice.uid }]);
    expect(await listRecords("users")).toHaveLength(4);
  });

  test("another device's ID token recreates nothing", async () => {
    await expect(
      bob.call("createProfile", { displayName: "Bob", language: "en" }),
    ).rejects.toMatchObject({ code: "unauthenticated" });
    expect(await isAllowed(writeFix(bob, 0))).toBe(false);
  });
});

test("triggers delivered after a deletion recreate nothing", async () => {
  const change = await writeFix(bob, 900, { batteryPct: 5 });
  await bob.call("deleteUserAccount");
  await deliverFixTrigger(change);
  await deliverShareTrigger(bob);
  expect(await findPathsContaining(bob.uid)).toEqual([`deletedUsers/${bob.uid}`]);
});

describe("a deletion interrupted after the tombstone", () => {
  beforeEach(() => startDeletion(bob.uid));

  test("has already ended access to the location", async () => {
    expect(await canReadFix(alice, bob)).toBe(false);
  });

  test.each([
    ["expireRecords", () => functions.expireRecords.run()],
    ["a repeated call", () => bob.call("deleteUserAccount")],
  ])("is completed by %s", async (title, resumeDeletion) => {
    await resumeDeletion();
    expect(await findPathsContaining(bob.uid)).toEqual([`deletedUsers/${bob.uid}`]);
    expect(await hasAuthUser(bob)).toBe(false);
  });

  test("is completed when the Auth user is already deleted", async () => {
    await getAuth().deleteUser(bob.uid);
    await functions.expireRecords.run();
    expect((await readRecord(`deletedUsers/${bob.uid}`)).isComplete).toBe(true);
  });
});
