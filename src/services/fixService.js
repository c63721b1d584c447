import { doc as getListenerReference } from "firebase/firestore";
import { doc, setDoc, Timestamp } from "firebase/firestore/lite";
import { withTimeout } from "../utils/withTimeout.js";
import { REQUEST_TIMEOUT_MS } from "./requests.js";
import { subscribeToDocument } from "./snapshots.js";

/** Replaces the LocationFix of `uid`. `batteryPct` and `charging` are optional. */
export function uploadFix(firebase, uid, fix) {
  const { deviceId, lat, lng, accuracyM, recordedAtMs, batteryPct, charging, sos = false } = fix;
  const write = setDoc(doc(firebase.liteFirestore, "locationFixes", uid), {
    userId: uid,
    deviceId,
    lat,
    lng,
    accuracyM,
    ...(batteryPct !== undefined && { batteryPct }),
    ...(charging !== undefined && { charging }),
    recordedAt: Timestamp.fromMillis(recordedAtMs),
    sos,
  });
  return withTimeout(write, REQUEST_TIMEOUT_MS);
}

export function subscribeToFix(firebase, memberId, onChange, onError) {
  const reference = getListenerReference(firebase.firestore, "locationFixes", memberId);
  return subscribeToDocument(reference, onChange, onError);
}
