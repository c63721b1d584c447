import { getBatteryTransition, INITIAL_BATTERY_STATE } from "./batteryTransition.js";
import {
  getPlaceTransition,
  isFixUsableForAlerts,
  UNKNOWN_PLACE_STATE,
} from "./placeTransition.js";
import { isShareViewer } from "./visibility.js";

/**
 * A member's alert state. `places` maps each watched placeId to its entry. `deviceId` and
 * `shareExpiresAtMs` are the Share's values at the last reconciliation.
 */
export const EMPTY_PRESENCE = {
  places: {},
  battery: INITIAL_BATTERY_STATE,
  deviceId: null,
  shareExpiresAtMs: null,
};

function mapEntries(presence, mapEntry) {
  const pairs = Object.entries(presence.places).map(([id, entry]) => [id, mapEntry(entry)]);
  return { ...presence, places: Object.fromEntries(pairs) };
}

/** Resets each entry whose owner has not continuously seen the same device under `share`. */
export function reconcilePresence(presence, share, nowMs) {
  const isSameDevice = presence.deviceId === share.reportingDeviceId;
  const hasExpired = presence.shareExpiresAtMs !== null && presence.shareExpiresAtMs <= nowMs;
  const { places } = mapEntries(presence, (entry) => {
    const isViewer = isShareViewer(entry.ownerId, share, nowMs);
    const state = isViewer && isSameDevice && !hasExpired ? {} : UNKNOWN_PLACE_STATE;
    return { ...entry, ...state, isSuspended: entry.isSuspended && !isViewer };
  });
  return {
    places,
    battery: isSameDevice ? presence.battery : INITIAL_BATTERY_STATE,
    deviceId: share.reportingDeviceId,
    shareExpiresAtMs: share.expiresAtMs,
  };
}

/** Marks the entries of owners who are not viewers, so later fixes skip them without a Share read. */
export function suspendHiddenEntries(presence, share, nowMs) {
  return mapEntries(presence, (entry) => ({
    ...entry,
    isSuspended: !isShareViewer(entry.ownerId, share, nowMs),
  }));
}

function evaluateEntry(entry, { fix, previousFix, shareWrittenAtMs }) {
  if (entry.isSuspended || fix.writtenAtMs < entry.configuredAtMs) return { entry, alert: null };

  const isContinuous = previousFix !== null && previousFix.writtenAtMs >= shareWrittenAtMs;
  const canInitialize =
    entry.inside === null && isContinuous && isFixUsableForAlerts(previousFix, null);
  const initialEntry = canInitialize ? getPlaceTransition(entry, previousFix).entry : entry;
  const transition = getPlaceTransition(initialEntry, fix);
  if (transition.entry === entry) return transition;

  // Triggers can run after a pause or an exclusion has already ended. The owner may not have seen
  // a fix written under an earlier Share, nor the movement between that fix and the next.
  const unknownEntry = { ...entry, ...UNKNOWN_PLACE_STATE };
  if (fix.writtenAtMs < shareWrittenAtMs) return { entry: unknownEntry, alert: null };
  return isContinuous ? transition : getPlaceTransition(unknownEntry, fix);
}

/**
 * Applies `fix` to every entry and to the battery state. Fixes carry `writtenAtMs`, their commit
 * time, and `shareWrittenAtMs` is that of the current Share. Returns `{ presence, alerts }`, with
 * the same `presence` object if nothing changed. A place alert names its `ownerId`.
 */
export function evaluateFix(presence, { fix, previousFix, shareWrittenAtMs }) {
  const alerts = [];
  const changedPlaces = {};
  if (isFixUsableForAlerts(fix, previousFix)) {
    for (const [placeId, storedEntry] of Object.entries(presence.places)) {
      const { entry, alert } = evaluateEntry(storedEntry, { fix, previousFix, shareWrittenAtMs });
      if (entry !== storedEntry) changedPlaces[placeId] = entry;
      if (alert)
        alerts.push({ ...alert, ownerId: entry.ownerId, placeId, placeName: entry.placeName });
    }
  } else if (previousFix === null) {
    // Sharing had stopped, and the next fix will have a predecessor, so the reset cannot wait.
    for (const [placeId, entry] of Object.entries(presence.places)) {
      const isOutdated = entry.inside !== null && entry.changedAtMs < fix.recordedAtMs;
      if (isOutdated) changedPlaces[placeId] = { ...entry, ...UNKNOWN_PLACE_STATE };
    }
  }

  let { battery } = presence;
  if (fix.writtenAtMs >= shareWrittenAtMs) {
    const transition = getBatteryTransition(battery, fix);
    battery = transition.battery;
    if (transition.alert) alerts.push(transition.alert);
  }

  const hasChanged = Object.keys(changedPlaces).length > 0 || battery !== presence.battery;
  if (!hasChanged) return { presence, alerts };
  return {
    presence: { ...presence, places: { ...presence.places, ...changedPlaces }, battery },
    alerts,
  };
}
