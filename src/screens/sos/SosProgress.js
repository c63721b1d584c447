import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import {
  CheckCheckIcon,
  CloudUploadIcon,
  HourglassIcon,
  SirenIcon,
} from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import StateMessage from "../../components/StateMessage.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useAcceptedConnections } from "../../hooks/useMembers.js";
import { useOwnSosSummary } from "../../hooks/useOwnSosSummary.js";
import { useRuntime, useTrackerStore } from "../../hooks/useRuntime.js";
import { getShortMemberName } from "../../utils/members.js";
import SosLocationNotice from "./SosLocationNotice.js";

export default function SosProgress() {
  const { t } = useTranslation();
  const { tracker } = useRuntime();
  const { formatShortList } = useFormatters();
  const confirmAction = useConfirmation();
  const connections = useAcceptedConnections();
  const { status, recipientIds, acknowledgedByIds } = useTrackerStore((state) => state.sos);
  const summary = useOwnSosSummary();
  useAnnouncement(summary.title);

  const formatNames = (memberIds) =>
    formatShortList(
      connections.filter(({ memberId }) => memberIds.includes(memberId)).map(getShortMemberName),
    );
  const acknowledgedNames = formatNames(acknowledgedByIds);
  const waitingNames = formatNames(recipientIds.filter((id) => !acknowledgedByIds.includes(id)));
  const isActive = status === "active";

  async function confirmCancellation() {
    if (await confirmAction("dialogs.cancelSos", { isDestructive: true }))
      await tracker.cancelSos();
  }

  return (
    <>
      <StateMessage
        {...summary}
        icon={isActive ? SirenIcon : CloudUploadIcon}
        tone={isActive ? "danger" : "warning"}
      />
      <SosLocationNotice />
      {isActive && (
        <Card>
          {acknowledgedNames !== "" && (
            <ListRow
              icon={CheckCheckIcon}
              tone="success"
              title={t("sos.seenBy", { names: acknowledgedNames })}
            />
          )}
          {waitingNames !== "" && (
            <ListRow
              icon={HourglassIcon}
              title={t("sos.waitingForReply")}
              subtitle={waitingNames}
            />
          )}
        </Card>
      )}

      <Button
        label={t("dialogs.cancelSos.confirm")}
        variant="destructive"
        onPress={confirmCancellation}
      />
    </>
  );
}
