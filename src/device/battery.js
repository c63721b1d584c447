import { BatteryState, getPowerStateAsync } from "expo-battery";

export async function getBatteryStatus() {
  const { batteryLevel, batteryState } = await getPowerStateAsync();
  // The level is from 0 to 1, or -1 when it is unavailable.
  if (batteryLevel < 0) return {};
  return {
    batteryPct: Math.round(batteryLevel * 100),
    charging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
  };
}
