import { encodeRecord } from "../database/records.js";
import { getReference } from "../database/references.js";
import { ALERT_EVENT_LIFETIME_MS } from "../domain/limits.js";

/** Writes an AlertEvent under a deterministic id and returns its record. */
export function addAlertEvent(
  transaction,
  { type, recipientId, memberId, occurredAtMs, placeId = null, placeName = null, sosId = null },
) {
  const createdAtMs = Date.now();
  const alertEvent = {
    id: [recipientId, memberId, type, placeId, occurredAtMs].filter(Boolean).join("_"),
    type,
    recipientId,
    memberId,
    placeId,
    placeName,
    sosId,
    read: false,
    occurredAtMs,
    createdAtMs,
    expiresAtMs: createdAtMs + ALERT_EVENT_LIFETIME_MS,
  };
  transaction.set(getReference("alertEvents", alertEvent.id), encodeRecord(alertEvent));
  return alertEvent;
}
