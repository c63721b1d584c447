import { MAX_PERSON_NAME_LENGTH } from "../../functions/domain/limits.js";
import { signOutUser, verifySignIn } from "../services/authService.js";
import { createProfile, fetchProfile, subscribeToProfile } from "../services/profileService.js";
import { isPermissionDenied } from "../utils/errors.js";
import { logError } from "../utils/logError.js";
import { applyLanguage } from "./language.js";
import { setLoadError, setSlice } from "./sessionStore.js";

/** Keeps the `profile` slice current, creating the User if missing. Returns the stop function. */
export function watchProfile(runtime, user, store) {
  const { appStore, firebase, i18n } = runtime;
  let isFirstSnapshot = true;

  // The profile of a deleted account is missing too; createProfile then refuses the caller.
  async function createMissingProfile() {
    const emailName = user.email.split("@")[0].slice(0, MAX_PERSON_NAME_LENGTH);
    const displayName = appStore.getState().pendingDisplayName ?? emailName;
    try {
      await createProfile(firebase, { displayName, language: i18n.language });
      // No screen opens without the profile, so it is read now rather than left to the listener.
      const profile = await fetchProfile(firebase, user.uid);
      if (!store.getState().profile) setSlice(store, "profile", profile);
    } catch (error) {
      if (error.code === "functions/unauthenticated") await signOutUser(firebase);
      else setLoadError(store, "profile", error);
    }
  }

  function handleProfile(profile) {
    if (!profile) {
      createMissingProfile().catch(logError);
      return;
    }
    setSlice(store, "profile", profile);
    applyLanguage(runtime, profile.language).catch(logError);
    // A password change on another device removes this device's push token from the profile.
    // Checking now signs this device out without waiting for its ID token to expire. Other
    // changes skip the check, because it makes Firestore resubscribe every listener.
    const hasOwnPushToken = profile.pushTokens.includes(store.getState().pushToken);
    if (isFirstSnapshot || !hasOwnPushToken) verifySignIn(firebase).catch(logError);
    isFirstSnapshot = false;
  }

  return subscribeToProfile(firebase, user.uid, handleProfile, (error) => {
    setLoadError(store, "profile", error);
    if (isPermissionDenied(error)) createMissingProfile().catch(logError);
  });
}
