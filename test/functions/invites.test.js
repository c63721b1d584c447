import { DAY_MS, MINUTE_MS } from "../../functions/domain/time.js";
import {
  acceptInvite,
  connectUsers,
  createLinkInvite,
  createUsers,
  findPathsContaining,
  getOutcome,
  getSortedOutcomes,
  listRecords,
  readConnection,
  readRecord,
  repeatAction,
  setUpBackend,
  updateDocument,
} from "../support/backend.js";

setUpBackend();

let alice, bob, carol;

beforeEach(async () => {
  [alice, bob, carol] = await createUsers("Alice", "Bob", "Carol");
});

function previewInvite(user, code) {
  return user.call("previewInvite", { code });
}

function expireInvite(code) {
  return updateDocument(`invites/${code}`, { expiresAt: new Date() });
}

describe("the personal code", () => {
  test("has 8 unambiguous characters", async () => {
    expect((await alice.call("getInviteCode")).code).toMatch(/^[2-9A-HJ-NP-Z]{8}$/);
  });

  test("lasts 7 days", async () => {
    const { code, expiresAtMs } = await alice.call("getInviteCode");
    expect(expiresAtMs - (await readRecord(`invites/${code}`)).createdAtMs).toBe(7 * DAY_MS);
  });

  test("stays the same after someone accepts it", async () => {
    const invite = await alice.call("getInviteCode");
    await acceptInvite(bob, invite.code);
    expect(await alice.call("getInviteCode")).toEqual(invite);
  });

  test("is replaced once it has expired", async () => {
    await expireInvite((await alice.call("getInviteCode")).code);
    const { code } = await alice.call("getInviteCode");
    expect(await getOutcome(previewInvite(bob, code))).toBe("ok");
  });

  test("is not found after regeneration", async () => {
    const { code } = await alice.call("getInviteCode");
    await alice.call("regenerateInviteCode");
    expect(await getOutcome(previewInvite(bob, code))).toBe("invite-not-found");
  });

  test("stays open after a decline", async () => {
    const { code } = await alice.call("getInviteCode");
    await previewInvite(bob, code);
    await bob.call("declineInvite", { code });
    expect(await getOutcome(acceptInvite(carol, code))).toBe("ok");
  });
});

describe("createInvite", () => {
  test("stores a phone number on the Invite only", async () => {
    const phoneE164 = "+14155550132";
    const { code } = await alice.call("createInvite", { channel: "phone", phoneE164 });
    await acceptInvite(bob, code);
    expect(await findPathsContaining(phoneE164)).toEqual([`invites/${code}`]);
  });

  test("concurrent calls cannot exceed 10 open invites", async () => {
    await repeatAction(9, () => createLinkInvite(alice));
    const outcomes = await getSortedOutcomes([createLinkInvite(alice), createLinkInvite(alice)]);
    expect(outcomes).toEqual(["invite-limit-exceeded", "ok"]);
  });

  test.each([
    ["a cancelled", (code) => alice.call("cancelInvite", { code })],
    ["an expired", expireInvite],
  ])("%s invite does not count toward the limit", async (title, closeInvite) => {
    await repeatAction(9, () => createLinkInvite(alice));
    await closeInvite(await createLinkInvite(alice));
    expect(await getOutcome(createLinkInvite(alice))).toBe("ok");
  });
});

describe("previewInvite", () => {
  test("names the inviter for a code as people type it", async () => {
    const code = await createLinkInvite(alice);
    const typedCode = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
    expect(await previewInvite(bob, typedCode)).toEqual({
      inviterDisplayName: "Alice",
      inviterId: alice.uid,
    });
  });

  test("leaves a pending Connection on the invitee's side only", async () => {
    const code = await createLinkInvite(alice);
    await previewInvite(bob, code);
    expect(await listRecords("connections")).toMatchObject([
      { ownerId: bob.uid, memberId: alice.uid, status: "pending", inviteCode: code },
    ]);
  });

  test.each([
    ["declined", (code) => bob.call("declineInvite", { code })],
    [
      "declined after expiry",
      (code) => expireInvite(code).then(() => bob.call("declineInvite", { code })),
    ],
    ["cancelled", (code) => alice.call("cancelInvite", { code })],
    ["accepted by someone else", (code) => acceptInvite(carol, code)],
  ])("the pending Connection is deleted when the invite is %s", async (title, closeInvite) => {
    const code = await createLinkInvite(alice);
    await previewInvite(bob, code);
    await closeInvite(code);
    expect(await readConnection(bob, alice)).toBeNull();
  });
});

describe.each([
  ["previewInvite", previewInvite],
  ["acceptInvite", acceptInvite],
])("%s refuses", (functionName, submitCode) => {
  test.each([
    ["a cancelled invite", (code) => alice.call("cancelInvite", { code }), "invite-not-found"],
    ["an expired invite", expireInvite, "invite-expired"],
    ["an accepted invite", (code) => acceptInvite(carol, code), "invite-used"],
    [
      "a declined invite",
      (code) => previewInvite(carol, code).then(() => carol.call("declineInvite", { code })),
      "invite-used",
    ],
    ["a second connection", () => connectUsers(bob, alice), "already-connected"],
  ])("%s", async (title, prepareInvite, expectedReason) => {
    const code = await createLinkInvite(alice);
    await prepareInvite(code);
    expect(await getOutcome(submitCode(bob, code))).toBe(expectedReason);
  });

  test("the caller's own code", async () => {
    const { code } = await alice.call("getInviteCode");
    expect(await getOutcome(submitCode(alice, code))).toBe("already-connected");
  });
});

describe("the code attempt limit", () => {
  const guessCode = () => previewInvite(bob, "AAAAAAAA");
  const failAttempts = (count) => repeatAction(count, () => getOutcome(guessCode()));

  test("refuses even a valid code after 10 failures", async () => {
    await failAttempts(10);
    expect(await getOutcome(connectUsers(alice, bob))).toBe("rate-limited");
  });

  test("is neither consumed nor reset by a valid code", async () => {
    await failAttempts(9);
    await previewInvite(bob, await createLinkInvite(alice));
    expect(await getOutcome(guessCode())).toBe("invite-not-found");
    expect(await getOutcome(guessCode())).toBe("rate-limited");
  });

  test.each([
    [9, "rate-limited"],
    [10, "invite-not-found"],
  ])("%i minutes after the failures, a guess gives %s", async (minuteCount, expectedReason) => {
    await failAttempts(10);
    const path = `codeAttempts/${bob.uid}`;
    const attempts = (await readRecord(path)).attempts.map(({ id, expiresAt }) => ({
      id,
      expiresAt: new Date(expiresAt.toMillis() - minuteCount * MINUTE_MS),
    }));
    await updateDocument(path, { attempts });
    expect(await getOutcome(guessCode())).toBe(expectedReason);
  });

  test("holds under concurrent guesses", async () => {
    await failAttempts(9);
    expect(await getSortedOutcomes([guessCode(), guessCode()])).toEqual([
      "invite-not-found",
      "rate-limited",
    ]);
  });
});
