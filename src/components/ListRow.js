import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";
import { useRuntime } from "../hooks/useRuntime.js";
import { useTheme } from "../hooks/useTheme.js";
import { CONTROL_HEIGHT, spacing } from "../theme/layout.js";
import AppText from "./AppText.js";
import IconCircle from "./IconCircle.js";
import { ChevronLeftIcon, ChevronRightIcon } from "./icons.js";

/**
 * One row of a card. It starts with `leading`, or with `icon` in a circle of `tone`. `trailing` is
 * part of the pressable area; `control` lies outside it, so that it can be operated on its own.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  control,
  onPress,
  hasChevron = false,
  isBusy = false,
  ...accessibilityProps
}) {
  const { colors } = useTheme();
  const Chevron = useRuntime().device.locale.isRightToLeft() ? ChevronLeftIcon : ChevronRightIcon;
  const contentStyle = [styles.content, control && styles.contentBeforeControl];

  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {isBusy && <ActivityIndicator color={colors.secondaryText} />}
      {hasChevron && <Chevron size={20} color={colors.secondaryText} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          aria-busy={isBusy}
          {...accessibilityProps}
          disabled={isBusy}
          onPress={() => onPress()}
          style={({ pressed }) => [contentStyle, pressed && { backgroundColor: colors.divider }]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBeforeControl: { paddingEnd: spacing.sm },
  texts: { flex: 1, gap: 1 },
  control: { maxWidth: "45%", marginEnd: spacing.md },
});
