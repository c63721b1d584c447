import { StyleSheet, View } from "react-native";
import { useTheme } from "../hooks/useTheme.js";
import { floatingShadow, radius, spacing } from "../theme/layout.js";
import { hasBatteryLevel } from "../utils/battery.js";
import AppText from "./AppText.js";
import BatteryIcon from "./BatteryIcon.js";

/** Android rasterizes a marker at a fixed size, so a pin neither overflows nor scales its text. */
export const PIN_SIZE = { width: 164, height: 100 };

/** A map pin whose tip is at the bottom center. `children` is its avatar or avatar stack. */
export default function Pin({ name, detail, fix, isSos = false, children }) {
  const { colors } = useTheme();
  const outline = { backgroundColor: isSos ? colors.sosFill : colors.onFill };
  return (
    <View style={styles.pin}>
      <View style={[styles.label, { backgroundColor: isSos ? colors.sosFill : colors.card }]}>
        <AppText
          variant="captionStrong"
          color={isSos ? "onFill" : "text"}
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
        {detail && (
          <AppText
            variant="caption"
            color={isSos ? "onFill" : "secondaryText"}
            allowFontScaling={false}
            style={styles.detail}
          >
            {detail}
          </AppText>
        )}
        {!isSos && hasBatteryLevel(fix) && (
          <View>
            <BatteryIcon fix={fix} size={14} />
          </View>
        )}
      </View>
      <View style={[styles.tip, outline]} />
      <View style={[styles.head, outline]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { ...PIN_SIZE, alignItems: "center", justifyContent: "flex-end", paddingBottom: 9 },
  label: {
    ...floatingShadow,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: PIN_SIZE.width - spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1, writingDirection: "auto" },
  detail: { flexShrink: 0 },
  head: { ...floatingShadow, padding: 3, borderRadius: radius.pill },
  tip: {
    ...floatingShadow,
    position: "absolute",
    bottom: 3,
    width: 14,
    height: 14,
    transform: [{ rotate: "45deg" }],
  },
});
