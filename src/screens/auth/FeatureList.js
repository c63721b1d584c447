import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import IconCircle from "../../components/IconCircle.js";
import { spacing } from "../../theme/layout.js";

/** Lists `<keyPrefix>.<key>.title` and `.message` for each key of `iconsByKey`. */
export default function FeatureList({ keyPrefix, iconsByKey }) {
  const { t } = useTranslation();
  return Object.entries(iconsByKey).map(([key, icon]) => (
    <View key={key} accessible style={styles.feature}>
      <IconCircle icon={icon} />
      <View style={styles.texts}>
        <AppText variant="rowTitle">{t(`${keyPrefix}.${key}.title`)}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {t(`${keyPrefix}.${key}.message`)}
        </AppText>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  feature: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1 },
});
