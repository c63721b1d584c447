import { arrayRemove, deleteField, doc, serverTimestamp, updateDoc } from "firebase/firestore";
import { MAX_CONNECTIONS } from "../../functions/domain/limits.js";
import {
  getClient,
  getDateInMinutes,
  seedDocuments,
  setUpRulesProject,
  testRulePairs,
} from "../support/rulesProject.js";

setUpRulesProject();

async function updateShare({ uid = "alice", ...fields }) {
  await seedDocuments({
    "shares/alice": {
      userId: "alice",
      state: "off",
      viewerIds: ["bob"],
      sosExcludedUserIds: ["bob"],
      reportingDeviceId: null,
      expiresAt: null,
      updatedAt: getDateInMinutes(-1),
    },
  });
  await updateDoc(doc(getClient(uid), "shares/alice"), {
    state: "active",
    reportingDeviceId: "phone",
    updatedAt: serverTimestamp(),
    ...fields,
  });
}

function createUserIds(count) {
  return Array.from({ length: count }, (_, index) => `user${index}`);
}

describe("updating a Share", () => {
  testRulePairs(updateShare, [
    ["needs a sign-in", {}, { uid: null }],
    ["is for its owner, not a viewer", {}, { uid: "bob" }],
    ["cannot add a role", {}, { role: "owner" }],
    ["cannot change userId", { userId: "alice" }, { userId: "bob" }],
    ["needs a known state", { state: "paused" }, { state: "hidden" }],
    [
      "needs a reporting device while active",
      { state: "off", reportingDeviceId: null },
      { state: "active", reportingDeviceId: null },
    ],
    [
      "limits the length of reportingDeviceId",
      { reportingDeviceId: "d".repeat(64) },
      { reportingDeviceId: "d".repeat(65) },
    ],
    ["needs a non-empty reportingDeviceId", { reportingDeviceId: "d" }, { reportingDeviceId: "" }],
    [
      "refuses other characters in reportingDeviceId",
      { reportingDeviceId: "a_b-1" },
      { reportingDeviceId: "a b" },
    ],
    ["needs a timestamp expiresAt", { expiresAt: getDateInMinutes(60) }, { expiresAt: 60 }],
    ["cannot remove expiresAt", { expiresAt: null }, { expiresAt: deleteField() }],
    ["needs the server's time in updatedAt", {}, { updatedAt: getDateInMinutes(1) }],
  ]);
});

describe.each(["viewerIds", "sosExcludedUserIds"])("updating %s", (field) => {
  testRulePairs(
    (value) => updateShare({ [field]: value }),
    [
      ["needs a list", arrayRemove("bob"), "bob"],
      ["limits the count", createUserIds(MAX_CONNECTIONS), createUserIds(MAX_CONNECTIONS + 1)],
      ["limits the length of an id", ["u".repeat(128)], ["u".repeat(129)]],
      ["refuses a path as an id", ["bob"], ["bob/carol"]],
      ["refuses a map as an id", ["bob"], [{ uid: "bob" }]],
    ],
  );
});
