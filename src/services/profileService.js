import { doc } from "firebase/firestore";
import { getInitials } from "../../functions/domain/text.js";
import { callFunction, fetchDocument, updateDocument } from "./requests.js";
import { subscribeToDocument } from "./snapshots.js";

const DELETION_TIMEOUT_MS = 120_000;

export function subscribeToProfile(firebase, uid, onChange, onError) {
  return subscribeToDocument(doc(firebase.firestore, "users", uid), onChange, onError);
}

export function fetchProfile(firebase, uid) {
  return fetchDocument(firebase, `users/${uid}`);
}

export function createProfile(firebase, { displayName, language }) {
  return callFunction(firebase, "createProfile", { displayName, language });
}

export function updateDisplayName(firebase, uid, displayName) {
  const avatarInitials = getInitials(displayName);
  return updateDocument(firebase, `users/${uid}`, { displayName, avatarInitials });
}

export function updateLanguage(firebase, uid, language) {
  return updateDocument(firebase, `users/${uid}`, { language });
}

export function exportUserData(firebase) {
  return callFunction(firebase, "exportUserData");
}

export function deleteUserAccount(firebase) {
  return callFunction(firebase, "deleteUserAccount", undefined, DELETION_TIMEOUT_MS);
}
