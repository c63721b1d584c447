import { createStore } from "zustand/vanilla";
import { createCodedError } from "../utils/errors.js";

/** Holds the state that does not belong to one account. */
export function createAppStore() {
  return createStore(() => ({
    isReady: false,
    session: null,
    isOnline: true,
    isForeground: true,
    nowMs: Date.now(),
    // The code of an opened invite link, kept until the Invitation screen can show it.
    pendingInviteCode: null,
    // The name typed at account creation, kept until the profile exists.
    pendingDisplayName: null,
  }));
}

/** Throws an error with code "offline" if the device has no connection. */
export function assertOnline(appStore) {
  if (appStore.getState().isOnline) return;
  throw createCodedError("offline", "Request not sent: isOnline=false");
}
