import { ScrollView, StyleSheet } from "react-native";
import NotificationsOffNotice from "../../components/NotificationsOffNotice.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import ReceivedSosCard from "../../components/ReceivedSosCard.js";
import SharePrompt from "../../components/SharePrompt.js";
import SharingNotice from "../../components/SharingNotice.js";
import { useAcceptedConnections, useSosSenders } from "../../hooks/useMembers.js";
import { useTrackerStore } from "../../hooks/useRuntime.js";
import { useRecords, useSession } from "../../hooks/useSession.js";
import { useSharingNoticeIds } from "../../hooks/useSharingNoticeIds.js";
import { addIdToSlice } from "../../state/sessionStore.js";
import { floatingShadow, spacing } from "../../theme/layout.js";
import OwnSosCard from "./OwnSosCard.js";

// These can be the user's own choice. "Who can see me" shows them even after a dismissal.
const DISMISSIBLE_NOTICE_IDS = [
  "permissionNeeded",
  "interrupted",
  "approximate",
  "whileInUse",
  "otherDevice",
];

export default function MapNotices() {
  const { store } = useSession();
  const sosSenders = useSosSenders();
  const dismissedIds = useRecords("dismissedNoticeIds");
  // An SOS card is tall, so optional notices wait until it is gone and the map stays visible.
  const hasSosCard = useTrackerStore(({ sos }) => sos.status !== "idle") || sosSenders.length > 0;
  const hiddenIds = hasSosCard ? DISMISSIBLE_NOTICE_IDS : dismissedIds;
  const noticeId = useSharingNoticeIds().find((id) => !hiddenIds.includes(id));
  const hasConnections = useAcceptedConnections().length > 0;
  const canShowNotificationsNotice =
    hasConnections && !hasSosCard && !noticeId && !dismissedIds.includes("notificationsOff");
  const dismissNotice = (id) => addIdToSlice(store, "dismissedNoticeIds", id);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <OfflineBanner />
      <OwnSosCard />
      {sosSenders.map((connection) => (
        <ReceivedSosCard key={connection.id} connection={connection} />
      ))}
      {noticeId && (
        <SharingNotice
          noticeId={noticeId}
          onDismiss={
            DISMISSIBLE_NOTICE_IDS.includes(noticeId) ? () => dismissNotice(noticeId) : undefined
          }
          style={floatingShadow}
        />
      )}
      {canShowNotificationsNotice && (
        <NotificationsOffNotice
          onDismiss={() => dismissNotice("notificationsOff")}
          style={floatingShadow}
        />
      )}
      {!hasSosCard && <SharePrompt style={floatingShadow} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
