import { doc } from "firebase/firestore";
import { callFunction, fetchDocument } from "./requests.js";
import { subscribeToDocument } from "./snapshots.js";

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

export function fetchSosSession(firebase, uid) {
  return fetchDocument(firebase, `sosSessions/${uid}`);
}

export function subscribeToSosSession(firebase, uid, onChange, onError) {
  const reference = doc(firebase.firestore, "sosSessions", uid);
  return subscribeToDocument(reference, onChange, onError);
}
