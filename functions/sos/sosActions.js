import { FieldValue } from "firebase-admin/firestore";
import { addAlertEvent } from "../alerts/addAlertEvent.js";
import { createRefusal } from "../callables/refusals.js";
import { assertConnected } from "../connections/assertConnected.js";
import { readMemberState, readMemberStateWithFix } from "../connections/memberState.js";
import { encodeRecord, queryRecords, readRecords, runTransaction } from "../database/records.js";
import { buildQuery, getReference } from "../database/references.js";
import { SOS_DURATION_MS } from "../domain/limits.js";
import { canFlagFixAsSos, isSosRecipient } from "../domain/visibility.js";
import { sendPushes } from "../push/sendPushes.js";

async function readRecipientIds(transaction, uid, share) {
  const query = buildQuery("connections", { ownerId: uid, status: "accepted" });
  const connections = await queryRecords(transaction, query);
  return connections
    .map(({ memberId }) => memberId)
    .filter((memberId) => !share.sosExcludedUserIds.includes(memberId));
}

function buildFix({ batteryPct, charging, recordedAtMs, ...position }, session, share) {
  return {
    ...position,
    ...(batteryPct !== null && { batteryPct }),
    ...(charging !== null && { charging }),
    userId: session.userId,
    deviceId: session.deviceId,
    // A future time from a wrong device clock would make the rules refuse every later fix.
    recordedAtMs: Math.min(recordedAtMs, session.startedAtMs),
    sos: canFlagFixAsSos(share, session.startedAtMs),
  };
}

/** Writes the session, its fix and its events. Returns the events and the newest known fix. */
async function writeSosSession(transaction, uid, { sosId, deviceId, fix }) {
  const { share, sos, fix: storedFix } = await readMemberStateWithFix(transaction, uid);
  if (!share) throw createRefusal("profile-not-found");
  if (sos?.sosId === sosId) return { alertEvents: [], newestFix: null };

  const recipientIds = await readRecipientIds(transaction, uid, share);
  if (recipientIds.length === 0) throw createRefusal("not-connected");

  const nowMs = Date.now();
  const session = {
    userId: uid,
    sosId,
    deviceId,
    active: true,
    recipientIds,
    acknowledgedByIds: [],
    startedAtMs: nowMs,
    endsAtMs: nowMs + SOS_DURATION_MS,
  };
  transaction.set(getReference("sosSessions", uid), encodeRecord(session));

  const sosFix = fix && buildFix(fix, session, share);
  // The sender is with the SOS device, so its fix replaces even a newer one from another device.
  const isNewest =
    sosFix !== null &&
    (storedFix?.deviceId !== deviceId || sosFix.recordedAtMs >= storedFix.recordedAtMs);
  if (isNewest) transaction.set(getReference("locationFixes", uid), encodeRecord(sosFix));

  const alertEvents = recipientIds.map((recipientId) =>
    addAlertEvent(transaction, {
      type: "sos",
      recipientId,
      memberId: uid,
      sosId,
      occurredAtMs: nowMs,
    }),
  );
  return { alertEvents, newestFix: isNewest ? sosFix : storedFix };
}

/** Starts an SOS, leaving the Share unchanged. A repeated `sosId` does nothing. */
export async function startSos({ uid, pushGateway }, input) {
  const { alertEvents, newestFix } = await runTransaction((transaction) =>
    writeSosSession(transaction, uid, input),
  );
  const coordinate = newestFix ? { lat: newestFix.lat, lng: newestFix.lng } : {};
  await sendPushes(pushGateway, alertEvents, coordinate);
}

export async function cancelSos({ uid }) {
  const reference = getReference("sosSessions", uid);
  await runTransaction(async (transaction) => {
    const [sos] = await readRecords(transaction, [reference]);
    if (sos?.active) transaction.update(reference, { active: false });
  });
}

/** Records that the caller saw the SOS. The response is the same whether or not there is one. */
export async function acknowledgeSos({ uid }, { memberId }) {
  await runTransaction(async (transaction) => {
    await assertConnected(transaction, uid, memberId);
    const member = await readMemberState(transaction, memberId);
    if (!isSosRecipient(uid, member, Date.now())) return;
    transaction.update(getReference("sosSessions", memberId), {
      acknowledgedByIds: FieldValue.arrayUnion(uid),
    });
  });
}
