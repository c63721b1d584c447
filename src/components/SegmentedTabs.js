import { Pressable, StyleSheet, View } from "react-native";
import { useTheme } from "../hooks/useTheme.js";
import { MIN_TOUCH_SIZE, pressedStyle, radius, spacing } from "../theme/layout.js";
import { OVERLAY_MAX_FONT_SCALE } from "../theme/typography.js";
import AppText from "./AppText.js";

/** `tabs` is an array of `{ id, label }`. */
export default function SegmentedTabs({ tabs, selectedId, onSelect }) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.divider }]}>
      {tabs.map(({ id, label }) => (
        <Pressable
          key={id}
          role="tab"
          aria-selected={id === selectedId}
          onPress={() => onSelect(id)}
          style={({ pressed }) => [
            styles.tab,
            { borderColor: colors.divider },
            id === selectedId && { backgroundColor: colors.card },
            pressed && pressedStyle,
          ]}
        >
          <AppText
            variant="label"
            color={id === selectedId ? "text" : "secondaryText"}
            maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
            numberOfLines={1}
          >
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radius.input },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.input,
  },
});
