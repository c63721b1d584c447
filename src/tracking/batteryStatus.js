import { withTimeout } from "../utils/withTimeout.js";

const BATTERY_TIMEOUT_MS = 500;

/** Returns the optional battery fields of a fix, or `{}`: they never block an upload. */
export function readBatteryStatus(device) {
  return withTimeout(device.battery.getBatteryStatus(), BATTERY_TIMEOUT_MS).catch(() => ({}));
}
