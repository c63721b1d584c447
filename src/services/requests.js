import { doc, getDoc, updateDoc } from "firebase/firestore/lite";
import { httpsCallable } from "firebase/functions";
import { withTimeout } from "../utils/withTimeout.js";
import { toRecord } from "./snapshots.js";

/** The lite Firestore SDK never settles on a stalled socket, so each request needs a timeout. */
export const REQUEST_TIMEOUT_MS = 8000;

const CALLABLE_TIMEOUT_MS = 30_000;

/** Calls the Cloud Function `functionName` with `input` and returns its output. */
export async function callFunction(firebase, functionName, input, timeoutMs = CALLABLE_TIMEOUT_MS) {
  const callable = httpsCallable(firebase.functions, functionName, { timeout: timeoutMs });
  const result = await callable(input);
  return result.data;
}

/** Updates `fields` of the document at `path`. Rejects while offline instead of queueing. */
export function updateDocument(firebase, path, fields) {
  return withTimeout(updateDoc(doc(firebase.liteFirestore, path), fields), REQUEST_TIMEOUT_MS);
}

/** Returns the record (or null) at `path`, read from the server. */
export async function fetchDocument(firebase, path) {
  return toRecord(await withTimeout(getDoc(doc(firebase.liteFirestore, path)), REQUEST_TIMEOUT_MS));
}
