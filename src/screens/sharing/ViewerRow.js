import { useTranslation } from "react-i18next";
import MemberAvatar from "../../components/MemberAvatar.js";
import SwitchRow from "../../components/SwitchRow.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useTrackerStore } from "../../hooks/useRuntime.js";
import { useRecords } from "../../hooks/useSession.js";
import { useViewerSwitch } from "../../hooks/useViewerSwitch.js";
import { getMemberName } from "../../utils/members.js";

// The owner chooses a place's name, so only the address tells the member where it really is.
function describePlace({ placeName, placeAddress }) {
  return placeAddress ? `${placeName} (${placeAddress})` : placeName;
}

export default function ViewerRow({ connection, isSharing }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { memberId } = connection;
  const { isViewer, isRemovalPending, setIsViewer } = useViewerSwitch(connection);
  const isPausePending = useTrackerStore((state) => state.pendingWithdrawals.isPausePending);
  const isSosViewer = useTrackerStore(
    ({ sos }) => sos.status !== "idle" && sos.recipientIds.includes(memberId),
  );
  const alerts = useRecords("placeAlertsAboutUser").filter(({ ownerId }) => ownerId === memberId);
  const name = getMemberName(connection);

  function getAccessText() {
    if (isRemovalPending || (isViewer && isPausePending)) return t("visibility.withdrawalPending");
    if (isViewer && isSharing) return t("visibility.seesLocation");
    if (isSosViewer) return t("visibility.seesSos");
    return isViewer ? t("visibility.seesWhenSharing") : t("visibility.seesPaused");
  }

  const alertText =
    alerts.length > 0 &&
    t("visibility.alertsAt", { places: formatList(alerts.map(describePlace)) });

  return (
    <SwitchRow
      leading={<MemberAvatar connection={connection} />}
      title={name}
      subtitle={[getAccessText(), alertText].filter(Boolean).join("\n")}
      switchLabel={t("member.canSeeMe", { name })}
      value={isViewer}
      onValueChange={setIsViewer}
    />
  );
}
