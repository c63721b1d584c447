import { httpsCallable } from "firebase/functions";

/** The lite Firestore SDK never settles on a stalled socket, so each request needs a timeout. */
export const REQUEST_TIMEOUT_MS = 8000;

const CALLABLE_TIMEOUT_MS = 30_000;

/** Calls the Cloud Function `functionName` with `input` and returns its output. */
export async function callFunction(firebase, functionName, input, timeoutMs = CALLABLE_TIMEOUT_MS) {
  const callable = httpsCallable(firebase.functions, functionName, { timeout: timeoutMs });
  const result = await callable(input);
  return result.data;
}
