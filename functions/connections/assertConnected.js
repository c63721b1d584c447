import { createRefusal } from "../callables/refusals.js";
import { getConnectionReference } from "../database/references.js";

/** Refuses unless `ownerId` has an accepted Connection to `memberId`. */
export async function assertConnected(transaction, ownerId, memberId) {
  const connection = await transaction.get(getConnectionReference(ownerId, memberId));
  if (connection.get("status") !== "accepted") throw createRefusal("not-connected");
}
