const BATCH_SIZE = 500;

/** Deletes every document that matches `query`, in batches. */
export async function deleteMatches(query) {
  const { docs } = await query.select().limit(BATCH_SIZE).get();
  if (docs.length === 0) return;
  const batch = query.firestore.batch();
  for (const { ref } of docs) batch.delete(ref);
  await batch.commit();
  if (docs.length === BATCH_SIZE) await deleteMatches(query);
}
