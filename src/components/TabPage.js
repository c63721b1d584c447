import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MIN_TOUCH_SIZE, spacing } from "../theme/layout.js";
import AppText from "./AppText.js";
import OfflineBanner from "./OfflineBanner.js";

/** The scrolling body of a tab, under a large `title` with an optional `action` beside it. */
export default function TabPage({ title, action, children }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView style={{ marginTop: insets.top }} contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <AppText role="heading" variant="largeTitle">
          {title}
        </AppText>
        {action}
      </View>
      <OfflineBanner />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingStart: spacing.xs,
  },
});
