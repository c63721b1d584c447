import * as Location from "expo-location";
import { Platform } from "react-native";
import { MINUTE_MS, SECOND_MS } from "../../functions/domain/time.js";
import { toPosition } from "./coordinates.js";
import { LOCATION_TASK_NAMES } from "./locationTasks.js";

const WATCH_INTERVAL_MS = 5 * SECOND_MS;

const BACKGROUND_SETTINGS = {
  sharing: { accuracy: Location.Accuracy.Balanced, intervalMs: MINUTE_MS },
  sos: { accuracy: Location.Accuracy.High, intervalMs: 15 * SECOND_MS },
};

// Android's settings dialog pauses and resumes the app, and each resume would show it again.
const FOREGROUND_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

/** On Android all location tasks use one foreground service, and stopping any of them ends it. */
export const hasSharedForegroundService = Platform.OS === "android";

export async function getPermission() {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const grantedStatus = background.granted ? "always" : "whileInUse";
  return {
    status: foreground.granted ? grantedStatus : foreground.status,
    // Refers to the next level that can be requested.
    canAskAgain: foreground.granted ? background.canAskAgain : foreground.canAskAgain,
    isPrecise: foreground.ios?.accuracy !== "reduced" && foreground.android?.accuracy !== "coarse",
    areServicesEnabled,
  };
}

export async function requestForegroundPermission() {
  await Location.requestForegroundPermissionsAsync();
  return getPermission();
}

export async function requestBackgroundPermission() {
  await Location.requestBackgroundPermissionsAsync();
  return getPermission();
}

export async function getCurrentPosition() {
  return toPosition(await Location.getCurrentPositionAsync(FOREGROUND_OPTIONS));
}

export async function getLastKnownPosition() {
  const location = await Location.getLastKnownPositionAsync();
  return location ? toPosition(location) : null;
}

export async function watchPosition(onPosition, onError) {
  const subscription = await Location.watchPositionAsync(
    { ...FOREGROUND_OPTIONS, timeInterval: WATCH_INTERVAL_MS, distanceInterval: 0 },
    (location) => onPosition(toPosition(location)),
    onError,
  );
  return () => subscription.remove();
}

// The OS combines its time and distance filters with AND, so distance is left to the upload policy.
export function startBackgroundUpdates(mode, { title, body }) {
  const { accuracy, intervalMs } = BACKGROUND_SETTINGS[mode];
  const platformOptions = Platform.select({
    android: {
      timeInterval: intervalMs,
      // Omitted, it would be 50 m or 100 m.
      distanceInterval: 0,
      foregroundService: { notificationTitle: title, notificationBody: body },
    },
    ios: {
      // The native default is true, contrary to the documentation.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    },
  });
  return Location.startLocationUpdatesAsync(LOCATION_TASK_NAMES[mode], {
    accuracy,
    ...platformOptions,
  });
}

export async function stopBackgroundUpdates(mode) {
  const taskName = LOCATION_TASK_NAMES[mode];
  // Stopping a task that is not registered throws.
  if (await Location.hasStartedLocationUpdatesAsync(taskName)) {
    await Location.stopLocationUpdatesAsync(taskName);
  }
}
