import { createRefusal } from "../callables/refusals.js";
import { readRecords } from "../database/records.js";
import { getReference } from "../database/references.js";

/**
 * Returns the caller's User record, or refuses. A transaction that creates documents reads it, so
 * that it cannot commit after account deletion has started.
 */
export async function readUser(transaction, uid) {
  const [user] = await readRecords(transaction, [getReference("users", uid)]);
  if (!user) throw createRefusal("profile-not-found");
  return user;
}
