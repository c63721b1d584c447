import { installFakeServer, UID } from "../support/fakeServer.js";
import { createLocationObject, mockLocationPermission } from "./locationMocks.js";
import { resetNativeStorage } from "./nativeStorageMocks.js";
import { BatteryState, getPowerStateAsync } from "expo-battery";
import * as Location from "expo-location";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import * as SecureStore from "expo-secure-store";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import { MINUTE_MS } from "../../functions/domain/time.js";
import { createDeviceAdapters } from "../../src/device/index.js";
import { defineLocationTasks } from "../../src/device/locationTasks.js";
import { createSecureStorage } from "../../src/device/secureStorage.js";
import { waitForRestoredUid } from "../../src/services/authStateService.js";
import { createTracker } from "../../src/tracking/createTracker.js";
import { createFakeDevice } from "../support/fakeDevice.js";

jest.mock("expo-battery");
jest.mock("expo-network");
jest.mock("expo-crypto", () => ({ randomUUID: () => "device-id" }));
jest.mock("expo-notifications", () => ({}));
jest.mock("react-native-maps", () => ({}));

const secureStorage = createSecureStorage();
let server;

/** Does what the entry module does in a new process, a minute after the previous one. */
function launchProcess(appState) {
  jest.useFakeTimers({ now: Date.now() + MINUTE_MS });
  AppState.currentState = appState;
  const getNotificationText = () => ({ title: "Sharing", body: "" });
  const tracker = createTracker({
    firebase: {},
    device: createDeviceAdapters(),
    getNotificationText,
  });
  defineLocationTasks(tracker.handleBackgroundPositions);
  return tracker;
}

function runTask(taskName, body) {
  launchProcess("background");
  const [, executeTask] = defineTask.mock.calls.findLast(([name]) => name === taskName);
  return executeTask(body);
}

function deliverLocation(latitude, taskName = "location-sharing") {
  const locations = [createLocationObject({ latitude, timestamp: Date.now() + MINUTE_MS })];
  return runTask(taskName, { data: { locations }, error: null });
}

beforeEach(async () => {
  server = installFakeServer();
  await resetNativeStorage();
  mockLocationPermission();
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("No position"));
  getPowerStateAsync.mockResolvedValue({ batteryLevel: 0.5, batteryState: BatteryState.CHARGING });
  getNetworkStateAsync.mockResolvedValue({ type: "CELLULAR" });
  addNetworkStateListener.mockReturnValue({ remove: jest.fn() });

  // As in Auth, the sign-in is restored from secure storage.
  await secureStorage.setItem("uid", UID);
  server.signedInUid = null;
  waitForRestoredUid.mockImplementation(() => secureStorage.getItem("uid").catch(() => null));

  const tracker = launchProcess("active");
  await tracker.start(UID);
  await tracker.activateSharing({ viewerIds: ["mom"] });
  await jest.advanceTimersByTimeAsync(0);
  Location.startLocationUpdatesAsync.mockClear();
});

test.each(["location-sharing", "location-sos"])(
  "%s uploads with no React tree",
  async (taskName) => {
    await deliverLocation(41, taskName);

    expect(server.fixes).toMatchObject([
      { deviceId: "device-id", lat: 41, lng: -75, batteryPct: 50, charging: true },
    ]);
  },
);

test("the task does not start location updates from the background", async () => {
  await deliverLocation(41);

  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test("when secure storage throws, the fix is queued and the user stays signed in", async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("User interaction is not allowed"));
  await deliverLocation(41);
  expect(server.fixes).toEqual([]);

  await runTask("location-sharing", { data: { locations: [] }, error: null });

  expect(server.fixes).toMatchObject([{ lat: 41 }]);
});

test("a task error after the permission is revoked sets the Share off", async () => {
  mockLocationPermission({ foreground: "denied", background: "denied" });

  await runTask("location-sharing", { data: null, error: { code: 1, message: "Denied" } });

  expect(server.share.state).toBe("off");
});

test("the real adapters have every method of the fake device", () => {
  const device = createDeviceAdapters();

  const missingMethods = Object.entries(createFakeDevice())
    .filter(([adapterName]) => adapterName !== "controls")
    .flatMap(([adapterName, adapter]) =>
      Object.keys(adapter).filter((name) => typeof device[adapterName][name] !== "function"),
    );

  expect(missingMethods).toEqual([]);
});
