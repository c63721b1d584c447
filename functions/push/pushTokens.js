import { FieldValue } from "firebase-admin/firestore";
import { readUser } from "../account/readUser.js";
import { queryReferences, runTransaction } from "../database/records.js";
import { buildContainsQuery, getReference } from "../database/references.js";

const MAX_PUSH_TOKENS = 10;

/** Moves `token` to the caller's account, which keeps its most recently registered tokens. */
export async function registerPushToken({ uid }, { token }) {
  await runTransaction(async (transaction) => {
    const user = await readUser(transaction, uid);
    if (user.pushTokens.includes(token)) return;

    const query = buildContainsQuery("users", "pushTokens", token);
    for (const reference of await queryReferences(transaction, query)) {
      transaction.update(reference, { pushTokens: FieldValue.arrayRemove(token) });
    }
    const pushTokens = [...user.pushTokens, token].slice(-MAX_PUSH_TOKENS);
    transaction.update(getReference("users", uid), { pushTokens });
  });
}

export async function unregisterPushToken({ uid }, { token }) {
  await runTransaction(async (transaction) => {
    await readUser(transaction, uid);
    transaction.update(getReference("users", uid), { pushTokens: FieldValue.arrayRemove(token) });
  });
}
