import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import darkMapImage from "../../../assets/welcome-map-dark.png";
import lightMapImage from "../../../assets/welcome-map-light.png";
import Avatar from "../../components/Avatar.js";
import Pin from "../../components/Pin.js";
import { useTheme } from "../../hooks/useTheme.js";
import { AVATAR_COLORS } from "../../theme/colors.js";

const FULL_BATTERY = { batteryPct: 100 };

export default function WelcomeIllustration() {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const childName = t("welcome.illustration.child");
  const parentName = t("welcome.illustration.parent");
  return (
    <View aria-hidden style={styles.illustration}>
      <Image source={isDark ? darkMapImage : lightMapImage} resizeMode="cover" style={styles.map} />
      <LinearGradient colors={[`${colors.page}00`, colors.page]} style={styles.fade} />
      <View style={styles.childPin}>
        <Pin name={childName} detail={t("welcome.illustration.atSchool")} fix={FULL_BATTERY}>
          <Avatar name={childName} fillColor={AVATAR_COLORS[0]} />
        </Pin>
      </View>
      <View style={styles.parentPin}>
        <Pin name={parentName} detail={t("time.now")} fix={FULL_BATTERY}>
          <Avatar name={parentName} fillColor={AVATAR_COLORS[3]} />
        </Pin>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, minHeight: 250, overflow: "hidden" },
  map: { position: "absolute", width: "100%", height: "100%" },
  fade: { position: "absolute", start: 0, end: 0, bottom: -1, height: 110 },
  childPin: { position: "absolute", top: "32%", start: "4%" },
  parentPin: { position: "absolute", top: "54%", end: "4%" },
});
