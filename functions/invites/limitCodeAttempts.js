import { randomUUID } from "node:crypto";
import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { readUser } from "../account/readUser.js";
import { createRefusal } from "../callables/refusals.js";
import { runTransaction } from "../database/records.js";
import { getReference } from "../database/references.js";
import { MINUTE_MS } from "../domain/time.js";

const MAX_FAILED_ATTEMPTS = 10;
const ATTEMPT_WINDOW_MS = 10 * MINUTE_MS;
const FAILED_ATTEMPT_REASONS = ["invite-not-found", "invite-expired", "invite-used"];

function reserveAttempt(uid) {
  const reference = getReference("codeAttempts", uid);
  return runTransaction(async (transaction) => {
    await readUser(transaction, uid);
    const storedAttempts = (await transaction.get(reference)).get("attempts") ?? [];
    const attempts = storedAttempts.filter(({ expiresAt }) => expiresAt.toMillis() > Date.now());
    if (attempts.length >= MAX_FAILED_ATTEMPTS) throw createRefusal("rate-limited");

    const expiresAt = Timestamp.fromMillis(Date.now() + ATTEMPT_WINDOW_MS);
    const attempt = { id: randomUUID(), expiresAt };
    transaction.set(reference, { attempts: [...attempts, attempt], expiresAt });
    return attempt;
  });
}

function releaseAttempt(uid, attempt) {
  return getReference("codeAttempts", uid).update({ attempts: FieldValue.arrayRemove(attempt) });
}

/**
 * Runs `lookUpCode` under the rate limit of `uid`. The attempt is counted before the lookup and
 * released if the code was valid; counting afterwards would let concurrent guesses all pass.
 */
export async function limitCodeAttempts(uid, lookUpCode) {
  const attempt = await reserveAttempt(uid);
  let hasFailed = false;
  try {
    return await lookUpCode();
  } catch (error) {
    hasFailed = FAILED_ATTEMPT_REASONS.includes(error.details?.reason);
    throw error;
  } finally {
    if (!hasFailed) await releaseAttempt(uid, attempt);
  }
}
