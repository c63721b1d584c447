import { getAuth } from "firebase-admin/auth";
import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { prepareDisconnection } from "../connections/disconnection.js";
import { deleteMatches } from "../database/deleteMatches.js";
import { encodeRecord, queryReferences, runTransaction } from "../database/records.js";
import { buildContainsQuery, buildQuery, getReference } from "../database/references.js";
import { HOUR_MS } from "../domain/time.js";

/** Longer than the one hour for which an ID token outlives its account. */
const TOMBSTONE_LIFETIME_MS = 2 * HOUR_MS;

const COLLECTIONS_KEYED_BY_UID = [
  "users",
  "shares",
  "sosSessions",
  "locationFixes",
  "presence",
  "codeAttempts",
];

const UID_FIELDS = [
  ["connections", "ownerId"],
  ["connections", "memberId"],
  ["invites", "inviterId"],
  ["places", "ownerId"],
  ["alertEvents", "recipientId"],
  ["alertEvents", "memberId"],
];

/** Writes the tombstone and, atomically with it, ends all access to the location of `uid`. */
export async function startDeletion(uid) {
  const batch = getFirestore().batch();
  // With no expiresAt yet, the TTL policy cannot remove the tombstone of an unfinished deletion.
  batch.set(getReference("deletedUsers", uid), { isComplete: false, expiresAt: null });
  for (const name of COLLECTIONS_KEYED_BY_UID) batch.delete(getReference(name, uid));
  await batch.commit();
}

async function disconnectEveryone(uid) {
  const { docs } = await buildQuery("connections", { ownerId: uid, status: "accepted" }).get();
  for (const connection of docs) {
    await runTransaction(async (transaction) => {
      const disconnect = await prepareDisconnection(transaction, uid, connection.get("memberId"));
      disconnect();
    });
  }
}

// A client can write an id back into its lists after the connection was removed.
async function removeFromShareLists(uid, field) {
  await runTransaction(async (transaction) => {
    const references = await queryReferences(transaction, buildContainsQuery("shares", field, uid));
    for (const reference of references) {
      transaction.update(reference, { [field]: FieldValue.arrayRemove(uid) });
    }
  });
}

async function deleteAuthUser(uid) {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (error.code !== "auth/user-not-found") throw error;
  }
}

/** Erases everything about `uid`. Every step is idempotent, so an interrupted run can be repeated. */
export async function deleteUserAccount({ uid }) {
  await startDeletion(uid);
  await disconnectEveryone(uid);
  for (const [collectionName, field] of UID_FIELDS) {
    await deleteMatches(buildQuery(collectionName, { [field]: uid }));
  }
  await removeFromShareLists(uid, "viewerIds");
  await removeFromShareLists(uid, "sosExcludedUserIds");
  await deleteAuthUser(uid);
  await getReference("deletedUsers", uid).set(
    encodeRecord({ isComplete: true, expiresAtMs: Date.now() + TOMBSTONE_LIFETIME_MS }),
  );
}
