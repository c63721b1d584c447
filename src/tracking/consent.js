/**
 * Decides from a session's state whether this device may track. That takes both the server's
 * document and a consent recorded on this device (`hasSharingConsent`, `consentedSosId`), so a
 * remote write can stop tracking but never start it.
 */
import { isShareActive, isSosActive } from "../../functions/domain/visibility.js";
import { getEffectiveDocuments } from "./withdrawals.js";

export function isReportingShare(state, nowMs) {
  const { share } = getEffectiveDocuments(state);
  return (
    state.hasSharingConsent &&
    isShareActive(share, nowMs) &&
    share.reportingDeviceId === state.deviceId
  );
}

function isReportingSos(state, nowMs) {
  const { sosSession } = getEffectiveDocuments(state);
  return isSosActive(sosSession, nowMs) && sosSession.sosId === state.consentedSosId;
}

/** Includes an SOS that is not sent yet: Android starts location updates only in the foreground. */
export function isTrackingSos(state, nowMs) {
  return state.sosRequest !== null || isReportingSos(state, nowMs);
}

export function isTracking(state, nowMs) {
  return isReportingShare(state, nowMs) || isTrackingSos(state, nowMs);
}

/** Returns what lets this device write a fix: "sos", "share" or null. */
export function getUploadAuthorization(state, nowMs) {
  if (isReportingSos(state, nowMs)) return "sos";
  return isReportingShare(state, nowMs) ? "share" : null;
}

/** Returns `state` without a consent that has ended, and without the positions stored under it. */
export function discardEndedConsent(state, nowMs) {
  return {
    ...state,
    hasSharingConsent: isReportingShare(state, nowMs),
    ...(!isTracking(state, nowMs) && {
      queuedPosition: null,
      lastUpload: null,
      uploadFailure: null,
    }),
  };
}

/** Returns the first time after `afterMs` at which the Share or the SOS expires, or null. */
export function getNextExpiryMs({ share, sosSession }, afterMs) {
  const timesMs = [share?.expiresAtMs, sosSession?.endsAtMs].filter((timeMs) => timeMs > afterMs);
  return timesMs.length > 0 ? Math.min(...timesMs) : null;
}
