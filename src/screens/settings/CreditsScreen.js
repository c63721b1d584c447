import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import logoImage from "../../../assets/logo.png";
import Card from "../../components/Card.js";
import Heading from "../../components/Heading.js";
import { ExternalLinkIcon } from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { spacing } from "../../theme/layout.js";

const URLS_BY_SOURCE = {
  openStreetMap: "https://www.openstreetmap.org/copyright",
  geoNames: "https://www.geonames.org/",
  ourAirports: "https://ourairports.com/data/",
  lucide: "https://lucide.dev/license",
};

export default function CreditsScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { config, device } = useRuntime();
  return (
    <Page>
      <Image source={logoImage} style={styles.logo} />
      <Heading
        title={t("common.appName")}
        message={t("credits.version", { version: config.appVersion })}
        isCentered
      />
      <Card label={t("credits.label")}>
        {Object.entries(URLS_BY_SOURCE).map(([source, url]) => (
          <ListRow
            key={source}
            role="link"
            title={t(`credits.${source}.title`)}
            subtitle={t(`credits.${source}.message`)}
            trailing={<ExternalLinkIcon size={18} color={colors.secondaryText} />}
            onPress={() => device.links.openUrl(url)}
          />
        ))}
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  logo: { alignSelf: "center", width: 64, height: 64, marginTop: spacing.xl },
});
