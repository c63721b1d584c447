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

function hasAcceptedConnection(connections, ownerId) {
  return connections.some((record) => record?.ownerId === ownerId && record.status === "accepted");
}

/** Returns an event for each viewer that each of `alerts` concerns. */
function buildViewerEvents(memberId, share, alerts) {
  return alerts
    .flatMap(({ ownerId, ...alert }) => {
      const recipientIds = ownerId ? [ownerId] : [...new Set(share.viewerIds)];
      return recipientIds.map((recipientId) => ({ ...alert, memberId, recipientId }));
    })
    .filter(({ recipientId }) => isShareViewer(recipientId, share, Date.now()));
}

/** Writes and returns the `events` whose recipient has an accepted Connection to the member. */
async function addConnectedEvents(transaction, events, knownConnections) {
  const unreadReferences = events
    .filter(({ recipientId }) => !hasAcceptedConnection(knownConnections, recipientId))
    .map(({ recipientId, memberId }) => getConnectionReference(recipientId, memberId));
  const connections = [...knownConnections, ...(await readRecords(transaction, unreadReferences))];
  return events
    .filter(({ recipientId }) => hasAcceptedConnection(connections, recipientId))
    .map((event) => addAlertEvent(transaction, event));
}

/** The Connections of `expectedOwnerIds` are part of the first read, which saves a round trip. */
async function applyFix(transaction, memberId, fixPair, expectedOwnerIds) {
  const [presenceSnapshot, shareSnapshot, fixSnapshot, ...connectionSnapshots] =
    await transaction.getAll(
      ...["presence", "shares", "locationFixes"].map((name) => getReference(name, memberId)),
      ...expectedOwnerIds.map((ownerId) => getConnectionReference(ownerId, memberId)),
    );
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

  const alertEvents = await addConnectedEvents(
    transaction,
    buildViewerEvents(memberId, share, alerts),
    connectionSnapshots.map(decodeSnapshot),
  );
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
  const dryRun = evaluateFix(presence, { ...fixPair, shareWrittenAtMs: 0 });
  if (dryRun.presence === presence) return;

  const expectedOwnerIds = dryRun.alerts.flatMap(({ ownerId }) => ownerId ?? []);
  const alertEvents = await runTransaction((transaction) =>
    applyFix(transaction, memberId, fixPair, expectedOwnerIds),
  );
  await sendPushes(pushGateway, alertEvents);
}
