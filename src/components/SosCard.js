import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement.js";
import { useTheme } from "../hooks/useTheme.js";
import { radius, spacing } from "../theme/layout.js";
import AppText from "./AppText.js";
import { SirenIcon } from "./icons.js";

/** The red card of an SOS in progress. `children` are its buttons. */
export default function SosCard({ title, subtitle, children }) {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <View style={[styles.card, { backgroundColor: colors.sosFill }]}>
      <View accessible role="alert" style={styles.summary}>
        <SirenIcon size={28} color={colors.onFill} />
        <View style={styles.texts}>
          <AppText variant="rowTitle" color="onFill">
            {title}
          </AppText>
          <AppText variant="secondary" color="onFill">
            {subtitle}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
