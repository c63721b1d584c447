import { Pressable, StyleSheet } from "react-native";
import { useTheme } from "../hooks/useTheme.js";
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  floatingShadow,
  pressedStyle,
  radius,
} from "../theme/layout.js";

/** `isFloating` draws the round card of a control that lies over the map. */
export default function IconButton({
  icon: Icon,
  label,
  onPress,
  color = "secondaryText",
  isFloating = false,
  style,
  children,
}) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isFloating && [styles.floating, { backgroundColor: colors.card }],
        pressed && pressedStyle,
        style,
      ]}
    >
      <Icon size={22} color={colors[color]} />
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  floating: { ...floatingShadow, width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
