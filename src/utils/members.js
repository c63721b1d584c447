import { getDistanceM } from "../../functions/domain/geometry.js";
import { MAX_ALERT_ACCURACY_M } from "../../functions/domain/placeTransition.js";
import { MINUTE_MS } from "../../functions/domain/time.js";

const STALE_FIX_AGE_MS = 30 * MINUTE_MS;

export function getMemberName(connection) {
  return connection.nickname ?? connection.memberDisplayName;
}

/** Returns the nickname, or the first word of the display name. */
export function getShortMemberName(connection) {
  return connection.nickname ?? connection.memberDisplayName.split(" ")[0];
}

export function isMemberSosActive(connection, nowMs) {
  return (connection.memberSosEndsAtMs ?? 0) > nowMs;
}

export function isFixVisible(connection, nowMs) {
  if (connection.status !== "accepted") return false;
  return connection.memberShareState === "active" || isMemberSosActive(connection, nowMs);
}

export function isFixStale(fix, nowMs) {
  return nowMs - fix.recordedAtMs > STALE_FIX_AGE_MS;
}

/** Returns "sos", "paused", "locating" (sharing, with no fix yet), "stale" or "sharing". */
export function getMemberStatus(connection, fix, nowMs) {
  if (isMemberSosActive(connection, nowMs)) return "sos";
  if (!isFixVisible(connection, nowMs)) return "paused";
  if (!fix) return "locating";
  return isFixStale(fix, nowMs) ? "stale" : "sharing";
}

/** Returns the smallest of `places` that contains `fix`. An imprecise fix is in no place. */
export function findContainingPlace(places, fix) {
  if (fix.accuracyM > MAX_ALERT_ACCURACY_M) return undefined;
  return places
    .filter((place) => getDistanceM(place, fix) <= place.radiusM)
    .sort((first, second) => first.radiusM - second.radiusM)[0];
}

/** Includes `acceptedAtMs`, so that a person who reconnects is asked about again. */
export function getSharePromptId(connection) {
  return `${connection.memberId}:${connection.acceptedAtMs}`;
}
