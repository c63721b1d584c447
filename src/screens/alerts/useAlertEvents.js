import { useState } from "react";
import { useAcceptedConnections } from "../../hooks/useMembers.js";
import { useRequest } from "../../hooks/useRequest.js";
import { useNowMs, useRuntime } from "../../hooks/useRuntime.js";
import { useRecords, useSession } from "../../hooks/useSession.js";
import {
  EVENT_PAGE_SIZE,
  fetchEventsAfter,
  markAllEventsRead,
  markEventsRead,
} from "../../services/alertEventService.js";
import { logError } from "../../utils/logError.js";

/** Returns the inbox: the newest page, which is live, followed by the pages loaded on demand. */
export function useAlertEvents() {
  const { firebase } = useRuntime();
  const { uid } = useSession();
  const nowMs = useNowMs();
  const memberIds = new Set(useAcceptedConnections().map((connection) => connection.memberId));
  const newestEvents = useRecords("newestEvents");
  // Includes the newest page as it was, so that an event pushed out of that page leaves no gap.
  const [loadedEvents, setLoadedEvents] = useState([]);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const [pageError, setPageError] = useState(null);

  const newestIds = new Set(newestEvents.map((event) => event.id));
  const events = [...newestEvents, ...loadedEvents.filter((event) => !newestIds.has(event.id))];
  const hasNextPage = newestEvents.length === EVENT_PAGE_SIZE && !hasReachedEnd;

  const [requestNextPage, isLoadingPage] = useRequest(
    async () => {
      setPageError(null);
      const page = await fetchEventsAfter(firebase, uid, events.at(-1));
      setLoadedEvents([...events, ...page]);
      setHasReachedEnd(page.length < EVENT_PAGE_SIZE);
    },
    (message, error) => setPageError(error),
  );

  const [markAllRead] = useRequest(async () => {
    await markAllEventsRead(firebase, uid);
    setLoadedEvents((previousEvents) => previousEvents.map((event) => ({ ...event, read: true })));
  });

  return {
    // TTL deletion can lag by a day, and the events of a removed member by a moment.
    events: events.filter((event) => event.expiresAtMs > nowMs && memberIds.has(event.memberId)),
    pageError,
    isLoadingPage,
    loadNextPage: () => hasNextPage && requestNextPage(),
    markRead: (event) => event.read || markEventsRead(firebase, [event]).catch(logError),
    markAllRead,
  };
}
