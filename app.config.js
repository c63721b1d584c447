import { withInfoPlist } from "expo/config-plugins.js";

/** expo-task-manager's plugin always adds the "fetch" background mode, which the app does not use. */
function removeBackgroundFetchMode(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults: infoPlist } = plistConfig;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return plistConfig;
  });
}

/** Returns the `ios` and `android` settings that make `<linkBaseUrl>/i/<code>` open the app. */
function getAppLinkSettings(linkBaseUrl) {
  if (!linkBaseUrl) return {};
  if (!URL.canParse(linkBaseUrl)) {
    throw new Error(`EXPO_PUBLIC_LINK_BASE_URL must be an https URL, but is "${linkBaseUrl}"`);
  }
  const { hostname } = new URL(linkBaseUrl);
  const intentFilter = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [{ scheme: "https", host: hostname, pathPrefix: "/i/" }],
  };
  return {
    ios: { associatedDomains: [`applinks:${hostname}`] },
    android: { intentFilters: [intentFilter] },
  };
}

/** Extends app.json with the operator's values, which .env.example lists. */
export default function createAppConfig({ config }) {
  const appLinks = getAppLinkSettings(process.env.EXPO_PUBLIC_LINK_BASE_URL);
  return removeBackgroundFetchMode({
    ...config,
    ios: { ...config.ios, ...appLinks.ios },
    android: {
      ...config.android,
      ...appLinks.android,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    },
    plugins: [
      ...config.plugins,
      ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    ],
  });
}
