import { FieldValue } from "firebase-admin/firestore";
import { queryRecords, readRecords } from "../database/records.js";
import {
  buildQuery,
  getConnectionReference,
  getPlaceAlertReference,
  getReference,
} from "../database/references.js";
import { deletePresenceEntries } from "../places/presenceEntries.js";

// Removes the access of `ownerId` to `memberId`. During the member's account deletion, their
// Share, SosSession and Presence no longer exist.
async function prepareRevocation(transaction, ownerId, memberId) {
  const references = ["shares", "sosSessions", "presence"].map((name) =>
    getReference(name, memberId),
  );
  const [shareReference, sosReference] = references;
  const [share, sos, presence] = await readRecords(transaction, references);
  const placeAlerts = await queryRecords(
    transaction,
    buildQuery("placeAlerts", { ownerId, memberId }),
  );
  const placeIds = placeAlerts.map(({ placeId }) => placeId);

  return () => {
    const removal = FieldValue.arrayRemove(ownerId);
    transaction.delete(getConnectionReference(ownerId, memberId));
    for (const placeId of placeIds) transaction.delete(getPlaceAlertReference(placeId, memberId));
    if (presence && placeIds.length > 0) deletePresenceEntries(transaction, memberId, placeIds);
    if (sos)
      transaction.update(sosReference, { recipientIds: removal, acknowledgedByIds: removal });
    if (share) {
      transaction.update(shareReference, {
        viewerIds: removal,
        sosExcludedUserIds: removal,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  };
}

/**
 * Reads what links two users and returns the function that writes its removal. The two steps are
 * separate because a transaction must finish all its reads before its first write.
 */
export async function prepareDisconnection(transaction, firstUid, secondUid) {
  const revokeFirst = await prepareRevocation(transaction, firstUid, secondUid);
  const revokeSecond = await prepareRevocation(transaction, secondUid, firstUid);
  return () => {
    revokeFirst();
    revokeSecond();
  };
}
