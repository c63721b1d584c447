import { getDistanceM } from "./geometry.js";
import { MINUTE_MS, SECOND_MS } from "./time.js";

const EXIT_HYSTERESIS_M = 50;
export const MAX_ALERT_ACCURACY_M = 200;
export const ALERT_SUPPRESSION_MS = 10 * MINUTE_MS;

const JUMP_DISTANCE_M = 100_000;
const JUMP_SPEED_M_PER_S = 350;

/** The state of a presence entry before its first usable fix. */
export const UNKNOWN_PLACE_STATE = {
  inside: null,
  changedAtMs: null,
  lastAlertType: null,
  lastAlertAtMs: null,
  isAlertDeferred: false,
};

function isAccurate({ accuracyM }) {
  return accuracyM > 0 && accuracyM <= MAX_ALERT_ACCURACY_M;
}

function isJump(fix, previousFix) {
  const distanceM = getDistanceM(previousFix, fix);
  const elapsedSeconds = (fix.recordedAtMs - previousFix.recordedAtMs) / SECOND_MS;
  return distanceM > JUMP_DISTANCE_M && distanceM > JUMP_SPEED_M_PER_S * elapsedSeconds;
}

/** Returns whether `fix` may change Presence. `previousFix` is null if there is none. */
export function isFixUsableForAlerts(fix, previousFix) {
  return isAccurate(fix) && !(previousFix && isJump(fix, previousFix));
}

function isInside(entry, fix) {
  const hysteresisM = entry.inside ? EXIT_HYSTERESIS_M : 0;
  return getDistanceM(entry, fix) <= entry.radiusM + hysteresisM;
}

function isSuppressed({ lastAlertAtMs }, fix) {
  return lastAlertAtMs !== null && fix.recordedAtMs - lastAlertAtMs < ALERT_SUPPRESSION_MS;
}

function getAlertType(inside) {
  return inside ? "arrive" : "leave";
}

function emitAlert(entry, fix) {
  const type = getAlertType(entry.inside);
  return {
    entry: {
      ...entry,
      lastAlertType: type,
      lastAlertAtMs: fix.recordedAtMs,
      isAlertDeferred: false,
    },
    alert: { type, occurredAtMs: entry.changedAtMs },
  };
}

/**
 * Applies a usable `fix` to `entry`, which holds `{ lat, lng, radiusM, onArrive, onLeave }` and the
 * fields of UNKNOWN_PLACE_STATE. Returns `{ entry, alert }`: the same `entry` object if nothing
 * changed, and `alert` as `{ type, occurredAtMs }` or null.
 */
export function getPlaceTransition(entry, fix) {
  const inside = isInside(entry, fix);
  const changedEntry = { ...entry, inside, changedAtMs: fix.recordedAtMs };
  if (entry.inside === null) return { entry: changedEntry, alert: null };
  if (fix.recordedAtMs <= entry.changedAtMs) return { entry, alert: null };

  if (inside === entry.inside) {
    const isDeferredAlertDue = entry.isAlertDeferred && !isSuppressed(entry, fix);
    return isDeferredAlertDue ? emitAlert(entry, fix) : { entry, alert: null };
  }

  const isEnabled = isDirectionEnabled(changedEntry);
  if (isEnabled && !isSuppressed(entry, fix)) return emitAlert(changedEntry, fix);

  const isAlertDeferred = isEnabled && getAlertType(inside) !== entry.lastAlertType;
  return { entry: { ...changedEntry, isAlertDeferred }, alert: null };
}

/** Returns whether the owner has switched on the alert for the last change of `entry`. */
export function isDirectionEnabled(entry) {
  return entry.inside ? entry.onArrive : entry.onLeave;
}
