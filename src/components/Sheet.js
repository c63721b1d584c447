import BottomSheet, { useBottomSheet } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useTheme } from "../hooks/useTheme.js";
import { floatingShadow, radius, spacing } from "../theme/layout.js";

// The library's own handle and background announce untranslated labels, and its container would
// hide the sheet's controls from VoiceOver behind one element.
function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.staleFill }]} />;
}

// A sheet scrolls only when fully expanded, and a screen reader cannot drag it there.
function ResizeHandle() {
  const { t } = useTranslation();
  const { animatedIndex, collapse, expand } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label={t("common.resizeSheet")}
      hitSlop={spacing.md}
      onPress={() => (animatedIndex.get() > 0.5 ? collapse() : expand())}
    >
      <SheetHandle />
    </Pressable>
  );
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
      handleComponent={props.snapPoints ? ResizeHandle : SheetHandle}
      backgroundComponent={SheetBackground}
      backgroundStyle={{ backgroundColor: colors[background], borderColor: colors.divider }}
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
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: "none",
  },
});
