import BatteryFull from "lucide-react-native/icons/battery-full";
import Plane from "lucide-react-native/icons/plane";
import Signal from "lucide-react-native/icons/signal";
import Wifi from "lucide-react-native/icons/wifi";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { phoneStore } from "../phoneStore.js";
import { locale } from "../standIns/locale.js";
import SystemDialog from "./SystemDialog.js";

const ICON_PROPS = { size: 18, color: "currentColor" };

/** Draws what the OS would around the app in `children`: status bar, home bar and dialogs. */
export default function PhoneScreen({ children }) {
  const isOnline = useStore(phoneStore, (state) => state.isOnline);
  const isForeground = useStore(phoneStore, (state) => state.isForeground);
  return (
    <View dir={locale.isRightToLeft() ? "rtl" : "ltr"} style={styles.screen}>
      <View style={styles.screen}>{children}</View>
      {!isForeground && <div className="background-cover">The app is in the background</div>}
      <div className="status-bar" aria-hidden>
        {isOnline && <Signal {...ICON_PROPS} />}
        {isOnline ? <Wifi {...ICON_PROPS} /> : <Plane {...ICON_PROPS} />}
        <BatteryFull {...ICON_PROPS} size={22} />
      </div>
      <div className="home-bar" />
      <SystemDialog />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "clip" },
});
