import PhoneSafeAreaProvider from "../components/PhoneSafeAreaProvider.js";
import QrScanner from "../components/QrScanner.js";
import Switch from "../components/Switch.js";
import { loadStreetFeatures } from "../map/loadStreetFeatures.js";
import MapCircle from "../map/MapCircle.js";
import MapMarker from "../map/MapMarker.js";
import MapView from "../map/MapView.js";
import { phoneStore, subscribeToPhoneField } from "../phoneStore.js";
import { dialogs } from "./dialogs.js";
import { createGeocoder } from "./geocoder.js";
import { locale } from "./locale.js";
import { location } from "./location.js";
import { network } from "./network.js";
import { clipboard, links, mapsApp, shareSheet, sms } from "./otherApps.js";
import { createPermissionMethods } from "./permissions.js";
import { pushGateway } from "./pushGateway.js";
import { storage } from "./storage.js";

async function doNothing() {}

/** The browser's counterpart of `createDeviceAdapters()`. */
export const browserDevice = {
  appState: {
    isForeground: () => phoneStore.getState().isForeground,
    subscribeToForeground: (listener) => subscribeToPhoneField("isForeground", listener),
  },
  // The preview imitates an iPhone, which has no back button.
  backButton: { subscribeToPresses: () => () => {} },
  battery: {
    async getBatteryStatus() {
      const { batteryPct, isCharging } = phoneStore.getState();
      return batteryPct === null ? {} : { batteryPct, charging: isCharging };
    },
  },
  camera: createPermissionMethods({
    field: "cameraPermission",
    title: "Allow Porchlight to use the camera?",
  }),
  clipboard,
  dialogs,
  geocoder: createGeocoder(loadStreetFeatures),
  haptics: { playSelection: doNothing, playImpact: doNothing, playSuccess: doNothing },
  links,
  locale,
  location,
  mapsApp,
  network,
  pushGateway,
  random: { createId: () => crypto.randomUUID() },
  shareSheet,
  sms,
  splashScreen: { hideSplashScreen: doNothing },
  storage,
  MapCircle,
  MapMarker,
  MapView,
  QrScanner,
  SafeAreaProvider: PhoneSafeAreaProvider,
  Switch,
};
