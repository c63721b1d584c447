import { useHeaderHeight } from "@react-navigation/elements";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFocusedInputScroll } from "../hooks/useFocusedInputScroll.js";
import { spacing } from "../theme/layout.js";
import OfflineBanner from "./OfflineBanner.js";

/** The scrolling body of a stack screen. `footer` stays visible below it and above the keyboard. */
export default function Page({ footer, isScrollEnabled = true, children }) {
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const inputScrollProps = useFocusedInputScroll();
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.page, headerHeight === 0 && { paddingTop: insets.top }]}
    >
      <ScrollView
        {...inputScrollProps}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={isScrollEnabled}
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
      >
        <OfflineBanner />
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
