import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import { UserPlusIcon, UsersIcon } from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import StateMessage from "../../components/StateMessage.js";
import { useAcceptedConnections } from "../../hooks/useMembers.js";
import { useNowMs } from "../../hooks/useRuntime.js";
import { useSessionStore } from "../../hooks/useSession.js";
import { getMemberStatus, isFixVisible } from "../../utils/members.js";
import MemberRow from "./MemberRow.js";

// iOS allows about 50 reverse lookups a minute, and each moving member needs up to 4.
const MAX_GEOCODED_ROW_COUNT = 8;

const STATUS_ORDER = ["sos", "sharing", "stale", "locating", "paused"];

export default function MemberList({ groupIds, onShowEveryone, onSelectMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const allConnections = useAcceptedConnections();
  const connections = useSessionStore(
    useShallow(({ fixes }) => {
      const getRank = (connection) =>
        STATUS_ORDER.indexOf(getMemberStatus(connection, fixes[connection.memberId], nowMs));
      return allConnections
        .filter(({ memberId }) => groupIds?.includes(memberId) ?? true)
        .sort((first, second) => getRank(first) - getRank(second));
    }),
  );
  const sharingCount = connections.filter((connection) => isFixVisible(connection, nowMs)).length;

  const inviteButton = (
    <Button
      label={t("invite.title")}
      icon={UserPlusIcon}
      isCompact
      onPress={() => navigation.navigate("Invite")}
    />
  );

  if (allConnections.length === 0) {
    return (
      <StateMessage icon={UsersIcon} title={t("map.empty")} isCompact>
        {inviteButton}
      </StateMessage>
    );
  }

  return (
    <Card>
      {groupIds && (
        <ListRow
          title={t("map.peopleCount", { count: connections.length })}
          control={
            <Button
              label={t("map.showEveryone")}
              variant="plain"
              isCompact
              onPress={onShowEveryone}
            />
          }
        />
      )}
      {!groupIds && sharingCount === 0 && <ListRow title={t("map.empty")} control={inviteButton} />}
      {connections.map((connection) => (
        <MemberRow
          key={connection.id}
          connection={connection}
          shouldShowAddress={sharingCount <= MAX_GEOCODED_ROW_COUNT}
          onSelect={onSelectMember}
        />
      ))}
    </Card>
  );
}
