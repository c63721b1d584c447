import { addEventListener, openSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";

export {
  getInitialURL as getInitialUrl,
  openSettings as openSystemSettings,
  openURL as openUrl,
} from "expo-linking";

export function subscribeToUrls(onUrl) {
  const subscription = addEventListener("url", ({ url }) => onUrl(url));
  return () => subscription.remove();
}

/** Opens the location services switch. iOS offers no link to it, so the app's own page opens. */
export function openLocationSettings() {
  return Platform.OS === "android"
    ? sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
    : openSettings();
}
