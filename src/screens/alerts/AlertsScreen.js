import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, SectionList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "../../components/Button.js";
import CardSegment from "../../components/CardSegment.js";
import IconButton from "../../components/IconButton.js";
import { BellIcon, CheckCheckIcon } from "../../components/icons.js";
import LoadError from "../../components/LoadError.js";
import NotificationsOffNotice from "../../components/NotificationsOffNotice.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import ReceivedSosCard from "../../components/ReceivedSosCard.js";
import SectionLabel from "../../components/SectionLabel.js";
import SliceGate from "../../components/SliceGate.js";
import StateMessage from "../../components/StateMessage.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useAcceptedConnections, useSosSenders } from "../../hooks/useMembers.js";
import { useNowMs } from "../../hooks/useRuntime.js";
import { useSessionStore } from "../../hooks/useSession.js";
import { useTabNavigation } from "../../hooks/useTabNavigation.js";
import { useTheme } from "../../hooks/useTheme.js";
import { spacing } from "../../theme/layout.js";
import { groupEventsByDay } from "../../utils/eventSections.js";
import AlertRow from "./AlertRow.js";
import { useAlertEvents } from "./useAlertEvents.js";

export default function AlertsScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay } = useFormatters();
  const insets = useSafeAreaInsets();
  const openTab = useTabNavigation();
  const nowMs = useNowMs();
  const connections = useAcceptedConnections();
  const sosSenders = useSosSenders();
  const hasUnreadEvents = useSessionStore((state) => state.unreadCount > 0);
  const { events, pageError, isLoadingPage, loadNextPage, markRead, markAllRead } =
    useAlertEvents();

  useLayoutEffect(() => {
    const renderMarkAllButton = () => (
      <IconButton
        icon={CheckCheckIcon}
        label={t("alerts.markAllRead")}
        color="accent"
        onPress={markAllRead}
      />
    );
    navigation.setOptions({ headerRight: hasUnreadEvents ? renderMarkAllButton : undefined });
  }, [navigation, t, hasUnreadEvents, markAllRead]);

  function openEvent(event) {
    markRead(event);
    openTab("Map", { memberId: event.memberId });
  }

  return (
    <SectionList
      sections={groupEventsByDay(events)}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      onEndReached={() => loadNextPage()}
      onEndReachedThreshold={1}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      renderSectionHeader={({ section }) => (
        <SectionLabel style={styles.dayLabel}>{formatDay(section.dayMs, nowMs)}</SectionLabel>
      )}
      renderItem={({ item: event, index, section }) => (
        <CardSegment index={index} rowCount={section.data.length}>
          <AlertRow
            event={event}
            connection={connections.find(({ memberId }) => memberId === event.memberId)}
            onPress={() => openEvent(event)}
          />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner />
          {sosSenders.map((connection) => (
            <ReceivedSosCard key={connection.id} connection={connection} />
          ))}
          <NotificationsOffNotice />
        </View>
      }
      ListEmptyComponent={
        <SliceGate sliceNames={["newestEvents"]}>
          <StateMessage
            icon={BellIcon}
            title={t("alerts.emptyTitle")}
            message={t("alerts.emptyMessage")}
          >
            <Button label={t("alerts.setUp")} variant="tinted" onPress={() => openTab("Places")} />
          </StateMessage>
        </SliceGate>
      }
      ListFooterComponent={
        <>
          {isLoadingPage && (
            <ActivityIndicator
              aria-label={t("common.loading")}
              color={colors.accent}
              style={styles.spinner}
            />
          )}
          {pageError && <LoadError error={pageError} onRetry={loadNextPage} isCompact />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  header: { gap: spacing.md },
  dayLabel: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  spinner: { margin: spacing.lg },
});
