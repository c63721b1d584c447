import { canFlagFixAsSos, isSosActive } from "../../functions/domain/visibility.js";
import { fetchServerTimeMs } from "../services/authStateService.js";
import { uploadFix } from "../services/fixService.js";
import { readBatteryStatus } from "./batteryStatus.js";
import { getUploadAuthorization } from "./consent.js";
import { refreshDocuments } from "./deliveries.js";
import { isPermissionDenied } from "../utils/errors.js";
import { createJob } from "./job.js";
import { MAX_CLOCK_SKEW_MS } from "./positions.js";
import { assertCanSendRequests } from "./requestGuard.js";
import { getUploadPlan } from "./uploadQueue.js";

/** Returns the job that uploads the queued position. */
export function createUploadJob(session, serverSync) {
  const { firebase, device, uid, getState, updateState } = session;

  function getDueAtMs(nowMs) {
    const state = getState();
    const isAllowed = state.withdrawals.length === 0 && getUploadAuthorization(state, nowMs);
    return isAllowed ? getUploadPlan(state, nowMs).uploadAtMs : null;
  }

  /** Returns whether the device clock is wrong, or the previous result if the request fails. */
  async function detectWrongClock() {
    const serverTimeMs = await fetchServerTimeMs(firebase).catch(() => null);
    if (serverTimeMs === null) return getState().isClockWrong;
    return Math.abs(Date.now() - serverTimeMs) > MAX_CLOCK_SKEW_MS;
  }

  async function handleSuccess(lastUpload) {
    // A position that arrived during the request stays queued only if it is due by itself.
    const uploadedState = { ...getState(), lastUpload, queuedPosition: null };
    const { queuedPosition } = getUploadPlan(uploadedState, Date.now(), getState().queuedPosition);
    updateState({ lastUpload, queuedPosition, uploadFailure: null });

    // The rules accept fixes from a slow clock, but viewers see them as old.
    const { isClockWrong, isUiVisible } = getState();
    if (isUiVisible && isClockWrong !== false) {
      updateState({ isClockWrong: await detectWrongClock() });
    }
  }

  /** With no listener in the background, a denial is how a remote pause or takeover is noticed. */
  async function handleDenial(error, authorization) {
    await serverSync.enqueueRequest(() => refreshDocuments(session));
    if (getUploadAuthorization(getState(), Date.now()) !== authorization) return;
    // The rules protect the fix of another device's SOS. That denial is expected, and is retried.
    const { sosSession, deviceId } = getState();
    if (isSosActive(sosSession, Date.now()) && sosSession.deviceId !== deviceId) throw error;
    updateState({ isClockWrong: await detectWrongClock(), uploadFailure: "refused" });
    throw error;
  }

  async function uploadQueuedPosition() {
    const batteryStatus = await readBatteryStatus(device);
    await assertCanSendRequests(session);
    const sentAtMs = Date.now();
    // The user may have paused during the awaits above.
    if (getDueAtMs(sentAtMs) === null) return;

    const { queuedPosition: position, deviceId, share } = getState();
    const authorization = getUploadAuthorization(getState(), sentAtMs);
    const sos = authorization === "sos" && canFlagFixAsSos(share, sentAtMs);
    try {
      await uploadFix(firebase, uid, { ...position, ...batteryStatus, deviceId, sos });
    } catch (error) {
      if (isPermissionDenied(error)) return handleDenial(error, authorization);
      updateState({ uploadFailure: "offline" });
      throw error;
    }
    await handleSuccess({ position, sentAtMs });
  }

  return createJob({ getDueAtMs, runAttempt: uploadQueuedPosition });
}
