import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import { deleteUserAccount } from "../account/deletion.js";
import { runTransaction } from "../database/records.js";
import { buildQuery, getReference } from "../database/references.js";
import { closeInvite } from "../invites/inviteRecords.js";

/** Bounds one run. The remaining documents still match in the next one. */
const MAX_DOCUMENTS_PER_QUERY = 500;

async function processMatches(query, processSnapshot) {
  const { docs } = await query.limit(MAX_DOCUMENTS_PER_QUERY).get();
  for (const snapshot of docs) {
    try {
      await processSnapshot(snapshot);
    } catch (error) {
      // error.message is omitted, because it can quote a document path with an invite code.
      logError("Expiry failed", { collection: snapshot.ref.parent.id, errorCode: error.code });
    }
  }
}

function closeExpired(query, timeField, closeDocument) {
  return processMatches(query.where(timeField, "<=", Timestamp.now()), ({ ref, updateTime }) =>
    runTransaction(async (transaction) => {
      // The owner may have renewed the document since the query ran.
      const snapshot = await transaction.get(ref);
      if (snapshot.updateTime?.isEqual(updateTime)) await closeDocument(transaction, ref);
    }),
  );
}

function endSos(transaction, reference) {
  transaction.update(reference, { active: false });
}

function pauseShare(transaction, reference) {
  transaction.update(reference, {
    state: "paused",
    expiresAt: null,
    updatedAt: FieldValue.serverTimestamp(),
  });
  transaction.update(getReference("users", reference.id), { sharingEnabled: false });
}

function expireInvite(transaction, reference) {
  return closeInvite(transaction, reference.id, "expired");
}

/**
 * Closes expired SOS sessions, shares and invites, and completes interrupted deletions. Access
 * never depends on this job: the rules and the callables compare the times themselves.
 */
export async function expireRecords() {
  await closeExpired(buildQuery("sosSessions", { active: true }), "endsAt", endSos);
  await closeExpired(buildQuery("shares", { state: "active" }), "expiresAt", pauseShare);
  await closeExpired(buildQuery("invites", { status: "open" }), "expiresAt", expireInvite);
  await processMatches(buildQuery("deletedUsers", { isComplete: false }), ({ id }) =>
    deleteUserAccount({ uid: id }),
  );
}
