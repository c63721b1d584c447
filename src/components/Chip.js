import { Pressable, StyleSheet } from "react-native";
import { useTheme } from "../hooks/useTheme.js";
import { MIN_TOUCH_SIZE, pressedStyle, radius, spacing } from "../theme/layout.js";
import AppText from "./AppText.js";

const BORDER_WIDTH = 1.5;

/** `background` names the color of the unselected chip. */
export default function Chip({ label, icon: Icon, isSelected, onPress, background = "card" }) {
  const { colors } = useTheme();
  const foreground = isSelected ? "accent" : "text";
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        isSelected
          ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
          : { backgroundColor: colors[background], borderColor: colors[background] },
        pressed && pressedStyle,
      ]}
    >
      {Icon && <Icon size={16} color={colors[foreground]} />}
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.pill,
  },
});
