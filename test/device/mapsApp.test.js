import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { openDirections, openSearch } from "../../src/device/mapsApp.js";

jest.mock("expo-linking");

const BERLIN = { lat: 52.52, lng: 13.405 };

afterEach(() => jest.restoreAllMocks());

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

  await openDirections(BERLIN);

  expect(openURL.mock.lastCall[0]).toMatch(
    Platform.select({ ios: /^comgooglemaps:/, android: /^geo:/ }),
  );
});

test("with no maps app, the result is false", async () => {
  openURL.mockRejectedValue(new Error("No handler"));

  expect(await openDirections(BERLIN)).toBe(false);
});

test("a search query stays text in the URL", async () => {
  await openSearch({ query: "Café & Bar", ...BERLIN });

  expect(openURL.mock.lastCall[0]).toContain("q=Caf%C3%A9%20%26%20Bar");
});
