import { readRecords } from "../database/records.js";
import { getReference } from "../database/references.js";
import { isShareViewer, isSosRecipient } from "../domain/visibility.js";

const SOURCE_COLLECTIONS = ["users", "shares", "sosSessions"];

/** Returns `{ user, share, sos }`: the source records of everything derived about `uid`. */
export async function readMemberState(transaction, uid) {
  const references = SOURCE_COLLECTIONS.map((name) => getReference(name, uid));
  const [user, share, sos] = await readRecords(transaction, references);
  return { user, share, sos };
}

/** Returns `{ user, share, sos, fix }` from one request, as `runTransaction` requires. */
export async function readMemberStateWithFix(transaction, uid) {
  const references = [...SOURCE_COLLECTIONS, "locationFixes"].map((name) =>
    getReference(name, uid),
  );
  const [user, share, sos, fix] = await readRecords(transaction, references);
  return { user, share, sos, fix };
}

/**
 * Returns the denormalized fields of `connection`, given its member's state. Every reason for not
 * seeing the member gives the same values, so an owner cannot tell an exclusion from a pause.
 */
export function deriveMemberFields({ ownerId, status }, { user, share, sos }, nowMs) {
  const isAccepted = status === "accepted";
  const isViewer = isAccepted && isShareViewer(ownerId, share, nowMs);
  const isRecipient = isAccepted && isSosRecipient(ownerId, { share, sos }, nowMs);
  return {
    memberDisplayName: user.displayName,
    memberShareState: isViewer ? "active" : "paused",
    memberSosId: isRecipient ? sos.sosId : null,
    memberSosStartedAtMs: isRecipient ? sos.startedAtMs : null,
    memberSosEndsAtMs: isRecipient ? sos.endsAtMs : null,
    isMemberSosAcknowledged: isRecipient && sos.acknowledgedByIds.includes(ownerId),
  };
}
