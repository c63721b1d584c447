import { readUser } from "../account/readUser.js";
import { createRefusal } from "../callables/refusals.js";
import { assertConnected } from "../connections/assertConnected.js";
import {
  encodeRecord,
  queryRecords,
  queryReferences,
  readRecords,
  runTransaction,
} from "../database/records.js";
import { buildQuery, getPlaceAlertReference, getReference } from "../database/references.js";
import { MAX_PLACES } from "../domain/limits.js";
import { deletePresenceEntries, setPresenceEntry } from "./presenceEntries.js";

function assertOwnPlace(place, uid) {
  if (place?.ownerId !== uid) throw createRefusal("place-not-found");
}

async function assertBelowPlaceLimit(transaction, uid) {
  const references = await queryReferences(transaction, buildQuery("places", { ownerId: uid }));
  if (references.length >= MAX_PLACES) throw createRefusal("place-limit-exceeded");
}

/** Returns `{ placeAlert, presence }` for each member watched at `placeId`. */
async function readWatchedMembers(transaction, placeId) {
  const placeAlerts = await queryRecords(transaction, buildQuery("placeAlerts", { placeId }));
  const references = placeAlerts.map(({ memberId }) => getReference("presence", memberId));
  const presences = await readRecords(transaction, references);
  return placeAlerts.map((placeAlert, index) => ({ placeAlert, presence: presences[index] }));
}

function writePlaceAlert(transaction, place, { placeAlert, presence }) {
  const reference = getPlaceAlertReference(place.id, placeAlert.memberId);
  transaction.set(reference, {
    ...placeAlert,
    id: reference.id,
    ownerId: place.ownerId,
    placeName: place.name,
    placeAddress: place.address,
  });
  setPresenceEntry(transaction, { presence, place, placeAlert });
}

function deletePlaceAlert(transaction, { placeAlert: { placeId, memberId }, presence }) {
  transaction.delete(getPlaceAlertReference(placeId, memberId));
  if (presence) deletePresenceEntries(transaction, memberId, [placeId]);
}

/** Creates or edits a Place, and updates its copies in PlaceAlerts and Presence. */
export async function savePlace({ uid }, { placeId, address, ...fields }) {
  const reference = getReference("places", placeId);
  await runTransaction(async (transaction) => {
    await readUser(transaction, uid);
    const [storedPlace] = await readRecords(transaction, [reference]);
    if (storedPlace) assertOwnPlace(storedPlace, uid);
    else await assertBelowPlaceLimit(transaction, uid);
    const watchedMembers = storedPlace ? await readWatchedMembers(transaction, placeId) : [];

    const place = {
      ...fields,
      id: placeId,
      ownerId: uid,
      address: address || null,
      createdAtMs: storedPlace?.createdAtMs ?? Date.now(),
    };
    transaction.set(reference, encodeRecord(place));
    for (const member of watchedMembers) {
      // Presence is missing only while the member's account is being deleted.
      if (member.presence) writePlaceAlert(transaction, place, member);
    }
  });
}

export async function deletePlace({ uid }, { placeId }) {
  const reference = getReference("places", placeId);
  await runTransaction(async (transaction) => {
    const [place] = await readRecords(transaction, [reference]);
    assertOwnPlace(place, uid);
    const watchedMembers = await readWatchedMembers(transaction, placeId);

    transaction.delete(reference);
    for (const member of watchedMembers) deletePlaceAlert(transaction, member);
  });
}

/** Sets the alert directions for one member at one place. With both off, the alert is deleted. */
export async function setPlaceAlert({ uid }, placeAlert) {
  const { placeId, memberId, onArrive, onLeave } = placeAlert;
  await runTransaction(async (transaction) => {
    const [place, presence, memberUser] = await readRecords(transaction, [
      getReference("places", placeId),
      getReference("presence", memberId),
      getReference("users", memberId),
    ]);
    assertOwnPlace(place, uid);
    await assertConnected(transaction, uid, memberId);
    if (!memberUser) throw createRefusal("not-connected");

    if (onArrive || onLeave) writePlaceAlert(transaction, place, { placeAlert, presence });
    else deletePlaceAlert(transaction, { placeAlert, presence });
  });
}
