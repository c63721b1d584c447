import { createRefusal } from "../callables/refusals.js";
import { readMemberState } from "../connections/memberState.js";
import { queryRecords, readRecords } from "../database/records.js";
import { buildQuery, getReference } from "../database/references.js";
import { MAX_CONNECTIONS } from "../domain/limits.js";
import { isInviteOpen } from "./inviteRecords.js";

async function readMemberWithConnections(transaction, uid) {
  const [memberState, connections] = await Promise.all([
    readMemberState(transaction, uid),
    queryRecords(transaction, buildQuery("connections", { ownerId: uid, status: "accepted" })),
  ]);
  return { ...memberState, uid, connectedIds: connections.map(({ memberId }) => memberId) };
}

function assertBelowConnectionLimit({ connectedIds }, side) {
  if (connectedIds.length >= MAX_CONNECTIONS) {
    throw createRefusal("connection-limit-exceeded", { side });
  }
}

/**
 * Returns `{ invite, inviter, invitee }` if `inviteeId` can accept `code`, and refuses otherwise.
 * Each party is `{ uid, user, share, sos, connectedIds }`.
 */
export async function readInvitation(transaction, inviteeId, code) {
  const [invite] = await readRecords(transaction, [getReference("invites", code)]);
  if (!invite) throw createRefusal("invite-not-found");

  const [inviter, invitee] = await Promise.all([
    readMemberWithConnections(transaction, invite.inviterId),
    readMemberWithConnections(transaction, inviteeId),
  ]);
  if (!invitee.user) throw createRefusal("profile-not-found");
  if (!inviter.user) throw createRefusal("invite-not-found");
  if (inviter.uid === inviteeId || inviter.connectedIds.includes(inviteeId)) {
    throw createRefusal("already-connected");
  }
  if (["accepted", "declined"].includes(invite.status)) throw createRefusal("invite-used");
  if (!isInviteOpen(invite)) throw createRefusal("invite-expired");
  assertBelowConnectionLimit(invitee, "self");
  assertBelowConnectionLimit(inviter, "inviter");
  return { invite, inviter, invitee };
}
