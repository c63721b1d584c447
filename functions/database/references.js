import { getFirestore } from "firebase-admin/firestore";

export function getReference(collectionName, id) {
  return getFirestore().collection(collectionName).doc(id);
}

export function getConnectionReference(ownerId, memberId) {
  return getReference("connections", `${ownerId}_${memberId}`);
}

export function getPlaceAlertReference(placeId, memberId) {
  return getReference("placeAlerts", `${placeId}_${memberId}`);
}

/** Returns the query for documents of `collectionName` whose fields equal those of `filters`. */
export function buildQuery(collectionName, filters) {
  return Object.entries(filters).reduce(
    (query, [field, value]) => query.where(field, "==", value),
    getFirestore().collection(collectionName),
  );
}

/** Returns the query for documents of `collectionName` whose array `field` contains `value`. */
export function buildContainsQuery(collectionName, field, value) {
  return getFirestore().collection(collectionName).where(field, "array-contains", value);
}
