import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import MemberAvatar from "../../components/MemberAvatar.js";
import Page from "../../components/Page.js";
import SliceGate from "../../components/SliceGate.js";
import SwitchRow from "../../components/SwitchRow.js";
import { useCloseScreen } from "../../hooks/useCloseScreen.js";
import { useAcceptedConnections } from "../../hooks/useMembers.js";
import { useRequest } from "../../hooks/useRequest.js";
import { useTrackerStore } from "../../hooks/useRuntime.js";
import { useSharing, useSharingActivation } from "../../hooks/useSharing.js";
import { useTabNavigation } from "../../hooks/useTabNavigation.js";
import { useViewerRemovalDialog } from "../../hooks/useViewerSwitch.js";
import { getMemberName } from "../../utils/members.js";
import { getShareExpiryMs } from "../../utils/shareDurations.js";
import DurationOptions from "./DurationOptions.js";

/** Names everyone who will see the user, before sharing starts on this device. */
export default function StartSharingScreen({ route }) {
  const { t } = useTranslation();
  const openTab = useTabNavigation();
  const closeScreen = useCloseScreen();
  const activateSharing = useSharingActivation();
  const confirmViewerRemoval = useViewerRemovalDialog();
  const connections = useAcceptedConnections();
  const share = useTrackerStore((state) => state.share);
  // Taking over from another device keeps its expiry unless the user picks a duration.
  const currentExpiresAtMs = useSharing().isSharing ? share.expiresAtMs : null;
  const [duration, setDuration] = useState(null);
  const [changesByMemberId, setChangesByMemberId] = useState({});

  const getAccess = (memberId) =>
    changesByMemberId[memberId] ?? {
      isViewer: share?.viewerIds.includes(memberId) ?? false,
      isSosRecipient: !share?.sosExcludedUserIds.includes(memberId),
    };
  const memberIds = connections.map((connection) => connection.memberId);
  const viewerIds = memberIds.filter((memberId) => getAccess(memberId).isViewer);

  async function setIsViewer(connection, isViewer) {
    const options = isViewer ? { shouldKeepSos: true } : await confirmViewerRemoval(connection);
    if (!options) return;
    const access = { isViewer, isSosRecipient: options.shouldKeepSos };
    setChangesByMemberId((changes) => ({ ...changes, [connection.memberId]: access }));
  }

  const [startSharing, isStarting] = useRequest(async () => {
    const isActive = await activateSharing({
      viewerIds,
      sosExcludedUserIds: memberIds.filter((memberId) => !getAccess(memberId).isSosRecipient),
      expiresAtMs: duration ? getShareExpiryMs(duration, Date.now()) : currentExpiresAtMs,
    });
    if (!isActive) return;
    if (route.params?.shouldOpenMap) openTab("Map");
    else closeScreen();
  });

  return (
    <Page
      footer={
        <Button
          label={
            viewerIds.length > 0
              ? t("startSharing.submit", { count: viewerIds.length })
              : t("startSharing.chooseSomeone")
          }
          isDisabled={viewerIds.length === 0}
          isBusy={isStarting}
          onPress={startSharing}
        />
      }
    >
      <SliceGate sliceNames={["connections"]}>
        <Card label={t("startSharing.viewers")} note={t("startSharing.note")}>
          {connections.map((connection) => (
            <SwitchRow
              key={connection.id}
              leading={<MemberAvatar connection={connection} />}
              title={getMemberName(connection)}
              value={viewerIds.includes(connection.memberId)}
              onValueChange={(isViewer) => setIsViewer(connection, isViewer)}
            />
          ))}
        </Card>
        <DurationOptions
          duration={duration}
          currentExpiresAtMs={currentExpiresAtMs}
          onSelect={setDuration}
        />
      </SliceGate>
    </Page>
  );
}
