import { SECOND_MS } from "../../functions/domain/time.js";
import { getCurrentUid, waitForRestoredUid } from "../services/authStateService.js";
import { createCodedError } from "./errors.js";

const SIGN_IN_RESTORE_TIMEOUT_MS = 5 * SECOND_MS;

async function assertOnline({ device, getState, updateState }) {
  // A suspended process misses connectivity events, so "offline" is confirmed on every attempt.
  if (!getState().isOnline) updateState({ isOnline: await device.network.getIsOnline() });
  if (!getState().isOnline) throw createCodedError("unavailable", "The device is offline");
}

async function assertSignedIn({ firebase, uid, getState, updateState }) {
  // In a background launch, the first position arrives before Auth has restored the sign-in.
  const currentUid =
    getCurrentUid(firebase) ?? (await waitForRestoredUid(firebase, SIGN_IN_RESTORE_TIMEOUT_MS));
  const signedOutAtMs = currentUid === uid ? null : (getState().signedOutAtMs ?? Date.now());
  if (signedOutAtMs !== getState().signedOutAtMs) updateState({ signedOutAtMs });
  if (currentUid !== uid || getState().isClosed) {
    throw createCodedError("unauthenticated", "The uid of the tracking session is not signed in");
  }
}

/** Rejects unless the device is online and the session's user is signed in. */
export async function assertCanSendRequests(session) {
  await assertOnline(session);
  await assertSignedIn(session);
}
