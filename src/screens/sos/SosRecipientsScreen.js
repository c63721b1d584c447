import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import MemberAvatar from "../../components/MemberAvatar.js";
import Page from "../../components/Page.js";
import SwitchRow from "../../components/SwitchRow.js";
import { useAcceptedConnections, useSosRecipients } from "../../hooks/useMembers.js";
import { useRequest } from "../../hooks/useRequest.js";
import { useRuntime, useTrackerStore } from "../../hooks/useRuntime.js";
import { getMemberName } from "../../utils/members.js";

function RecipientRow({ connection, isRecipient }) {
  const { t } = useTranslation();
  const { tracker } = useRuntime();
  const { memberId } = connection;
  const name = getMemberName(connection);
  const isRemovalPending = useTrackerStore((state) =>
    state.pendingWithdrawals.sosRecipientIds.includes(memberId),
  );
  const isOutsideActiveSos = useTrackerStore(
    ({ sos }) => sos.status === "active" && !sos.recipientIds.includes(memberId),
  );
  const [addRecipient, isAdding] = useRequest(() => tracker.addSosRecipient(memberId));
  return (
    <SwitchRow
      leading={<MemberAvatar connection={connection} />}
      title={name}
      subtitle={
        isRemovalPending
          ? t("sharing.detail.pausing")
          : isRecipient && isOutsideActiveSos && t("sos.recipients.fromNextSos")
      }
      switchLabel={t("sos.recipients.switchLabel", { name })}
      value={isRecipient || isAdding}
      onValueChange={(shouldReceive) =>
        shouldReceive ? addRecipient() : tracker.removeSosRecipient(memberId)
      }
    />
  );
}

export default function SosRecipientsScreen() {
  const { t } = useTranslation();
  const connections = useAcceptedConnections();
  const recipients = useSosRecipients();
  return (
    <Page>
      <Card note={t("sos.recipients.note")}>
        {connections.map((connection) => (
          <RecipientRow
            key={connection.id}
            connection={connection}
            isRecipient={recipients.includes(connection)}
          />
        ))}
      </Card>
    </Page>
  );
}
