import { isDeepStrictEqual } from "node:util";
import { decodeSnapshot, encodeRecord, readRecords, runTransaction } from "../database/records.js";
import { getConnectionReference, getReference } from "../database/references.js";
import {
  EMPTY_PRESENCE,
  evaluateFix,
  reconcilePresence,
  suspendHiddenEntries,
} from "../domain/presence.js";
import { isShareViewer } from "../domain/visibility.js";
import { sendPushes } from "../push/sendPushes.js";
import { addAlertEvent } from "./addAlertEvent.js";

function decodeWithWriteTime(snapshot) {
  if (!snapshot.exists) return null;
  return { ...decodeSnapshot(snapshot), writtenAtMs: snapshot.updateTime.toMillis() };
}

// Positions of two different devices are not a movement.
function pairFixes(previousFix, fix) {
  return { fix, previousFix: previousFix?.deviceId === fix.deviceId ? previousFix : null };
}

/** Writes an AlertEvent for each viewer that each of `alerts` concerns, and returns the records. */
async function addEventsForViewers(transaction, memberId, share, alerts) {
  const candidates = alerts
    .flatMap(({ ownerId, ...alert }) => {
      const recipientIds = ownerId ? [ownerId] : [...new Set(share.viewerIds)];
      return recipientIds.map((recipientId) => ({ ...alert, memberId, recipientId }));
    })
    .filter(({ recipientId }) => isShareViewer(recipientId, share, Date.now()));
  const connections = await readRecords(
    transaction,
    candidates.map(({ recipientId }) => getConnectionReference(recipientId, memberId)),
  );
  return candidates
    .filter((candidate, index) => connections[index]?.status === "accepted")
    .map((candidate) => addAlertEvent(transaction, candidate));
}

async function applyFix(transaction, memberId, fixPair) {
  const references = ["presence", "shares", "locationFixes"].map((name) =>
    getReference(name, memberId),
  );
  const [presenceSnapshot, shareSnapshot, fixSnapshot] = await transaction.getAll(...references);
  const share = decodeWithWriteTime(shareSnapshot);
  if (!share) return [];

  // The trigger of a newer fix may have run first and found nothing to change.
  const storedFix = decodeWithWriteTime(fixSnapshot);
  const hasNewerFix = storedFix !== null && storedFix.recordedAtMs > fixPair.fix.recordedAtMs;
  const fixPairs = hasNewerFix ? [fixPair, pairFixes(fixPair.fix, storedFix)] : [fixPair];

  const nowMs = Date.now();
  const storedPresence = decodeSnapshot(presenceSnapshot) ?? EMPTY_PRESENCE;
  let presence = suspendHiddenEntries(
    reconcilePresence(storedPresence, share, nowMs),
    share,
    nowMs,
  );
  const alerts = [];
  for (const pair of fixPairs.filter(({ fix }) => fix.deviceId === share.reportingDeviceId)) {
    const result = evaluateFix(presence, { ...pair, shareWrittenAtMs: share.writtenAtMs });
    presence = result.presence;
    alerts.push(...result.alerts);
  }

  const alertEvents = await addEventsForViewers(transaction, memberId, share, alerts);
  if (!isDeepStrictEqual(presence, storedPresence)) {
    transaction.set(presenceSnapshot.ref, encodeRecord(presence));
  }
  return alertEvents;
}

/**
 * Raises the place and battery alerts for one write of `locationFixes/{memberId}`, given the
 * trigger's `before` and `after` snapshots. A fix that changes no state costs one read.
 */
export async function handleFixWrite(pushGateway, { before, after }) {
  if (!after.exists) return;
  const memberId = after.id;
  const fixPair = pairFixes(decodeWithWriteTime(before), decodeWithWriteTime(after));

  // This dry run assumes an unchanged Share; the transaction repeats it with the real one.
  const presence = decodeSnapshot(await getReference("presence", memberId).get()) ?? EMPTY_PRESENCE;
  if (evaluateFix(presence, { ...fixPair, shareWrittenAtMs: 0 }).presence === presence) return;

  const alertEvents = await runTransaction((transaction) =>
    applyFix(transaction, memberId, fixPair),
  );
  await sendPushes(pushGateway, alertEvents);
}
