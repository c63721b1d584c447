import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCloseScreen } from "../../hooks/useCloseScreen.js";
import { useAcceptedConnections } from "../../hooks/useMembers.js";
import { useRequest } from "../../hooks/useRequest.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useSharing, useSharingActivation } from "../../hooks/useSharing.js";
import { useTabNavigation } from "../../hooks/useTabNavigation.js";
import { acceptInvite, declineInvite } from "../../services/inviteService.js";
import { showErrorToast, showToast } from "../../utils/toasts.js";

/**
 * Sends the choice "share", "withoutSharing" or "decline" for the invitation `code`.
 * Calls `onRefused` if the invitation stopped being valid after its `preview`.
 */
export function useInviteResponse(code, preview, onRefused) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, firebase } = useRuntime();
  const { isSharing } = useSharing();
  const activateSharing = useSharingActivation();
  const openTab = useTabNavigation();
  const closeScreen = useCloseScreen();
  const hasOtherConnections = useAcceptedConnections().some(
    ({ memberId }) => memberId !== preview.inviterId,
  );
  const [lastChoice, setLastChoice] = useState(null);

  async function sendAcceptance(shouldShareLocation) {
    await acceptInvite(firebase, { code, shouldShareLocation });
    device.haptics.playSuccess();
    showToast(t("accept.connected", { name: preview.inviterDisplayName }));

    const shouldTurnSharingOn = shouldShareLocation && !isSharing;
    // Turning sharing on would also reveal the user to earlier connections, so they confirm a list.
    if (shouldTurnSharingOn && hasOtherConnections) {
      navigation.replace("StartSharing", { shouldOpenMap: true });
      return;
    }
    openTab("Map");
    if (shouldTurnSharingOn) await activateSharing({ viewerIds: [preview.inviterId] });
  }

  const [sendChoice, isBusy] = useRequest(
    async (choice) => {
      setLastChoice(choice);
      if (choice === "decline") await declineInvite(firebase, code).then(closeScreen);
      else await sendAcceptance(choice === "share");
    },
    (message, error) => (error.details?.reason ? onRefused() : showErrorToast(message)),
  );

  return { sendChoice, runningChoice: isBusy ? lastChoice : null };
}
