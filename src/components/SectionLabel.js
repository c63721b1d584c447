import { StyleSheet } from "react-native";
import { spacing } from "../theme/layout.js";
import AppText from "./AppText.js";

export default function SectionLabel({ children, style }) {
  return (
    <AppText
      role="heading"
      variant="sectionLabel"
      color="secondaryText"
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
