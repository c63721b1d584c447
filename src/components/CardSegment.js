import { StyleSheet, View } from "react-native";
import { useTheme } from "../hooks/useTheme.js";
import { radius } from "../theme/layout.js";

/** Draws row `index` of `rowCount` as part of one card, for virtualized lists. */
export default function CardSegment({ index, rowCount, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.card, borderColor: colors.divider },
        index === 0 ? styles.first : styles.divided,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: "hidden" },
  divided: { borderTopWidth: 1 },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
