import {
  acceptInvite,
  activateShare,
  canReadFix,
  connectUsers,
  createFamily,
  findPathsContaining,
  getOutcome,
  listAlertTypes,
  listRecords,
  pushGateway,
  readConnection,
  reportFix,
  setUpBackend,
  updateDocument,
  updateShare,
  watchPlace,
} from "../support/backend.js";

setUpBackend();

let alice, bob, carol;

beforeEach(async () => {
  [alice, bob, carol] = await createFamily();
});

function removeBob() {
  return alice.call("removeConnection", { memberId: bob.uid });
}

test("ends access in both directions before any trigger runs", async () => {
  await activateShare(alice);
  await removeBob();
  expect([await canReadFix(alice, bob), await canReadFix(bob, alice)]).toEqual([false, false]);
});

test("leaves no document that mentions both people", async () => {
  await watchPlace(alice, bob);
  await watchPlace(bob, alice, { placeId: "work" });
  await updateShare(alice, { sosExcludedUserIds: [bob.uid] });
  await bob.call("startSos", { sosId: "sos1", deviceId: "phone" });
  await alice.call("acknowledgeSos", { memberId: bob.uid });
  await removeBob();

  const alicePaths = await findPathsContaining(alice.uid);
  const bobPaths = await findPathsContaining(bob.uid);
  expect(alicePaths.filter((path) => bobPaths.includes(path))).toEqual([]);
});

test("keeps a third person's alerts for the removed member", async () => {
  await watchPlace(alice, bob);
  await watchPlace(carol, bob, { placeId: "carolHome" });
  await removeBob();
  await reportFix(bob, 500);
  await reportFix(bob, 50);
  expect(await listAlertTypes(carol)).toEqual(["arrive"]);
});

test("does not notify the removed person", async () => {
  pushGateway.send.mockClear();
  await removeBob();
  expect(pushGateway.send).not.toHaveBeenCalled();
});

test.each([
  ["personal code", "getInviteCode", undefined],
  ["open invites", "createInvite", { channel: "link" }],
])("revokes the remover's %s", async (title, functionName, input) => {
  const { code } = await alice.call(functionName, input);
  await removeBob();
  expect(await getOutcome(acceptInvite(bob, code))).toBe("invite-not-found");
});

test("a new invite reconnects both sides with no old alerts or nickname", async () => {
  await watchPlace(alice, bob);
  await updateDocument(`connections/${alice.uid}_${bob.uid}`, { nickname: "Bro" });
  await removeBob();
  await connectUsers(alice, bob);
  expect(await readConnection(alice, bob)).toMatchObject({ status: "accepted", nickname: null });
  expect(await readConnection(bob, alice)).toMatchObject({ status: "accepted" });
  expect(await listRecords("placeAlerts")).toEqual([]);
});
