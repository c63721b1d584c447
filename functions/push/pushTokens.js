import { getAuth } from "firebase-admin/auth";
import { FieldValue } from "firebase-admin/firestore";
import { readUser } from "../account/readUser.js";
import { queryReferences, runTransaction } from "../database/records.js";
import { buildContainsQuery, getReference } from "../database/references.js";

const MAX_PUSH_TOKENS = 10;

/** Returns no tokens if a password change or reset has revoked the sign-ins that registered them. */
export async function getValidPushTokens({ id, pushTokens, pushTokenRegisteredAtMs }) {
  if (pushTokens.length === 0) return [];
  const { tokensValidAfterTime } = await getAuth().getUser(id);
  return pushTokenRegisteredAtMs < Date.parse(tokensValidAfterTime) ? [] : pushTokens;
}

/** Moves `token` to the caller's account, which keeps its most recently registered tokens. */
export async function registerPushToken({ uid }, { token }) {
  await runTransaction(async (transaction) => {
    const query = buildContainsQuery("users", "pushTokens", token);
    const holderReferences = await queryReferences(transaction, query);
    const validTokens = await getValidPushTokens(await readUser(transaction, uid));
    if (validTokens.includes(token)) return;

    for (const reference of holderReferences) {
      if (reference.id === uid) continue;
      transaction.update(reference, { pushTokens: FieldValue.arrayRemove(token) });
    }
    transaction.update(getReference("users", uid), {
      pushTokens: [...validTokens, token].slice(-MAX_PUSH_TOKENS),
      pushTokenRegisteredAt: FieldValue.serverTimestamp(),
    });
  });
}

export async function unregisterPushToken({ uid }, { token }) {
  await runTransaction(async (transaction) => {
    await readUser(transaction, uid);
    transaction.update(getReference("users", uid), { pushTokens: FieldValue.arrayRemove(token) });
  });
}
