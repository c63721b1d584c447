import { doc as getListenerReference } from "firebase/firestore";
import {
  arrayRemove,
  arrayUnion,
  doc,
  serverTimestamp,
  Timestamp,
  writeBatch,
} from "firebase/firestore/lite";
import { withTimeout } from "../utils/withTimeout.js";
import { fetchDocument, REQUEST_TIMEOUT_MS } from "./requests.js";
import { subscribeToDocument } from "./snapshots.js";

function toExpiresAt(expiresAtMs) {
  return expiresAtMs === null ? null : Timestamp.fromMillis(expiresAtMs);
}

/** Writes `fields` to the Share, atomically with `User.sharingEnabled` and the fix's deletion. */
function updateShare({ liteFirestore }, uid, fields, { sharingEnabled, shouldDeleteFix } = {}) {
  const batch = writeBatch(liteFirestore);
  batch.update(doc(liteFirestore, "shares", uid), { ...fields, updatedAt: serverTimestamp() });
  if (sharingEnabled !== undefined) {
    batch.update(doc(liteFirestore, "users", uid), { sharingEnabled });
  }
  if (shouldDeleteFix) batch.delete(doc(liteFirestore, "locationFixes", uid));
  return withTimeout(batch.commit(), REQUEST_TIMEOUT_MS);
}

export function fetchShare(firebase, uid) {
  return fetchDocument(firebase, `shares/${uid}`);
}

export function subscribeToShare(firebase, uid, onChange, onError) {
  const reference = getListenerReference(firebase.firestore, "shares", uid);
  return subscribeToDocument(reference, onChange, onError);
}

/** Makes `deviceId` the reporting device. */
export function activateShare(firebase, uid, { deviceId, viewerIds, expiresAtMs = null }) {
  const fields = {
    state: "active",
    viewerIds,
    reportingDeviceId: deviceId,
    expiresAt: toExpiresAt(expiresAtMs),
  };
  return updateShare(firebase, uid, fields, { sharingEnabled: true });
}

/** `shouldKeepFix` is for an active SOS, whose recipients still read the fix. */
export function pauseShare(firebase, uid, { shouldKeepFix = false } = {}) {
  const options = { sharingEnabled: false, shouldDeleteFix: !shouldKeepFix };
  return updateShare(firebase, uid, { state: "paused", expiresAt: null }, options);
}

/** For a revoked location permission. `User.sharingEnabled`, the user's intent, is unchanged. */
export function turnShareOff(firebase, uid, { shouldKeepFix = false } = {}) {
  const options = { shouldDeleteFix: !shouldKeepFix };
  return updateShare(firebase, uid, { state: "off", expiresAt: null }, options);
}

export function setShareExpiry(firebase, uid, expiresAtMs) {
  return updateShare(firebase, uid, { expiresAt: toExpiresAt(expiresAtMs) });
}

export function addShareMembers(firebase, uid, { viewerIds = [], sosRecipientIds = [] }) {
  return updateShare(firebase, uid, {
    viewerIds: arrayUnion(...viewerIds),
    sosExcludedUserIds: arrayRemove(...sosRecipientIds),
  });
}

export function removeShareMembers(firebase, uid, { viewerIds = [], sosRecipientIds = [] }) {
  return updateShare(firebase, uid, {
    viewerIds: arrayRemove(...viewerIds),
    sosExcludedUserIds: arrayUnion(...sosRecipientIds),
  });
}
