import { onCall } from "firebase-functions/https";
import { getReference } from "../database/references.js";
import { createRefusal } from "./refusals.js";

function parseInput(inputSchema, data) {
  const result = inputSchema.safeParse(data ?? {});
  if (result.success) return result.data;
  throw createRefusal("invalid-input", { field: result.error.issues[0].path.join(".") });
}

/**
 * Returns a callable that checks the caller and the input, then runs `handler(context, input)`.
 * `context` is `{ uid, email, pushGateway }`.
 */
export function createCallable(handler, inputSchema, { pushGateway, allowsDeletedUser } = {}) {
  return onCall({ secrets: pushGateway?.secrets ?? [] }, async ({ auth, data }) => {
    if (!auth) throw createRefusal("not-signed-in");
    const input = parseInput(inputSchema, data);

    // An ID token stays valid for up to an hour after its account is deleted.
    const tombstone = await getReference("deletedUsers", auth.uid).get();
    if (tombstone.exists && !allowsDeletedUser) throw createRefusal("account-deleted");

    return handler({ uid: auth.uid, email: auth.token.email ?? null, pushGateway }, input);
  });
}
