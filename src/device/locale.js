import { reloadAppAsync } from "expo";
import { getCalendars, getLocales } from "expo-localization";
import { I18nManager } from "react-native";

export function getLocale() {
  const locales = getLocales();
  const [{ regionCode, measurementSystem }] = locales;
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    regionCode,
    usesMiles: measurementSystem === "us" || measurementSystem === "uk",
    uses24HourClock: getCalendars()[0].uses24hourClock,
  };
}

export function isRightToLeft() {
  return I18nManager.isRTL;
}

/** Takes effect after a restart. Without `allowRTL(false)`, an Arabic device stays mirrored. */
export function setRightToLeft(isEnabled) {
  I18nManager.allowRTL(isEnabled);
  I18nManager.forceRTL(isEnabled);
}

export function restartApp() {
  return reloadAppAsync();
}
