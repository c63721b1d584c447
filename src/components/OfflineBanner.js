import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../hooks/useRuntime.js";
import { useTheme } from "../hooks/useTheme.js";
import { radius, spacing } from "../theme/layout.js";
import AppText from "./AppText.js";
import { WifiOffIcon } from "./icons.js";

export default function OfflineBanner({ style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (useIsOnline()) return null;
  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.text }, style]}
    >
      <WifiOffIcon size={14} color={colors.page} />
      <AppText variant="secondaryStrong" color="page">
        {t("common.offline")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
});
