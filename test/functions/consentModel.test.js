import * as fc from "fast-check";
import { arrayRemove, arrayUnion } from "firebase/firestore";
import {
  acceptInvite,
  activateShare,
  canReadFix,
  createLinkInvite,
  createUser,
  deliverShareTrigger,
  getOutcome,
  readConnection,
  setUpBackend,
  updateDocument,
  updateShare,
  writeFix,
} from "../support/backend.js";

setUpBackend();

const USER_COUNT = 4;

// For reads on an open stream, the emulator keeps request.time at the time the stream opened.
const PAST_DATE = new Date("2020-01-01");

async function createModelUser() {
  return {
    ...(await createUser()),
    isDeleted: false,
    isSharing: false,
    connections: new Set(),
    viewers: new Set(),
    sosExclusions: new Set(),
    sosRecipients: new Set(),
    invite: null,
  };
}

function isVisibleInModel(viewer, member) {
  const isViewer = member.isSharing && member.viewers.has(viewer);
  const isRecipient = member.sosRecipients.has(viewer) && !member.sosExclusions.has(viewer);
  return member.connections.has(viewer) && (isViewer || isRecipient);
}

function disconnectInModel(first, second) {
  for (const name of ["connections", "viewers", "sosExclusions", "sosRecipients"]) {
    first[name].delete(second);
    second[name].delete(first);
  }
}

function revokeInviteInModel(user) {
  if (user.invite) user.invite.isOpen = false;
}

async function expectSuccess(call, isSuccessExpected) {
  expect((await getOutcome(call)) === "ok").toBe(isSuccessExpected);
}

// Each action runs against the backend, then applies its expected effect to the model.
const ACTIONS = {
  async sendLink(user) {
    user.invite = { code: await createLinkInvite(user), isSingleUse: true, isOpen: true };
  },
  async sendPersonalCode(user) {
    const { code } = await user.call("getInviteCode");
    user.invite = { code, isSingleUse: false, isOpen: true };
  },
  async acceptInvite(user, inviter, shouldShareLocation) {
    const { invite } = inviter;
    const isAcceptable = invite.isOpen && !user.connections.has(inviter);
    await expectSuccess(acceptInvite(user, invite.code, shouldShareLocation), isAcceptable);
    if (!isAcceptable) return;
    invite.isOpen = !invite.isSingleUse;
    user.connections.add(inviter);
    inviter.connections.add(user);
    if (!user.isSharing || shouldShareLocation) user.viewers.add(inviter);
    if (!inviter.isSharing || invite.isSingleUse) inviter.viewers.add(user);
  },
  async resumeSharing(user) {
    await activateShare(user);
    await writeFix(user, 0);
    user.isSharing = true;
  },
  async pauseSharing(user) {
    await updateShare(user, { state: "paused" });
    user.isSharing = false;
  },
  async expireShare(user) {
    await updateShare(user, { expiresAt: PAST_DATE });
    user.isSharing = false;
  },
  async excludeViewer(user, other, shouldKeepSos) {
    const sosFields = shouldKeepSos ? {} : { sosExcludedUserIds: arrayUnion(other.uid) };
    await updateShare(user, { viewerIds: arrayRemove(other.uid), ...sosFields });
    user.viewers.delete(other);
    if (!shouldKeepSos && user.connections.has(other)) user.sosExclusions.add(other);
  },
  async includeViewer(user, other) {
    await updateShare(user, {
      viewerIds: arrayUnion(other.uid),
      sosExcludedUserIds: arrayRemove(other.uid),
    });
    if (user.connections.has(other)) user.viewers.add(other);
    user.sosExclusions.delete(other);
  },
  async startSos(user) {
    const recipients = [...user.connections].filter((other) => !user.sosExclusions.has(other));
    const input = { sosId: crypto.randomUUID(), deviceId: "phone" };
    await expectSuccess(user.call("startSos", input), recipients.length > 0);
    if (recipients.length > 0) user.sosRecipients = new Set(recipients);
  },
  async endSos(user, other, isExpiry) {
    if (isExpiry && user.sosRecipients.size > 0)
      await updateDocument(`sosSessions/${user.uid}`, { endsAt: PAST_DATE });
    else await user.call("cancelSos");
    user.sosRecipients.clear();
  },
  async removeConnection(user, other) {
    const isConnected = user.connections.has(other);
    await expectSuccess(user.call("removeConnection", { memberId: other.uid }), isConnected);
    if (isConnected) revokeInviteInModel(user);
    disconnectInModel(user, other);
  },
  async deleteAccount(user) {
    await user.call("deleteUserAccount");
    user.isDeleted = true;
    revokeInviteInModel(user);
    for (const other of [...user.connections]) disconnectInModel(user, other);
  },
};

// Actions that grant access are more frequent, so that the others have something to withdraw.
const ACTION_WEIGHTS = { acceptInvite: 10, resumeSharing: 5, startSos: 4, deleteAccount: 1 };

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 2,
    })),
  ),
  userIndex: fc.nat(USER_COUNT - 1),
  otherOffset: fc.integer({ min: 1, max: USER_COUNT - 1 }),
  option: fc.boolean(),
});

/** Returns sharing users who are connected in a chain, so the first step has access to withdraw. */
async function createConnectedUsers() {
  const users = await Promise.all(Array.from({ length: USER_COUNT }, createModelUser));
  for (const [index, user] of users.entries()) {
    await ACTIONS.sendPersonalCode(user);
    if (index > 0) await ACTIONS.acceptInvite(user, users[index - 1], true);
  }
  for (const user of users) {
    await ACTIONS.resumeSharing(user);
    await deliverShareTrigger(user);
  }
  return users;
}

async function isVisibleInConnection(viewer, member) {
  const connection = await readConnection(viewer, member);
  return connection?.memberShareState === "active" || Boolean(connection?.memberSosId);
}

function mapPairs(users, getValue) {
  const pairs = users.flatMap((viewer) =>
    users.filter((member) => member !== viewer).map((member) => [viewer, member]),
  );
  return Promise.all(pairs.map((pair) => getValue(...pair)));
}

test("after every step, each pair's access to a fix equals the reference model", async () => {
  let visiblePairCount = 0;

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 30 }),
    async (steps) => {
      const users = await createConnectedUsers();

      for (const { actionName, userIndex, otherOffset, option } of steps) {
        const user = users[userIndex];
        if (user.isDeleted) continue;
        await ACTIONS[actionName](user, users[(userIndex + otherOffset) % USER_COUNT], option);

        // The rules must agree before any trigger runs, and the Connections after it.
        const expectedAccess = await mapPairs(users, isVisibleInModel);
        expect(await mapPairs(users, canReadFix)).toEqual(expectedAccess);
        await deliverShareTrigger(user);
        expect(await mapPairs(users, isVisibleInConnection)).toEqual(expectedAccess);
        visiblePairCount += expectedAccess.filter(Boolean).length;
      }
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 4, unbiased: true, endOnFailure: true });
  expect(visiblePairCount).toBeGreaterThan(100);
}, 180_000);
