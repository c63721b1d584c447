import { isDeepStrictEqual } from "node:util";
import { encodeRecord, queryRecords, readRecords, runTransaction } from "../database/records.js";
import { buildQuery, getConnectionReference, getReference } from "../database/references.js";
import { reconcilePresence } from "../domain/presence.js";
import { deriveMemberFields, readMemberStateWithFix } from "./memberState.js";

function canReadFix({ memberShareState, memberSosId }) {
  return memberShareState === "active" || memberSosId !== null;
}

/**
 * Brings everything derived from the User, Share and SosSession of `uid` up to date. It reads only
 * current documents, so repeated and reordered triggers reach the same result.
 */
export async function reconcileMember(uid) {
  const presenceReference = getReference("presence", uid);

  await runTransaction(async (transaction) => {
    const [connections, promptedConnections, [presence]] = await Promise.all([
      queryRecords(transaction, buildQuery("connections", { memberId: uid })),
      queryRecords(
        transaction,
        buildQuery("connections", { ownerId: uid, needsSharePrompt: true }),
      ),
      readRecords(transaction, [presenceReference]),
    ]);
    // Read last, because the member's uploads and withdrawals wait while these are locked.
    const member = await readMemberStateWithFix(transaction, uid);
    if (!member.user) return;
    const nowMs = Date.now();

    let hasReader = false;
    for (const connection of connections) {
      const fields = deriveMemberFields(connection, member, nowMs);
      hasReader ||= canReadFix(fields);
      if (Object.entries(fields).some(([field, value]) => connection[field] !== value)) {
        transaction.update(getConnectionReference(connection.ownerId, uid), encodeRecord(fields));
      }
    }
    if (member.fix && !hasReader) transaction.delete(getReference("locationFixes", uid));

    for (const { memberId } of promptedConnections) {
      if (member.share.viewerIds.includes(memberId)) {
        transaction.update(getConnectionReference(uid, memberId), { needsSharePrompt: false });
      }
    }

    const nextPresence = presence && reconcilePresence(presence, member.share, nowMs);
    if (!isDeepStrictEqual(nextPresence, presence)) {
      transaction.set(presenceReference, encodeRecord(nextPresence));
    }
  });
}
