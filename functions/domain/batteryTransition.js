export const LOW_BATTERY_PCT = 10;
const RECOVERED_BATTERY_PCT = 20;

export const INITIAL_BATTERY_STATE = { isLow: false, changedAtMs: null };

/**
 * Applies `fix` to `battery`. Returns `{ battery, alert }`: the same `battery` object if nothing
 * changed, and `alert` as `{ type, occurredAtMs }` or null.
 */
export function getBatteryTransition(battery, { batteryPct, charging, recordedAtMs }) {
  const isOutdated = battery.changedAtMs !== null && recordedAtMs <= battery.changedAtMs;
  if (batteryPct === undefined || isOutdated) return { battery, alert: null };

  if (!battery.isLow && batteryPct <= LOW_BATTERY_PCT && !charging) {
    return {
      battery: { isLow: true, changedAtMs: recordedAtMs },
      alert: { type: "lowBattery", occurredAtMs: recordedAtMs },
    };
  }
  if (battery.isLow && batteryPct >= RECOVERED_BATTERY_PCT) {
    return { battery: { isLow: false, changedAtMs: recordedAtMs }, alert: null };
  }
  return { battery, alert: null };
}
