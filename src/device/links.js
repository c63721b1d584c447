import { addEventListener } from "expo-linking";

export {
  getInitialURL as getInitialUrl,
  openSettings as openSystemSettings,
  openURL as openUrl,
} from "expo-linking";

export function subscribeToUrls(onUrl) {
  const subscription = addEventListener("url", ({ url }) => onUrl(url));
  return () => subscription.remove();
}
