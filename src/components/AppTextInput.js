import { StyleSheet, TextInput } from "react-native";
import { useRuntime } from "../hooks/useRuntime.js";
import { useTheme } from "../hooks/useTheme.js";
import { MIN_TOUCH_SIZE } from "../theme/layout.js";

/** A borderless input that fills a row. Its container draws the frame. */
export default function AppTextInput({ label, ...props }) {
  const { colors } = useTheme();
  // Unlike Text, TextInput does not mirror its alignment in a right-to-left layout.
  const textAlign = useRuntime().device.locale.isRightToLeft() ? "right" : "left";
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      {...props}
      style={[styles.input, { color: colors.text, textAlign }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: "stretch", minWidth: 0, minHeight: MIN_TOUCH_SIZE, fontSize: 16 },
});
