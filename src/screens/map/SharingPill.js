import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import ThemedSwitch from "../../components/ThemedSwitch.js";
import { useTrackerStore } from "../../hooks/useRuntime.js";
import { useSharing } from "../../hooks/useSharing.js";
import { useTheme } from "../../hooks/useTheme.js";
import {
  CONTROL_HEIGHT,
  floatingShadow,
  pressedStyle,
  radius,
  spacing,
} from "../../theme/layout.js";
import { OVERLAY_MAX_FONT_SCALE } from "../../theme/typography.js";

export default function SharingPill() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { status, isSharing, isDisabled, viewerIds, setIsSharing } = useSharing();
  const isVisibleBySos = useTrackerStore(
    ({ sos }) => sos.status === "active" || sos.status === "cancelling",
  );
  const isRemovalPending = useTrackerStore(
    (state) => state.pendingWithdrawals.viewerIds.length > 0,
  );

  function getDetail() {
    if (isVisibleBySos) return t("sharing.visibleBySos");
    if (!isSharing) return t(`sharing.detail.${status}`);
    if (isRemovalPending) return t("sharing.changePending");
    if (status === "otherDevice") return t("sharing.detail.otherDevice");
    return viewerIds.length > 0
      ? t("sharing.visibleTo", { count: viewerIds.length })
      : t("sharing.detail.paused");
  }

  return (
    <View style={[styles.pill, { backgroundColor: colors.card }]}>
      <Pressable
        role="button"
        accessibilityHint={t("visibility.title")}
        testID="sharing-status"
        onPress={() => navigation.navigate("Visibility")}
        style={({ pressed }) => [styles.status, pressed && pressedStyle]}
      >
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}>
          {t(`sharing.shortTitle.${status}`)}
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={2}
          maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
        >
          {getDetail()}
        </AppText>
      </Pressable>
      <View>
        <ThemedSwitch
          label={t("sharing.switchLabel")}
          value={isSharing}
          isDisabled={isDisabled}
          onValueChange={setIsSharing}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...floatingShadow,
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingEnd: 10,
    borderRadius: radius.sheet,
  },
  status: {
    flex: 1,
    justifyContent: "center",
    minHeight: CONTROL_HEIGHT,
    paddingStart: spacing.lg,
    paddingEnd: 2,
    paddingVertical: spacing.xs,
  },
});
