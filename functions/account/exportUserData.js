import { Timestamp } from "firebase-admin/firestore";
import { buildQuery, getReference } from "../database/references.js";

async function readDocument(collectionName, id) {
  return (await getReference(collectionName, id).get()).data() ?? null;
}

async function readDocuments(collectionName, filters) {
  return (await buildQuery(collectionName, filters).get()).docs.map((snapshot) => snapshot.data());
}

// The geometry in each entry belongs to the owner of the place, so it is omitted.
async function readPresenceSummary(uid) {
  const presence = await readDocument("presence", uid);
  return Object.values(presence?.places ?? {}).map(({ ownerId, placeName, inside, changedAt }) => ({
    ownerId,
    placeName,
    inside,
    changedAt,
  }));
}

function replaceTimestamp(key, value) {
  return value instanceof Timestamp ? value.toDate().toISOString() : value;
}

/** Returns the caller's data as a JSON value, with times in ISO 8601. */
export async function exportUserData({ uid, email }) {
  const reads = {
    profile: readDocument("users", uid),
    share: readDocument("shares", uid),
    locationFix: readDocument("locationFixes", uid),
    sosSession: readDocument("sosSessions", uid),
    connections: readDocuments("connections", { ownerId: uid }),
    invites: readDocuments("invites", { inviterId: uid }),
    places: readDocuments("places", { ownerId: uid }),
    placeAlerts: readDocuments("placeAlerts", { ownerId: uid }),
    placeAlertsAboutMe: readDocuments("placeAlerts", { memberId: uid }),
    presence: readPresenceSummary(uid),
    alertEvents: readDocuments("alertEvents", { recipientId: uid }),
  };
  const sections = await Promise.all(
    Object.entries(reads).map(async ([name, read]) => [name, await read]),
  );
  const userData = { exportedAt: Timestamp.now(), email, ...Object.fromEntries(sections) };
  return JSON.parse(JSON.stringify(userData, replaceTimestamp));
}
