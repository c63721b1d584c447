import {
  Timestamp,
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from "firebase/firestore";
import * as lite from "firebase/firestore/lite";
import { withTimeout } from "../utils/withTimeout.js";
import { REQUEST_TIMEOUT_MS } from "./requests.js";
import { subscribeToQuery, toRecord } from "./snapshots.js";

export const EVENT_PAGE_SIZE = 30;
export const MAX_BADGE_COUNT = 9;

const MAX_BATCH_SIZE = 500;
const NEWEST_FIRST = [orderBy("occurredAt", "desc"), orderBy(documentId(), "desc")];
const UNREAD = where("read", "==", false);

function buildEventQuery(firebase, uid, ...constraints) {
  const events = collection(firebase.firestore, "alertEvents");
  return query(events, where("recipientId", "==", uid), ...constraints);
}

export function subscribeToNewestEvents(firebase, uid, onChange, onError) {
  const eventQuery = buildEventQuery(firebase, uid, ...NEWEST_FIRST, limit(EVENT_PAGE_SIZE));
  return subscribeToQuery(eventQuery, onChange, onError);
}

/** Reports at most `MAX_BADGE_COUNT + 1`, which bounds the reads of a long unread backlog. */
export function subscribeToUnreadCount(firebase, uid, onChange, onError) {
  const eventQuery = buildEventQuery(firebase, uid, UNREAD, limit(MAX_BADGE_COUNT + 1));
  return subscribeToQuery(eventQuery, (events) => onChange(events.length), onError);
}

export async function fetchEventsAfter(firebase, uid, lastEvent) {
  const cursor = startAfter(Timestamp.fromMillis(lastEvent.occurredAtMs), lastEvent.id);
  const pageQuery = buildEventQuery(firebase, uid, ...NEWEST_FIRST, cursor, limit(EVENT_PAGE_SIZE));
  const { docs } = await withTimeout(getDocsFromServer(pageQuery), REQUEST_TIMEOUT_MS);
  return docs.map(toRecord);
}

export async function markEventsRead(firebase, events) {
  for (let startIndex = 0; startIndex < events.length; startIndex += MAX_BATCH_SIZE) {
    const batch = lite.writeBatch(firebase.liteFirestore);
    for (const event of events.slice(startIndex, startIndex + MAX_BATCH_SIZE)) {
      batch.update(lite.doc(firebase.liteFirestore, "alertEvents", event.id), { read: true });
    }
    await withTimeout(batch.commit(), REQUEST_TIMEOUT_MS);
  }
}

// The full SDK would cache these events as unread, and the unread-count listener would then fetch
// each of them again before it reports 0.
export async function markAllEventsRead(firebase, uid) {
  const unreadQuery = lite.query(
    lite.collection(firebase.liteFirestore, "alertEvents"),
    lite.where("recipientId", "==", uid),
    lite.where("read", "==", false),
  );
  const { docs } = await withTimeout(lite.getDocs(unreadQuery), REQUEST_TIMEOUT_MS);
  await markEventsRead(firebase, docs);
}
