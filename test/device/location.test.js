import { createLocationObject, mockLocationPermission } from "./locationMocks.js";
import * as Location from "expo-location";
import { Platform } from "react-native";
import * as location from "../../src/device/location.js";

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ foreground: "undetermined", background: "undetermined" }, { status: "undetermined" }],
  [
    { foreground: "denied", background: "denied" },
    { status: "denied", canAskAgain: false },
  ],
  [{ background: "undetermined" }, { status: "whileInUse", canAskAgain: true }],
  [{ background: "denied" }, { status: "whileInUse", canAskAgain: false }],
  [{}, { status: "always", isPrecise: true, areServicesEnabled: true }],
  [{ isPrecise: false }, { isPrecise: false }],
  [{ areServicesEnabled: false }, { areServicesEnabled: false }],
])("the OS permission %j is reported as %j", async (osPermission, expectedPermission) => {
  mockLocationPermission(osPermission);

  expect(await location.getPermission()).toMatchObject(expectedPermission);
});

describe("positions", () => {
  test("a fractional timestamp becomes whole milliseconds", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(createLocationObject({ timestamp: 1000.4 }));

    expect(await location.getCurrentPosition()).toEqual({
      lat: 40,
      lng: -75,
      accuracyM: 10,
      recordedAtMs: 1000,
    });
  });

  test.each([null, 0, -1])("accuracy %p is unknown", async (accuracy) => {
    Location.getCurrentPositionAsync.mockResolvedValue(createLocationObject({ accuracy }));

    expect((await location.getCurrentPosition()).accuracyM).toBeNull();
  });

  test("the last known position may be absent", async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);

    expect(await location.getLastKnownPosition()).toBeNull();
  });

  test("unsubscribing from the watch removes the OS subscription", async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const unsubscribe = await location.watchPosition(jest.fn(), jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalled();
  });
});

describe("background updates", () => {
  test.each([
    ["sharing", "Balanced", 60_000],
    ["sos", "High", 15_000],
  ])(
    "%s starts visibly, at %s accuracy, with no distance filter",
    async (mode, accuracyName, timeInterval) => {
      await location.startBackgroundUpdates(mode, { title: "Title", body: "Body" });

      const expectedOptions = Platform.select({
        ios: { pausesUpdatesAutomatically: false, showsBackgroundLocationIndicator: true },
        android: {
          timeInterval,
          distanceInterval: 0,
          foregroundService: { notificationTitle: "Title", notificationBody: "Body" },
        },
      });
      expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(`location-${mode}`, {
        accuracy: Location.Accuracy[accuracyName],
        ...expectedOptions,
      });
    },
  );

  test.each([
    [true, [["location-sos"]]],
    [false, []],
  ])("stopping calls the OS only for a registered task (%p)", async (hasStarted, expectedCalls) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

    await location.stopBackgroundUpdates("sos");

    expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual(expectedCalls);
  });
});
