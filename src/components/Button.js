import { ActivityIndicator, Pressable, StyleSheet } from "react-native";
import { useTheme } from "../hooks/useTheme.js";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, pressedStyle, radius, spacing } from "../theme/layout.js";
import AppText from "./AppText.js";

const COLOR_NAMES_BY_VARIANT = {
  filled: { background: "accentFill", foreground: "onFill" },
  tinted: { background: "accentTint", foreground: "accent" },
  plain: { foreground: "accent" },
  card: { background: "card", foreground: "text" },
  destructive: { background: "sosFill", foreground: "onFill" },
  onSos: { background: "onFill", foreground: "sosFill" },
  onSosShaded: { background: "sosShadeFill", foreground: "onFill" },
};

// A disabled label stays legible, because it often says what to do, as "Connect to sign in" does.
const DISABLED_COLOR_NAMES = {
  filled: { background: "divider", foreground: "secondaryText" },
  plain: { foreground: "secondaryText" },
  onSosShaded: { foreground: "onFill" },
};

export default function Button({
  label,
  accessibilityLabel = label,
  onPress,
  icon: Icon,
  variant = "filled",
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  maxFontSizeMultiplier,
  style,
}) {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled
    ? (DISABLED_COLOR_NAMES[variant] ?? DISABLED_COLOR_NAMES.filled)
    : COLOR_NAMES_BY_VARIANT[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        pressed && pressedStyle,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && Icon && <Icon size={isCompact ? 16 : 19} color={colors[foreground]} />}
      <AppText
        variant={isCompact ? "label" : "rowTitle"}
        color={foreground}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, gap: 6 },
  label: { flexShrink: 1 },
});
