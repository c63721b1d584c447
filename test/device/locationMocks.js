/** Mocks expo-location and expo-task-manager. Import it before any module that uses them. */
import * as Location from "expo-location";
import { Platform } from "react-native";

jest.mock("expo-location");
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

function createResponse(status) {
  return { status, granted: status === "granted", canAskAgain: status !== "denied" };
}

export function mockLocationPermission({
  foreground = "granted",
  background = "granted",
  isPrecise = true,
  areServicesEnabled = true,
} = {}) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    ...createResponse(foreground),
    ...Platform.select({
      ios: { ios: { accuracy: isPrecise ? "full" : "reduced" } },
      android: { android: { accuracy: isPrecise ? "fine" : "coarse" } },
    }),
  });
  Location.getBackgroundPermissionsAsync.mockResolvedValue(createResponse(background));
  Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
}

export function createLocationObject({ timestamp = Date.now(), ...coords } = {}) {
  return { coords: { latitude: 40, longitude: -75, accuracy: 10, ...coords }, timestamp };
}
