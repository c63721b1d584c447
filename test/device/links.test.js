import { addEventListener, openSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";
import { openLocationSettings, subscribeToUrls } from "../../src/device/links.js";

jest.mock("expo-linking");

test("an opened link is delivered as its URL", () => {
  const onUrl = jest.fn();
  subscribeToUrls(onUrl);

  addEventListener.mock.lastCall[1]({ url: "porchlight://i/K7QM4XPD" });

  expect(onUrl).toHaveBeenCalledWith("porchlight://i/K7QM4XPD");
});

test("openLocationSettings opens the location switch on Android, and the app's page on iOS", async () => {
  await openLocationSettings();

  expect({ intents: sendIntent.mock.calls, appPages: openSettings.mock.calls }).toEqual(
    Platform.select({
      ios: { intents: [], appPages: [[]] },
      android: { intents: [["android.settings.LOCATION_SOURCE_SETTINGS"]], appPages: [] },
    }),
  );
});
