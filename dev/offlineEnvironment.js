/** Environment variables that keep Expo and the Firebase tools from using the internet. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  // Even offline, Expo otherwise downloads a debugger and announces itself over Bonjour.
  EXPO_UNSTABLE_HEADLESS: "1",
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
};
