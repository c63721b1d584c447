import { MINUTE_MS } from "../../functions/domain/time.js";

/** firestore.rules refuses a fix whose `recordedAt` is further in the future than this. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export function isValidPosition(position) {
  return (
    [position?.lat, position?.lng, position?.recordedAtMs].every(Number.isFinite) &&
    Math.abs(position.lat) <= 90 &&
    Math.abs(position.lng) <= 180 &&
    (position.accuracyM === null ||
      (Number.isFinite(position.accuracyM) && position.accuracyM >= 0))
  );
}

export function isFutureTime(timeMs, nowMs) {
  return timeMs > nowMs + MAX_CLOCK_SKEW_MS;
}

/** A future `timeMs` came from a wrong clock, and must not make every later position look old. */
export function isRecordedBefore(position, timeMs, nowMs) {
  return position.recordedAtMs < timeMs && !isFutureTime(timeMs, nowMs);
}
