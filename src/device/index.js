import AsyncStorage from "@react-native-async-storage/async-storage";
import { Switch } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import * as appState from "./appState.js";
import * as backButton from "./backButton.js";
import * as battery from "./battery.js";
import * as camera from "./camera.js";
import * as clipboard from "./clipboard.js";
import * as dialogs from "./dialogs.js";
import * as geocoder from "./geocoder.js";
import * as haptics from "./haptics.js";
import * as links from "./links.js";
import * as locale from "./locale.js";
import * as location from "./location.js";
import MapCircle from "./MapCircle.js";
import MapMarker from "./MapMarker.js";
import * as mapsApp from "./mapsApp.js";
import MapView from "./MapView.js";
import * as network from "./network.js";
import * as pushGateway from "./pushGateway.js";
import QrScanner from "./QrScanner.js";
import * as random from "./random.js";
import * as shareSheet from "./shareSheet.js";
import * as sms from "./sms.js";
import { hideSplashScreen, keepSplashScreenVisible } from "./splashScreen.js";

/** Returns the app's `device`. Call it at the entry module's top level, before the splash hides. */
export function createDeviceAdapters() {
  keepSplashScreenVisible();
  return {
    appState,
    backButton,
    battery,
    camera,
    clipboard,
    dialogs,
    geocoder,
    haptics,
    links,
    locale,
    location,
    mapsApp,
    network,
    pushGateway,
    random,
    shareSheet,
    sms,
    splashScreen: { hideSplashScreen },
    storage: AsyncStorage,
    MapCircle,
    MapMarker,
    MapView,
    QrScanner,
    SafeAreaProvider,
    Switch,
  };
}
