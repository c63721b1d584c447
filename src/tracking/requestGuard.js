import { HOUR_MS, SECOND_MS } from "../../functions/domain/time.js";
import { getCurrentUid, waitForRestoredUid } from "../services/authStateService.js";
import { createCodedError } from "../utils/errors.js";

const SIGN_IN_RESTORE_TIMEOUT_MS = 5 * SECOND_MS;

// Auth starts signed out both when secure storage is briefly unreadable and when the sign-in was
// revoked. Only the duration tells them apart.
const MAX_SIGNED_OUT_DURATION_MS = HOUR_MS;

async function assertDeviceOnline({ device, getState, updateState }) {
  // A suspended process misses connectivity events, so "offline" is confirmed on every attempt.
  if (!getState().isOnline) updateState({ isOnline: await device.network.getIsOnline() });
  if (!getState().isOnline) throw createCodedError("offline", "Request not sent: isOnline=false");
}

async function assertSignedIn({ firebase, uid, getState, updateState }) {
  // In a background launch, the first position arrives before Auth has restored the sign-in.
  const currentUid =
    getCurrentUid(firebase) ?? (await waitForRestoredUid(firebase, SIGN_IN_RESTORE_TIMEOUT_MS));
  if (currentUid === uid) {
    if (getState().signedOutAtMs !== null)
      updateState({ signedOutAtMs: null, isSignInLost: false });
    return;
  }
  const signedOutAtMs = getState().signedOutAtMs ?? Date.now();
  const isSignInLost = Date.now() - signedOutAtMs > MAX_SIGNED_OUT_DURATION_MS;
  updateState({ signedOutAtMs, isSignInLost });
  throw createCodedError(
    "unauthenticated",
    `Request not sent: currentUid is not the session's uid; isSignedIn=${currentUid !== null}`,
  );
}

/** Rejects unless the device is online, and the session is open and its user signed in. */
export async function assertCanSendRequests(session) {
  await assertDeviceOnline(session);
  await assertSignedIn(session);
  if (session.getState().isClosed)
    throw createCodedError("cancelled", "Request not sent: isClosed=true");
}
