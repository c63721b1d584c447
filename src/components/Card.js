import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../hooks/useTheme.js";
import { radius, spacing } from "../theme/layout.js";
import AppText from "./AppText.js";
import SectionLabel from "./SectionLabel.js";

/** A grouped card with a divider between its children, an optional label above and note below. */
export default function Card({ label, note, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {label && <SectionLabel>{label}</SectionLabel>}
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        {Children.toArray(children).map((child, index) => (
          <View
            key={child.key}
            style={index > 0 && [styles.divided, { borderColor: colors.divider }]}
          >
            {child}
          </View>
        ))}
      </View>
      {note && (
        <AppText variant="secondary" color="secondaryText" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { borderRadius: radius.card, overflow: "hidden" },
  divided: { borderTopWidth: 1 },
  note: { paddingHorizontal: spacing.lg },
});
