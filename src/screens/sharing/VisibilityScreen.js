import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import { SirenIcon, TimerIcon, UsersIcon } from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import SharingNotice from "../../components/SharingNotice.js";
import SharingSwitchRow from "../../components/SharingSwitchRow.js";
import SliceGate from "../../components/SliceGate.js";
import StateMessage from "../../components/StateMessage.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useAcceptedConnections, useSosRecipients } from "../../hooks/useMembers.js";
import { useTrackerStore } from "../../hooks/useRuntime.js";
import { useSharing } from "../../hooks/useSharing.js";
import { useSharingNoticeIds } from "../../hooks/useSharingNoticeIds.js";
import { getShortMemberName } from "../../utils/members.js";
import ViewerRow from "./ViewerRow.js";

export default function VisibilityScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatShortList, formatTime } = useFormatters();
  const { isSharing } = useSharing();
  const connections = useAcceptedConnections();
  const sosRecipients = useSosRecipients();
  const noticeIds = useSharingNoticeIds();
  const expiresAtMs = useTrackerStore((state) => state.share?.expiresAtMs);

  return (
    <Page>
      {noticeIds.map((noticeId) => (
        <SharingNotice key={noticeId} noticeId={noticeId} />
      ))}
      <Card>
        <SharingSwitchRow />
        {isSharing && (
          <ListRow
            icon={TimerIcon}
            title={t("visibility.shareUntil")}
            subtitle={expiresAtMs ? formatTime(expiresAtMs) : t("visibility.untilPaused")}
            hasChevron
            onPress={() => navigation.navigate("ShareDuration")}
          />
        )}
      </Card>
      <SliceGate sliceNames={["connections", "placeAlertsAboutUser"]}>
        {connections.length === 0 ? (
          <StateMessage
            icon={UsersIcon}
            title={t("visibility.emptyTitle")}
            message={t("visibility.emptyMessage")}
          >
            <Button
              label={t("circle.inviteSomeone")}
              variant="tinted"
              onPress={() => navigation.navigate("Invite")}
            />
          </StateMessage>
        ) : (
          <>
            <Card label={t("visibility.people")} note={t("visibility.note")}>
              {connections.map((connection) => (
                <ViewerRow key={connection.id} connection={connection} isSharing={isSharing} />
              ))}
            </Card>
            <Card>
              <ListRow
                icon={SirenIcon}
                tone="danger"
                title={t("sos.recipients.title")}
                subtitle={
                  formatShortList(sosRecipients.map(getShortMemberName)) || t("sos.recipients.none")
                }
                hasChevron
                onPress={() => navigation.navigate("SosRecipients")}
              />
            </Card>
          </>
        )}
      </SliceGate>
    </Page>
  );
}
