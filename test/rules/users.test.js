import { deleteField, doc, updateDoc } from "firebase/firestore";
import { SUPPORTED_LANGUAGES } from "../../functions/domain/languages.js";
import { MAX_PERSON_NAME_LENGTH } from "../../functions/domain/limits.js";
import {
  getClient,
  seedDocuments,
  setUpRulesProject,
  testRulePairs,
} from "../support/rulesProject.js";

setUpRulesProject();

async function updateUser({ uid = "alice", ...fields }) {
  await seedDocuments({
    "users/alice": {
      displayName: "Alice",
      avatarInitials: "A",
      language: "en",
      sharingEnabled: false,
      inviteCode: "K7QM4XPD",
      pushTokens: [],
    },
  });
  await updateDoc(doc(getClient(uid), "users/alice"), { displayName: "Alicia", ...fields });
}

describe("updating a User", () => {
  testRulePairs(updateUser, [
    ["needs a sign-in", {}, { uid: null }],
    ["is for its owner", {}, { uid: "bob" }],
    ["cannot add a role", {}, { role: "admin" }],
    ["cannot add a plan", {}, { plan: "premium" }],
    ["cannot change inviteCode", {}, { inviteCode: "AAAAAAAA" }],
    ["cannot change pushTokens", {}, { pushTokens: ["ios:token"] }],
    ["cannot remove displayName", {}, { displayName: deleteField() }],
    ["needs a non-empty name", { displayName: "李" }, { displayName: "" }],
    ["needs a non-blank name", { displayName: "A B" }, { displayName: "   " }],
    ["needs a string name", { displayName: "7" }, { displayName: 7 }],
    [
      "limits the name in code points",
      { displayName: "💖".repeat(MAX_PERSON_NAME_LENGTH) },
      { displayName: "a".repeat(MAX_PERSON_NAME_LENGTH + 1) },
    ],
    ["refuses control characters", { displayName: "A B" }, { displayName: "A\nB" }],
    ["refuses bidi overrides", { displayName: "A\u200DB" }, { displayName: "A\u202EB" }],
    ["refuses bidi isolates", { displayName: "A\u200CB" }, { displayName: "A\u2067B" }],
    ["needs initials", { avatarInitials: "👨‍👩‍👧🇩🇪" }, { avatarInitials: "" }],
    ["needs a boolean sharingEnabled", { sharingEnabled: true }, { sharingEnabled: "true" }],
    ...SUPPORTED_LANGUAGES.map((language) => [
      `accepts language ${language} only without a region`,
      { language },
      { language: `${language}-XX` },
    ]),
  ]);
});
