import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import { UserPlusIcon, UsersIcon } from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import MemberAvatar from "../../components/MemberAvatar.js";
import SliceGate from "../../components/SliceGate.js";
import StateMessage from "../../components/StateMessage.js";
import TabPage from "../../components/TabPage.js";
import { useAcceptedConnections } from "../../hooks/useMembers.js";
import { useSentInvites } from "../../hooks/useSentInvites.js";
import { useRecords } from "../../hooks/useSession.js";
import { joinDetails } from "../../utils/joinDetails.js";
import ConnectionRow from "./ConnectionRow.js";
import SentInviteRow from "./SentInviteRow.js";

export default function CircleScreen({ navigation }) {
  const { t } = useTranslation();
  const connections = useAcceptedConnections();
  const pendingConnections = useRecords("connections").filter(({ status }) => status === "pending");
  const sentInvites = useSentInvites();
  const openInvite = () => navigation.navigate("Invite");

  return (
    <TabPage
      title={t("circle.title")}
      action={
        <Button label={t("invite.title")} icon={UserPlusIcon} isCompact onPress={openInvite} />
      }
    >
      <SliceGate sliceNames={["connections", "invites"]}>
        {pendingConnections.length > 0 && (
          <Card label={t("circle.pending")}>
            {pendingConnections.map((connection) => (
              <ListRow
                key={connection.id}
                leading={<MemberAvatar connection={connection} />}
                title={connection.memberDisplayName}
                subtitle={t("circle.invitedYou")}
                control={
                  <Button
                    label={t("circle.review")}
                    accessibilityLabel={t("circle.reviewLabel", {
                      name: connection.memberDisplayName,
                    })}
                    variant="tinted"
                    isCompact
                    onPress={() =>
                      navigation.navigate("AcceptInvite", { code: connection.inviteCode })
                    }
                  />
                }
              />
            ))}
          </Card>
        )}
        {connections.length > 0 ? (
          <Card label={joinDetails(t("circle.connected"), connections.length)}>
            {connections.map((connection) => (
              <ConnectionRow key={connection.id} connection={connection} />
            ))}
          </Card>
        ) : (
          <StateMessage
            icon={UsersIcon}
            title={t("circle.emptyTitle")}
            message={t("circle.emptyMessage")}
          >
            <Button label={t("circle.inviteSomeone")} variant="tinted" onPress={openInvite} />
          </StateMessage>
        )}
        {sentInvites.length > 0 && (
          <Card label={t("circle.sentInvites")}>
            {sentInvites.map((invite) => (
              <SentInviteRow key={invite.id} invite={invite} />
            ))}
          </Card>
        )}
      </SliceGate>
    </TabPage>
  );
}
