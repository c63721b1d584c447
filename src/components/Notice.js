import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../hooks/useTheme.js";
import { radius, spacing } from "../theme/layout.js";
import AppText from "./AppText.js";
import IconButton from "./IconButton.js";
import { TriangleAlertIcon, XIcon } from "./icons.js";

/** A tinted message. `children` are its compact buttons. */
export default function Notice({
  tone = "warning",
  icon: Icon = TriangleAlertIcon,
  title,
  message,
  onDismiss,
  style,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      <View>
        <Icon size={20} color={colors[tone]} />
      </View>
      <View style={styles.content}>
        <AppText variant="label">{title}</AppText>
        {message && (
          <AppText variant="secondary" color="secondaryText">
            {message}
          </AppText>
        )}
        {children && <View style={styles.buttons}>{children}</View>}
      </View>
      {onDismiss && (
        <IconButton
          icon={XIcon}
          label={t("common.dismiss")}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  content: { flex: 1, gap: 2 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.sm },
  dismissButton: { margin: -spacing.md },
});
