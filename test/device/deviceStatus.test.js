import { BatteryState, getPowerStateAsync } from "expo-battery";
import { getCalendars, getLocales } from "expo-localization";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState, I18nManager } from "react-native";
import { subscribeToForeground } from "../../src/device/appState.js";
import { getBatteryStatus } from "../../src/device/battery.js";
import { getLocale, setRightToLeft } from "../../src/device/locale.js";
import { getIsOnline, subscribeToConnectivity } from "../../src/device/network.js";

jest.mock("expo-battery");
jest.mock("expo-localization");
jest.mock("expo-network");

test.each([
  [-1, "UNKNOWN", {}],
  [0, "UNPLUGGED", { batteryPct: 0, charging: false }],
  [0.5600000024, "CHARGING", { batteryPct: 56, charging: true }],
  [1, "FULL", { batteryPct: 100, charging: true }],
])("battery level %p, %s, is reported as %j", async (batteryLevel, stateName, expectedStatus) => {
  getPowerStateAsync.mockResolvedValue({ batteryLevel, batteryState: BatteryState[stateName] });

  expect(await getBatteryStatus()).toStrictEqual(expectedStatus);
});

test.each([
  ["WIFI", true],
  ["UNKNOWN", true],
  ["NONE", false],
])("network type %s gives isOnline=%p", async (type, expectedIsOnline) => {
  getNetworkStateAsync.mockResolvedValue({ type });

  expect(await getIsOnline()).toBe(expectedIsOnline);
});

test("connectivity is reported only when it changes", () => {
  const onChange = jest.fn();
  subscribeToConnectivity(onChange);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  for (const type of ["WIFI", "WIFI", "CELLULAR", "NONE"]) emitState({ type });

  expect(onChange.mock.calls).toEqual([[true], [false]]);
});

test("the inactive app state counts as the foreground", () => {
  AppState.currentState = "active";
  const onChange = jest.fn();
  subscribeToForeground(onChange);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  for (const state of ["inactive", "active", "background", "active"]) emitState(state);

  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test.each([
  ["us", true],
  ["uk", true],
  ["metric", false],
])("measurement system %s gives usesMiles=%p", (measurementSystem, usesMiles) => {
  getLocales.mockReturnValue([{ languageTag: "de-DE", regionCode: "DE", measurementSystem }]);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  expect(getLocale()).toEqual({
    languageTags: ["de-DE"],
    regionCode: "DE",
    usesMiles,
    uses24HourClock: true,
  });
});

test.each([true, false])("setRightToLeft(%p) overrides the device language", (isEnabled) => {
  const allowRtl = jest.spyOn(I18nManager, "allowRTL");
  const forceRtl = jest.spyOn(I18nManager, "forceRTL");

  setRightToLeft(isEnabled);

  expect(allowRtl).toHaveBeenLastCalledWith(isEnabled);
  expect(forceRtl).toHaveBeenLastCalledWith(isEnabled);
});
