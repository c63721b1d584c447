import { withTimeout } from "../utils/withTimeout.js";

const BATTERY_TIMEOUT_MS = 500;

/** Returns the optional battery fields of a fix, or `{}`: they never hold back a position. */
export function readBatteryStatus(device) {
  return withTimeout(device.battery.getBatteryStatus(), BATTERY_TIMEOUT_MS).catch(() => ({}));
}
