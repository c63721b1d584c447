const LOW_LEVEL_MAX_PCT = 20;
const MEDIUM_LEVEL_MAX_PCT = 65;

export function hasBatteryLevel(fix) {
  return fix?.batteryPct !== undefined;
}

export function getBatteryCategory({ batteryPct, charging }) {
  if (charging) return "charging";
  if (batteryPct <= LOW_LEVEL_MAX_PCT) return "low";
  return batteryPct <= MEDIUM_LEVEL_MAX_PCT ? "medium" : "high";
}

export function getBatteryColorName(fix) {
  return { charging: "success", low: "danger" }[getBatteryCategory(fix)] ?? "secondaryText";
}
