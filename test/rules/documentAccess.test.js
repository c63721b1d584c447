import {
  collection,
  deleteDoc,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import {
  getClient,
  isAllowed,
  seedDocuments,
  setUpRulesProject,
  testRulePairs,
} from "../support/rulesProject.js";

setUpRulesProject();

// Alice's documents. Where one names a member, that is Bob.
const READABLE_DOCUMENTS = {
  "users/alice": {
    displayName: "Alice",
    avatarInitials: "A",
    language: "en",
    sharingEnabled: true,
  },
  "shares/alice": { state: "active", viewerIds: ["bob"] },
  "sosSessions/alice": { active: true, recipientIds: ["bob"] },
  "connections/alice_bob": { ownerId: "alice", memberId: "bob", status: "accepted" },
  "invites/K7QM4XPD": { inviterId: "alice", status: "open" },
  "places/home": { ownerId: "alice", name: "Home" },
  "alertEvents/event1": { recipientId: "alice", memberId: "bob", read: false },
};
const SERVER_ONLY_DOCUMENTS = {
  "presence/alice": { places: {} },
  "deletedUsers/alice": { isComplete: false },
  "codeAttempts/alice": { attempts: [] },
  "unknownCollection/alice": { ownerId: "alice" },
};
const PLACE_ALERT_PATH = "placeAlerts/home_bob";
const DOCUMENTS = {
  ...READABLE_DOCUMENTS,
  ...SERVER_ONLY_DOCUMENTS,
  [PLACE_ALERT_PATH]: { ownerId: "alice", memberId: "bob", onArrive: true },
};

beforeEach(() => seedDocuments(DOCUMENTS));

function readDocument(uid, path) {
  return getDocFromServer(doc(getClient(uid), path));
}

describe.each(Object.keys(READABLE_DOCUMENTS))("reading %s", (path) => {
  testRulePairs(
    (uid) => readDocument(uid, path),
    [
      ["needs a sign-in", "alice", null],
      ["is for its owner, not a connected member", "alice", "bob"],
    ],
  );
});

describe("reading a PlaceAlert", () => {
  testRulePairs(
    (uid) => readDocument(uid, PLACE_ALERT_PATH),
    [
      ["is for its owner", "alice", null],
      ["is for the watched member", "bob", "mallory"],
    ],
  );
});

describe.each([
  ["connections", "ownerId", "alice"],
  ["invites", "inviterId", "alice"],
  ["places", "ownerId", "alice"],
  ["placeAlerts", "ownerId", "alice"],
  ["placeAlerts", "memberId", "bob"],
  ["alertEvents", "recipientId", "alice"],
])("listing %s by %s", (collectionName, field, ownUid) => {
  function listDocuments({ uid = ownUid, filters = [where(field, "==", ownUid)] }) {
    return getDocsFromServer(query(collection(getClient(uid), collectionName), ...filters));
  }

  testRulePairs(listDocuments, [
    ["is for that user", {}, { uid: "mallory" }],
    ["needs the filter", {}, { filters: [] }],
  ]);
});

describe("the owner", () => {
  test.each(Object.keys(SERVER_ONLY_DOCUMENTS))("cannot read %s", async (path) => {
    expect(await isAllowed(readDocument("alice", path))).toBe(false);
  });

  test.each(["users", "shares", "sosSessions"])("cannot list %s", async (collectionName) => {
    const ownDocuments = query(
      collection(getClient("alice"), collectionName),
      where(documentId(), "==", "alice"),
    );
    expect(await isAllowed(getDocsFromServer(ownDocuments))).toBe(false);
  });

  test.each(Object.keys(DOCUMENTS))("cannot create %s", async (path) => {
    await seedDocuments({ [path]: null });
    expect(await isAllowed(setDoc(doc(getClient("alice"), path), DOCUMENTS[path]))).toBe(false);
  });

  test.each(Object.keys(DOCUMENTS))("cannot delete %s", async (path) => {
    expect(await isAllowed(deleteDoc(doc(getClient("alice"), path)))).toBe(false);
  });

  test.each([
    ["sosSessions/alice", { active: false }],
    ["invites/K7QM4XPD", { status: "accepted" }],
    ["places/home", { name: "Work" }],
    [PLACE_ALERT_PATH, { onArrive: false }],
    ["presence/alice", { deviceId: "phone" }],
    ["deletedUsers/alice", { isComplete: true }],
    ["codeAttempts/alice", { attempts: null }],
  ])("cannot update %s", async (path, fields) => {
    expect(await isAllowed(updateDoc(doc(getClient("alice"), path), fields))).toBe(false);
  });
});
