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
import { useViewerSwitch } from "../../hooks/useViewerSwitch.js";
import { getMemberName } from "../../utils/members.js";
import { getShareExpiryMs } from "../../utils/shareDurations.js";
import DurationOptions from "./DurationOptions.js";

function ViewerChoice({ connection }) {
  const { t } = useTranslation();
  const { isViewer, isRemovalPending, setIsViewer } = useViewerSwitch(connection);
  return (
    <SwitchRow
      leading={<MemberAvatar connection={connection} />}
      title={getMemberName(connection)}
      subtitle={isRemovalPending && t("sharing.detail.pausing")}
      switchLabel={t("member.canSeeMe", { name: getMemberName(connection) })}
      value={isViewer}
      onValueChange={setIsViewer}
    />
  );
}

/** Names everyone who will see the user, before sharing starts on this device. */
export default function StartSharingScreen({ route }) {
  const { t } = useTranslation();
  const openTab = useTabNavigation();
  const closeScreen = useCloseScreen();
  const activateSharing = useSharingActivation();
  const connections = useAcceptedConnections();
  const { isSharing, viewerIds } = useSharing();
  // Taking over from another device keeps its expiry unless the user picks a duration.
  const currentExpiresAtMs = useTrackerStore(({ share }) =>
    isSharing ? share?.expiresAtMs : null,
  );
  const [duration, setDuration] = useState(null);

  const [startSharing, isStarting] = useRequest(async () => {
    const expiresAtMs = duration ? getShareExpiryMs(duration, Date.now()) : currentExpiresAtMs;
    if (!(await activateSharing({ viewerIds, expiresAtMs }))) return;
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
            <ViewerChoice key={connection.id} connection={connection} />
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
