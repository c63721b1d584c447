import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import IconButton from "../../components/IconButton.js";
import { BellIcon } from "../../components/icons.js";
import { useSessionStore } from "../../hooks/useSession.js";
import { useTheme } from "../../hooks/useTheme.js";
import { MAX_BADGE_COUNT } from "../../services/alertEventService.js";
import { floatingShadow, radius, spacing } from "../../theme/layout.js";
import { OVERLAY_MAX_FONT_SCALE } from "../../theme/typography.js";
import SharingPill from "./SharingPill.js";

export default function MapTopBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const unreadCount = useSessionStore((state) => state.unreadCount);
  const badgeText = unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);

  return (
    <View style={styles.bar}>
      <SharingPill />
      <IconButton
        icon={BellIcon}
        label={unreadCount > 0 ? t("alerts.unreadLabel", { badgeText }) : t("alerts.title")}
        color="text"
        isFloating
        onPress={() => navigation.navigate("Alerts")}
      >
        {unreadCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.accentFill }]}>
            <AppText variant="captionStrong" color="onFill" allowFontScaling={false}>
              {badgeText}
            </AppText>
          </View>
        )}
      </IconButton>
      <Button
        label={t("sos.title")}
        variant="destructive"
        maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
        onPress={() => navigation.navigate("Sos")}
        style={styles.sosButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
  },
  badge: {
    position: "absolute",
    top: -2,
    end: -2,
    minWidth: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  sosButton: { ...floatingShadow, paddingHorizontal: spacing.lg },
});
