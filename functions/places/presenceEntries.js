import { FieldValue } from "firebase-admin/firestore";
import { encodeRecord } from "../database/records.js";
import { getReference } from "../database/references.js";
import { isDirectionEnabled, UNKNOWN_PLACE_STATE } from "../domain/placeTransition.js";
import { EMPTY_PRESENCE } from "../domain/presence.js";

function hasSameGeometry(entry, place) {
  return ["lat", "lng", "radiusM"].every((field) => entry?.[field] === place[field]);
}

function buildEntry(storedEntry, place, { onArrive, onLeave }) {
  const { ownerId, name: placeName, lat, lng, radiusM } = place;
  const state = hasSameGeometry(storedEntry, place)
    ? storedEntry
    : { ...UNKNOWN_PLACE_STATE, isSuspended: false, configuredAtMs: Date.now() };
  const entry = { ...state, ownerId, placeName, lat, lng, radiusM, onArrive, onLeave };
  return { ...entry, isAlertDeferred: entry.isAlertDeferred && isDirectionEnabled(entry) };
}

/**
 * Writes the entry for `placeAlert` into the member's `presence` record, which may be null.
 * A new or moved place starts in the unknown state.
 */
export function setPresenceEntry(transaction, { presence, place, placeAlert }) {
  const { places, ...otherFields } = presence ?? EMPTY_PRESENCE;
  const entry = buildEntry(places[place.id], place, placeAlert);
  transaction.set(
    getReference("presence", placeAlert.memberId),
    encodeRecord({ ...otherFields, places: { [place.id]: entry } }),
    { merge: true },
  );
}

export function deletePresenceEntries(transaction, memberId, placeIds) {
  const deletions = placeIds.map((placeId) => [`places.${placeId}`, FieldValue.delete()]);
  transaction.update(getReference("presence", memberId), Object.fromEntries(deletions));
}
