import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../hooks/useTheme.js";
import { radius, spacing } from "../theme/layout.js";
import Card from "./Card.js";

const TITLE_WIDTHS = ["45%", "32%", "52%"];

export default function SkeletonRows() {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.divider };
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      <Card>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={[styles.avatar, fill]} />
            <View style={styles.lines}>
              <View style={[styles.title, fill, { width }]} />
              <View style={[styles.subtitle, fill]} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.md,
  },
  avatar: { width: 44, height: 44, borderRadius: radius.pill },
  lines: { flex: 1, justifyContent: "center", gap: spacing.sm },
  title: { height: 14, borderRadius: radius.pill },
  subtitle: { width: "70%", height: 10, borderRadius: radius.pill },
});
