import { SECOND_MS } from "../../functions/domain/time.js";
import { isTracking, isTrackingSos } from "./consent.js";
import { isFutureTime, isRecordedBefore } from "./positions.js";
import { planUpload } from "./uploadPolicy.js";

// The OS begins with a cached position. An older one would reveal where the user was while paused.
const MAX_AGE_AT_CONSENT_MS = 5 * SECOND_MS;

function getUploadMode(state, nowMs) {
  if (isTrackingSos(state, nowMs)) return "sos";
  return state.isUiVisible ? "foreground" : "background";
}

/** Returns the result of `planUpload` for a session's `state`. `position` is optional. */
export function getUploadPlan(state, nowMs, position) {
  const { queuedPosition, lastUpload } = state;
  const mode = getUploadMode(state, nowMs);
  return planUpload({ position, queuedPosition, lastUpload, mode, nowMs });
}

/** Returns the state changes that result from offering `position` to the newest-only queue. */
export function offerPosition(state, position, nowMs) {
  if (!isTracking(state, nowMs)) return {};
  if (isRecordedBefore(position, state.consentedAtMs - MAX_AGE_AT_CONSENT_MS, nowMs)) return {};
  if (isFutureTime(position.recordedAtMs, nowMs)) return { isClockWrong: true };
  return { queuedPosition: getUploadPlan(state, nowMs, position).queuedPosition };
}
