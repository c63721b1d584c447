import { doc, updateDoc } from "firebase/firestore";
import {
  getClient,
  seedDocuments,
  setUpRulesProject,
  testRulePairs,
} from "../support/rulesProject.js";

setUpRulesProject();

describe("updating a Connection", () => {
  async function updateConnection({ uid = "alice", ...fields }) {
    const path = "connections/alice_bob";
    await seedDocuments({
      [path]: { ownerId: "alice", memberId: "bob", status: "pending", nickname: "Bro" },
    });
    await updateDoc(doc(getClient(uid), path), { nickname: "Sis", ...fields });
  }

  testRulePairs(updateConnection, [
    ["needs a sign-in", {}, { uid: null }],
    ["is for its owner, not its member", {}, { uid: "bob" }],
    ["cannot accept it", {}, { status: "accepted" }],
    ["cannot change the owner", {}, { ownerId: "mallory" }],
    ["cannot change the member", {}, { memberId: "carol" }],
    ["cannot add a role", {}, { role: "owner" }],
    ["clears a nickname with null", { nickname: null }, { nickname: "" }],
    ["needs a string nickname", { nickname: "💖✨" }, { nickname: 7 }],
    ["limits the nickname", { nickname: "n".repeat(30) }, { nickname: "n".repeat(31) }],
  ]);
});

describe("updating an AlertEvent", () => {
  async function updateAlertEvent({ uid = "alice", ...fields }) {
    const path = "alertEvents/event1";
    await seedDocuments({
      [path]: { recipientId: "alice", memberId: "bob", type: "arrive", read: false },
    });
    await updateDoc(doc(getClient(uid), path), { read: true, ...fields });
  }

  testRulePairs(updateAlertEvent, [
    ["needs a sign-in", {}, { uid: null }],
    ["is for its recipient, not its member", {}, { uid: "bob" }],
    ["changes nothing but read", {}, { type: "sos" }],
    ["needs a boolean read", { read: true }, { read: 1 }],
  ]);
});
