import { useTranslation } from "react-i18next";
import { formatInviteCode } from "../../../functions/domain/inviteCode.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useRequest } from "../../hooks/useRequest.js";
import { useRuntime, useTrackerStore } from "../../hooks/useRuntime.js";
import { useSession } from "../../hooks/useSession.js";
import { signOutUser } from "../../services/authService.js";
import { regenerateInviteCode } from "../../services/inviteService.js";
import { exportUserData } from "../../services/profileService.js";
import { unregisterPushToken } from "../../services/pushTokenService.js";
import { showToast } from "../../utils/toasts.js";

const EXPORT_FILE_NAME = "porchlight-data.json";

function useRowRequest(request) {
  const [onPress, isBusy] = useRequest(request);
  return { onPress, isBusy };
}

/** Returns the `ListRow` props of each Settings action that runs without a screen of its own. */
export function useAccountActions() {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const { device, firebase, tracker } = useRuntime();
  const { store } = useSession();
  const confirmAction = useConfirmation();
  const hasOwnSos = useTrackerStore(({ sos }) => sos.status !== "idle");

  const codeRegenerationProps = useRowRequest(async () => {
    if (!(await confirmAction("dialogs.regenerateCode"))) return;
    const { code } = await regenerateInviteCode(firebase);
    showToast(t("settings.codeRegenerated", { code: isolateText(formatInviteCode(code)) }));
  });

  const dataExportProps = useRowRequest(async () => {
    await device.shareSheet.shareJsonFile(EXPORT_FILE_NAME, await exportUserData(firebase));
  });

  const signOutProps = useRowRequest(async () => {
    const context = hasOwnSos ? "sos" : undefined;
    if (!(await confirmAction("dialogs.signOut", { context, isDestructive: true }))) return;
    await tracker.prepareSignOut();
    const { pushToken } = store.getState();
    if (pushToken) await unregisterPushToken(firebase, pushToken);
    await signOutUser(firebase);
  });

  return { codeRegenerationProps, dataExportProps, signOutProps };
}
