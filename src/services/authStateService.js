import { withTimeout } from "../utils/withTimeout.js";
import { REQUEST_TIMEOUT_MS } from "./requests.js";

export function getCurrentUid(firebase) {
  return firebase.auth.currentUser?.uid ?? null;
}

/** Returns the restored uid or null. Auth's own wait, for a user reload, lasts up to 60 s. */
export async function waitForRestoredUid(firebase, timeoutMs) {
  await withTimeout(firebase.auth.authStateReady(), timeoutMs);
  return getCurrentUid(firebase);
}

/** Returns the server's time to the second: the issue time of a newly requested ID token. */
export async function fetchServerTimeMs(firebase) {
  const refresh = firebase.auth.currentUser.getIdTokenResult(true);
  const { claims } = await withTimeout(refresh, REQUEST_TIMEOUT_MS);
  return Number(claims.iat) * 1000;
}
