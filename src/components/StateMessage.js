import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/layout.js";
import Heading from "./Heading.js";
import IconCircle from "./IconCircle.js";

/** An empty, error or permission state that fills its container. `children` is its action. */
export default function StateMessage({ icon, tone, title, message, isCompact = false, children }) {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconCircle icon={icon} tone={tone} size={isCompact ? 56 : 88} />
      <Heading
        title={title}
        message={message}
        variant={isCompact ? "rowTitle" : "title"}
        isCentered
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compact: { flexGrow: 0, gap: spacing.md, paddingVertical: spacing.lg },
});
