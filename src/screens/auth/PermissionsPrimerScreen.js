import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "../../components/Button.js";
import Heading from "../../components/Heading.js";
import IconCircle from "../../components/IconCircle.js";
import {
  BellIcon,
  LocateFixedIcon,
  MapPinIcon,
  ShieldCheckIcon,
  SmartphoneIcon,
} from "../../components/icons.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useSession } from "../../hooks/useSession.js";
import { requestNotificationPermission } from "../../state/pushRegistration.js";
import { spacing } from "../../theme/layout.js";
import { logError } from "../../utils/logError.js";
import FeatureList from "./FeatureList.js";

const PERMISSION_ICONS = {
  location: MapPinIcon,
  background: SmartphoneIcon,
  notifications: BellIcon,
};

export default function PermissionsPrimerScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { store } = useSession();
  const [isRequesting, setIsRequesting] = useState(false);
  const finishPrimer = () => store.setState({ hasSeenPrimer: true });

  async function requestPermissions() {
    setIsRequesting(true);
    const { status } = await runtime.tracker.requestForegroundPermission();
    if (status === "whileInUse") await runtime.tracker.requestBackgroundPermission();
    await requestNotificationPermission(runtime, store);
  }

  return (
    <Page
      footer={
        <>
          <Button
            label={t("common.continue")}
            isBusy={isRequesting}
            onPress={() => requestPermissions().catch(logError).finally(finishPrimer)}
          />
          <Button label={t("common.notNow")} variant="plain" isCompact onPress={finishPrimer} />
        </>
      }
    >
      <View style={styles.content}>
        <IconCircle icon={LocateFixedIcon} size={72} />
        <Heading variant="largeTitle" title={t("primer.title")} message={t("primer.message")} />
        <FeatureList keyPrefix="primer" iconsByKey={PERMISSION_ICONS} />
      </View>
      <Notice tone="success" icon={ShieldCheckIcon} title={t("primer.reassurance")} />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.sm, paddingTop: spacing.xl },
});
