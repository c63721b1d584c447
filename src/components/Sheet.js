import BottomSheet from "@gorhom/bottom-sheet";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../hooks/useTheme.js";
import { floatingShadow, radius, spacing } from "../theme/layout.js";

// The library's own handle and background announce untranslated labels, and its container would
// hide the sheet's controls from VoiceOver behind one element.
function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.staleFill }]} />;
}

function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

/** A themed bottom sheet. `background` names its color. */
export default function Sheet({ background = "page", ...props }) {
  const { colors } = useTheme();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      backgroundStyle={{ backgroundColor: colors[background] }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    opacity: 0.5,
  },
  background: {
    ...floatingShadow,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: "none",
  },
});
