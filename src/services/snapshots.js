import { collection, onSnapshot, query, where } from "firebase/firestore";

/**
 * Converts a document snapshot to a JSON-serializable record with its `id`, or null if it does not
 * exist. Each field named `<name>At` becomes `<name>AtMs`, in epoch milliseconds.
 */
export function toRecord(snapshot) {
  if (!snapshot.exists()) return null;
  const record = { id: snapshot.id };
  for (const [field, value] of Object.entries(snapshot.data())) {
    if (field.endsWith("At")) record[`${field}Ms`] = value?.toMillis() ?? null;
    else record[field] = value;
  }
  return record;
}

// Cached snapshots are skipped: they are empty on an offline cold start, and a new fix listener
// replays cached coordinates that the rules no longer allow.
function subscribeToServerSnapshots(reference, onServerSnapshot, onError) {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onServerSnapshot(snapshot);
    },
    onError,
  );
}

/** Calls `onChange` with the record (or null) at `reference`. Returns the unsubscribe function. */
export function subscribeToDocument(reference, onChange, onError) {
  return subscribeToServerSnapshots(reference, (snapshot) => onChange(toRecord(snapshot)), onError);
}

/** Calls `onChange` with the records that match `recordQuery`. Returns the unsubscribe function. */
export function subscribeToQuery(recordQuery, onChange, onError) {
  return subscribeToServerSnapshots(
    recordQuery,
    ({ docs }) => onChange(docs.map(toRecord)),
    onError,
  );
}

/** Like `subscribeToQuery`, for the documents of `collectionName` that equal all `fieldValues`. */
export function subscribeToMatches(firebase, collectionName, fieldValues, onChange, onError) {
  const filters = Object.entries(fieldValues).map(([field, value]) => where(field, "==", value));
  const recordQuery = query(collection(firebase.firestore, collectionName), ...filters);
  return subscribeToQuery(recordQuery, onChange, onError);
}
