import { FieldValue } from "firebase-admin/firestore";
import { addAlertEvent } from "../alerts/addAlertEvent.js";
import { deriveMemberFields } from "../connections/memberState.js";
import { encodeRecord, queryReferences, readRecords, runTransaction } from "../database/records.js";
import { buildQuery, getConnectionReference, getReference } from "../database/references.js";
import { isShareActive } from "../domain/visibility.js";
import { sendPushes } from "../push/sendPushes.js";
import { closeInvite, isInviteOpen, isSingleUse } from "./inviteRecords.js";
import { limitCodeAttempts } from "./limitCodeAttempts.js";
import { readInvitation } from "./readInvitation.js";

function runInvitationTransaction(uid, code, updateFunction) {
  return limitCodeAttempts(uid, () =>
    runTransaction(async (transaction) =>
      updateFunction(transaction, await readInvitation(transaction, uid, code)),
    ),
  );
}

function setConnection(transaction, ownerId, member, fields) {
  const reference = getConnectionReference(ownerId, member.uid);
  const connection = {
    id: reference.id,
    ownerId,
    memberId: member.uid,
    nickname: null,
    inviteCode: null,
    needsSharePrompt: false,
    createdAtMs: Date.now(),
    acceptedAtMs: null,
    ...fields,
  };
  const memberFields = deriveMemberFields(connection, member, Date.now());
  transaction.set(reference, encodeRecord({ ...connection, ...memberFields }));
}

// Updates the Share lists of `member` for the new connection, and gives `ownerId` its Connection.
function connectOwner(transaction, ownerId, member, { isViewer, needsSharePrompt = false }) {
  // Ids of former connections are dropped, so a stale entry never grants access on reconnecting.
  const isConnected = (uid) => member.connectedIds.includes(uid);
  const lists = {
    viewerIds: [...new Set(member.share.viewerIds)].filter(isConnected),
    sosExcludedUserIds: member.share.sosExcludedUserIds.filter(isConnected),
  };
  if (isViewer) lists.viewerIds.push(ownerId);
  transaction.update(getReference("shares", member.uid), {
    ...lists,
    updatedAt: FieldValue.serverTimestamp(),
  });

  const updatedMember = { ...member, share: { ...member.share, ...lists } };
  setConnection(transaction, ownerId, updatedMember, {
    status: "accepted",
    acceptedAtMs: Date.now(),
    needsSharePrompt,
  });
}

/** Returns who sent `code`, and leaves a pending Connection on the caller's side only. */
export function previewInvite({ uid }, { code }) {
  return runInvitationTransaction(uid, code, (transaction, { inviter }) => {
    setConnection(transaction, uid, inviter, { status: "pending", inviteCode: code });
    return { inviterId: inviter.uid, inviterDisplayName: inviter.user.displayName };
  });
}

export async function acceptInvite({ uid, pushGateway }, { code, shouldShareLocation }) {
  const alertEvent = await runInvitationTransaction(uid, code, async (transaction, invitation) => {
    const { invite, inviter, invitee } = invitation;
    if (isSingleUse(invite)) await closeInvite(transaction, code, "accepted");

    // An active Share gains a viewer only by its owner's own act. The viewers of any other Share
    // are confirmed when its owner turns sharing on.
    const nowMs = Date.now();
    const isInviteeViewer = isSingleUse(invite) || !isShareActive(inviter.share, nowMs);
    const isInviterViewer = shouldShareLocation || !isShareActive(invitee.share, nowMs);
    connectOwner(transaction, uid, inviter, { isViewer: isInviteeViewer });
    connectOwner(transaction, inviter.uid, invitee, {
      isViewer: isInviterViewer,
      needsSharePrompt: !isInviteeViewer,
    });

    return addAlertEvent(transaction, {
      type: "accepted",
      recipientId: inviter.uid,
      memberId: uid,
      occurredAtMs: nowMs,
    });
  });
  await sendPushes(pushGateway, [alertEvent]);
  return { memberId: alertEvent.recipientId };
}

/**
 * Removes the caller's pending Connection and closes a single-use invite. A code that the caller
 * has not previewed is ignored, so this callable cannot be used to guess codes.
 */
export async function declineInvite({ uid }, { code }) {
  await runTransaction(async (transaction) => {
    const query = buildQuery("connections", { ownerId: uid, inviteCode: code });
    const [pendingReference] = await queryReferences(transaction, query);
    if (!pendingReference) return;

    const [invite] = await readRecords(transaction, [getReference("invites", code)]);
    if (isInviteOpen(invite) && isSingleUse(invite)) {
      await closeInvite(transaction, code, "declined");
    } else {
      transaction.delete(pendingReference);
    }
  });
}
