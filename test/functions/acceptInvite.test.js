import {
  acceptInvite,
  activateShare,
  canReadFix,
  connectUsers,
  createLinkInvite,
  createUsers,
  deliverShareTrigger,
  getSortedOutcomes,
  listPushes,
  listRecords,
  readConnection,
  setUpBackend,
  updateShare,
} from "../support/backend.js";
import { seedDocuments } from "../support/rulesProject.js";

setUpBackend();

let alice, bob, carol;

beforeEach(async () => {
  [alice, bob, carol] = await createUsers("Alice", "Bob", "Carol");
});

async function acceptPersonalCode(shouldShareLocation) {
  const { code } = await alice.call("getInviteCode");
  return acceptInvite(bob, code, shouldShareLocation);
}

function seedConnections({ uid }, count) {
  const documents = Array.from({ length: count }, (_, index) => [
    `connections/${uid}_member${index}`,
    { ownerId: uid, memberId: `member${index}`, status: "accepted" },
  ]);
  return seedDocuments(Object.fromEntries(documents));
}

test("connects both sides", async () => {
  expect(await acceptPersonalCode(false)).toEqual({ memberId: alice.uid });
  expect(await readConnection(alice, bob)).toMatchObject({
    status: "accepted",
    memberDisplayName: "Bob",
  });
  expect(await readConnection(bob, alice)).toMatchObject({
    status: "accepted",
    memberDisplayName: "Alice",
  });
});

test("notifies only the inviter", async () => {
  await acceptPersonalCode(false);
  expect(await listRecords("alertEvents")).toMatchObject([
    { type: "accepted", recipientId: alice.uid, memberId: bob.uid, read: false },
  ]);
  expect(listPushes(alice, "accepted")).toMatchObject([{ title: "Bob joined your circle" }]);
});

describe("consent", () => {
  test("accepting never turns sharing on", async () => {
    await acceptPersonalCode(true);
    expect(await listRecords("shares", { state: "active" })).toEqual([]);
  });

  test("an invitee who was not sharing is visible once they turn sharing on", async () => {
    await acceptPersonalCode(false);
    await activateShare(bob);
    expect(await canReadFix(alice, bob)).toBe(true);
  });

  test.each([true, false])(
    "a sharing invitee's visibility follows shouldShareLocation=%s",
    async (shouldShareLocation) => {
      await activateShare(bob);
      await acceptPersonalCode(shouldShareLocation);
      expect(await canReadFix(alice, bob)).toBe(shouldShareLocation);
    },
  );

  test("a single-use invite reveals a sharing inviter", async () => {
    await activateShare(alice);
    await connectUsers(alice, bob);
    expect(await canReadFix(bob, alice)).toBe(true);
  });

  test("a personal code does not reveal a sharing inviter", async () => {
    await activateShare(alice);
    await acceptPersonalCode(true);
    expect(await canReadFix(bob, alice)).toBe(false);
  });

  test("a stale id in viewerIds does not reveal a sharing inviter", async () => {
    await activateShare(alice, { viewerIds: [bob.uid] });
    await acceptPersonalCode(true);
    expect(await canReadFix(bob, alice)).toBe(false);
  });

  test("a sharing inviter is prompted until they add the invitee as a viewer", async () => {
    await activateShare(alice);
    await acceptPersonalCode(true);
    await deliverShareTrigger(alice);
    expect((await readConnection(alice, bob)).needsSharePrompt).toBe(true);

    await updateShare(alice, { viewerIds: [bob.uid] });
    await deliverShareTrigger(alice);
    expect((await readConnection(alice, bob)).needsSharePrompt).toBe(false);
  });
});

describe("limits", () => {
  test("two people accepting one single-use invite at once yield one connection", async () => {
    const code = await createLinkInvite(alice);
    const outcomes = await getSortedOutcomes([acceptInvite(bob, code), acceptInvite(carol, code)]);
    expect(outcomes).toEqual(["invite-used", "ok"]);
    expect(await listRecords("connections", { ownerId: alice.uid })).toHaveLength(1);
  });

  test.each(["inviter", "self"])("50 connections refuse with side=%s", async (side) => {
    await seedConnections(side === "inviter" ? alice : bob, 50);
    await expect(connectUsers(alice, bob)).rejects.toMatchObject({
      details: { reason: "connection-limit-exceeded", side },
    });
  });

  test("concurrent calls cannot exceed 50 connections", async () => {
    await seedConnections(alice, 49);
    const { code } = await alice.call("getInviteCode");
    const outcomes = await getSortedOutcomes([acceptInvite(bob, code), acceptInvite(carol, code)]);
    expect(outcomes).toEqual(["connection-limit-exceeded", "ok"]);
    expect(await listRecords("connections", { ownerId: alice.uid })).toHaveLength(50);
  });
});
