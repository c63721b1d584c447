import { StyleSheet, Text } from "react-native";
import { useRuntime } from "../hooks/useRuntime.js";
import { useTheme } from "../hooks/useTheme.js";
import { typography } from "../theme/typography.js";

/** `variant` is a key of `typography`, and `color` a key of the theme's colors. */
export default function AppText({ variant = "body", color = "text", isCentered, style, ...props }) {
  const { colors } = useTheme();
  // iOS otherwise aligns text by the device's language, which may differ from the app's.
  const writingDirection = useRuntime().device.locale.isRightToLeft() ? "rtl" : "ltr";
  return (
    <Text
      {...props}
      style={[
        typography[variant],
        { color: colors[color], writingDirection },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
});
