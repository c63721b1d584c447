/** Environment variables that turn off downloads, telemetry and probes in Expo and Firebase. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  // Even offline, Expo otherwise downloads a debugger and announces itself over Bonjour.
  EXPO_UNSTABLE_HEADLESS: "1",
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
};
