import { getAuth } from "firebase-admin/auth";
import { startDeletion } from "../../functions/account/deletion.js";
import { HOUR_MS } from "../../functions/domain/time.js";
import {
  canReadFix,
  deliverFixTrigger,
  deliverShareTrigger,
  findPathsContaining,
  functions,
  hasAuthUser,
  listRecords,
  readRecord,
  setUpBackend,
  writeFix,
} from "../support/backend.js";
import { isAllowed } from "../support/rulesProject.js";
import { createFamilyWithActivity } from "./createFamilyWithActivity.js";

setUpBackend();

let alice, bob;

beforeEach(async () => {
  [alice, bob] = await createFamilyWithActivity();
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
