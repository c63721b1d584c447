import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { useTheme } from "../hooks/useTheme.js";
import { CONTROL_HEIGHT, floatingShadow, radius, spacing } from "../theme/layout.js";
import AppText from "./AppText.js";
import { CheckIcon, CircleAlertIcon } from "./icons.js";

function ToastCard({ icon: Icon, message }) {
  const { colors } = useTheme();
  if (!message) return null;
  return (
    <View style={[styles.card, { backgroundColor: colors.text }]}>
      <Icon size={18} color={colors.page} />
      <AppText variant="label" color="page" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const toastConfig = {
  success: ({ text1 }) => <ToastCard icon={CheckIcon} message={text1} />,
  error: ({ text1 }) => <ToastCard icon={CircleAlertIcon} message={text1} />,
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  // Below the header, so that a toast never covers the Map's SOS button or sharing switch.
  return <Toast config={toastConfig} topOffset={insets.top + CONTROL_HEIGHT + spacing.lg} />;
}

const styles = StyleSheet.create({
  card: {
    ...floatingShadow,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "90%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  message: { flexShrink: 1 },
});
