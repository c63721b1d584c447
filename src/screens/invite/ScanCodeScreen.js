import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import { CameraIcon } from "../../components/icons.js";
import Page from "../../components/Page.js";
import StateMessage from "../../components/StateMessage.js";
import { useAppStore, useRuntime } from "../../hooks/useRuntime.js";
import { logError } from "../../utils/logError.js";
import InviteScanner from "./InviteScanner.js";

async function resolveCameraPermission(camera) {
  const permission = await camera.getPermission();
  return permission.status === "undetermined" ? camera.requestPermission() : permission;
}

export default function ScanCodeScreen({ navigation }) {
  const { t } = useTranslation();
  const { camera, links } = useRuntime().device;
  const isForeground = useAppStore((state) => state.isForeground);
  const [permission, setPermission] = useState(null);

  // Runs again on return from the system settings.
  useEffect(() => {
    if (isForeground) resolveCameraPermission(camera).then(setPermission, logError);
  }, [camera, isForeground]);

  return (
    <Page
      footer={<Button label={t("scan.enterInstead")} variant="plain" onPress={navigation.goBack} />}
    >
      {permission?.status === "granted" && (
        <InviteScanner onScanCode={(code) => navigation.replace("AcceptInvite", { code })} />
      )}
      {permission?.status === "denied" && (
        <StateMessage
          icon={CameraIcon}
          title={t("scan.permissionTitle")}
          message={t("scan.permissionMessage")}
        >
          {permission.canAskAgain ? (
            <Button
              label={t("scan.allowCamera")}
              onPress={() => camera.requestPermission().then(setPermission)}
            />
          ) : (
            <Button label={t("common.openSettings")} onPress={links.openSystemSettings} />
          )}
        </StateMessage>
      )}
    </Page>
  );
}
