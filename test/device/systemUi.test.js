import { File, Paths } from "expo-file-system";
import { selectionAsync } from "expo-haptics";
import { addEventListener, openSettings, openURL, sendIntent } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { Alert, Platform, Share } from "react-native";
import { confirmAction } from "../../src/device/dialogs.js";
import { playSelection } from "../../src/device/haptics.js";
import { openLocationSettings, subscribeToUrls } from "../../src/device/links.js";
import { openDirections, openSearch } from "../../src/device/mapsApp.js";
import { deleteSharedFiles, shareJsonFile, shareText } from "../../src/device/shareSheet.js";
import { composeMessage } from "../../src/device/sms.js";

jest.mock("expo-haptics");
jest.mock("expo-linking");
jest.mock("expo-sharing");
jest.mock("expo-sms");
jest.mock("../../src/utils/logError.js");

const BERLIN = { lat: 52.52, lng: 13.405 };

afterEach(() => jest.restoreAllMocks());

describe("maps app", () => {
  beforeEach(() => {
    openURL.mockReset().mockResolvedValue(true);
  });

  test("in German, the directions URL contains 52.52,13.405", async () => {
    jest.spyOn(Number.prototype, "toLocaleString").mockImplementation(function formatInGerman() {
      return new Intl.NumberFormat("de").format(this);
    });

    await openDirections(BERLIN);

    expect(openURL.mock.calls).toEqual([
      [
        Platform.select({
          ios: "maps://?daddr=52.52,13.405",
          android: "google.navigation:q=52.52,13.405",
        }),
      ],
    ]);
  });

  test("a longitude near zero is not written with an exponent", async () => {
    await openDirections({ lat: 51.48, lng: 1e-7 });

    expect(openURL.mock.lastCall[0]).toMatch(/=51\.48,0$/);
  });

  test("another maps app opens when the default one is missing", async () => {
    openURL.mockRejectedValueOnce(new Error("No handler"));

    expect(await openDirections(BERLIN)).toBe(true);
  });

  test("with no maps app, the result is false", async () => {
    openURL.mockRejectedValue(new Error("No handler"));

    expect(await openDirections(BERLIN)).toBe(false);
  });

  test("a search query stays text in the URL", async () => {
    await openSearch({ query: "Café & Bar", ...BERLIN });

    expect(openURL.mock.lastCall[0]).toContain("q=Caf%C3%A9%20%26%20Bar");
  });
});

describe("SMS", () => {
  test.each([
    ["sent", "sent"],
    ["cancelled", "dismissed"],
    ["unknown", "unknown"],
  ])("the composer's %s is reported as %s", async (result, expectedResult) => {
    isAvailableAsync.mockResolvedValue(true);
    sendSMSAsync.mockResolvedValue({ result });

    expect(await composeMessage("+14155550132", "Join me")).toBe(expectedResult);
  });

  test.each([false, true])(
    "is unavailable with no composer (isAvailable=%p)",
    async (isAvailable) => {
      isAvailableAsync.mockResolvedValue(isAvailable);
      sendSMSAsync.mockRejectedValue(new Error("No messaging app"));

      expect(await composeMessage("+14155550132", "Join me")).toBe("unavailable");
    },
  );
});

describe("share sheet", () => {
  test.each([
    ["sharedAction", "sent"],
    ["dismissedAction", "dismissed"],
  ])("%s is reported as %s, except on Android", async (action, iosResult) => {
    jest.spyOn(Share, "share").mockResolvedValue({ action });

    expect(await shareText("Join me")).toBe(
      Platform.select({ ios: iosResult, android: "unknown" }),
    );
  });

  test("a shared file holds the value as JSON", async () => {
    let sharedText;
    shareAsync.mockImplementation(async (uri) => {
      sharedText = await new File(uri).text();
    });

    await shareJsonFile("export.json", { displayName: "李明" });

    expect(JSON.parse(sharedText)).toEqual({ displayName: "李明" });
  });

  test("a shared file is deleted afterwards, except on Android", async () => {
    shareAsync.mockResolvedValue();

    await shareJsonFile("export.json", {});

    expect(new File(Paths.cache, "shared", "export.json").exists).toBe(Platform.OS === "android");
  });

  test("deleteSharedFiles removes a remaining file", async () => {
    shareAsync.mockResolvedValue();
    await shareJsonFile("export.json", {});

    await deleteSharedFiles();

    expect(new File(Paths.cache, "shared", "export.json").exists).toBe(false);
  });
});

test.each([
  ["confirmed", ({ buttons }) => buttons[1].onPress(), true],
  ["cancelled", ({ buttons }) => buttons[0].onPress(), false],
  ["dismissed", ({ options }) => options.onDismiss(), false],
])("a confirmation resolves when it is %s", async (description, answerDialog, expectedResult) => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((title, message, buttons, options) => answerDialog({ buttons, options }));

  const result = await confirmAction({
    title: "Remove?",
    confirmLabel: "Remove",
    cancelLabel: "Cancel",
  });

  expect(result).toBe(expectedResult);
});

test("a failing haptic does not reject", async () => {
  selectionAsync.mockRejectedValue(new Error("No vibrator"));

  await expect(playSelection()).resolves.toBeUndefined();
});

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
