import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../components/Button.js";
import SosCard from "../../components/SosCard.js";
import { useOwnSosSummary } from "../../hooks/useOwnSosSummary.js";

export default function OwnSosCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useOwnSosSummary();
  if (!summary) return null;
  return (
    <SosCard title={summary.title} subtitle={summary.message}>
      <Button
        label={t("sos.view")}
        variant="onSos"
        isCompact
        onPress={() => navigation.navigate("Sos")}
        style={styles.button}
      />
    </SosCard>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
