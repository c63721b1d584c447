import { doc as getListenerReference } from "firebase/firestore";
import { doc, getDoc } from "firebase/firestore/lite";
import { withTimeout } from "../utils/withTimeout.js";
import { callFunction, REQUEST_TIMEOUT_MS } from "./requests.js";
import { subscribeToDocument, toRecord } from "./snapshots.js";

// Both calls are idempotent, so retrying a stalled one is faster than the default timeout.
const SOS_CALL_TIMEOUT_MS = 15_000;

/** `input` is `{ sosId, deviceId, fix? }`. A repeated `sosId` does nothing. */
export function startSos(firebase, input) {
  return callFunction(firebase, "startSos", input, SOS_CALL_TIMEOUT_MS);
}

export function cancelSos(firebase) {
  return callFunction(firebase, "cancelSos", undefined, SOS_CALL_TIMEOUT_MS);
}

export function acknowledgeSos(firebase, memberId) {
  return callFunction(firebase, "acknowledgeSos", { memberId });
}

export async function fetchSosSession(firebase, uid) {
  const read = getDoc(doc(firebase.liteFirestore, "sosSessions", uid));
  return toRecord(await withTimeout(read, REQUEST_TIMEOUT_MS));
}

export function subscribeToSosSession(firebase, uid, onChange, onError) {
  const reference = getListenerReference(firebase.firestore, "sosSessions", uid);
  return subscribeToDocument(reference, onChange, onError);
}
