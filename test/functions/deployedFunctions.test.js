import { doc, serverTimestamp, setDoc, updateDoc } from "firebase/firestore/lite";
import {
  createTestClient,
  createTestUser,
  disposeTestUsers,
  getAdminFirestore,
  waitUntil,
} from "../support/emulator.js";

// These tests go through the Functions emulator, to check the transport and the trigger bindings.

let alice, bob;

// acceptInvite would fire onShareUpdated, which could then do the work of the trigger under test.
function seedConnection(owner, member, memberDisplayName) {
  return getAdminFirestore().doc(`connections/${owner.uid}_${member.uid}`).set({
    ownerId: owner.uid,
    memberId: member.uid,
    status: "accepted",
    nickname: null,
    memberDisplayName,
    memberShareState: "paused",
    memberSosId: null,
  });
}

beforeEach(async () => {
  alice = await createTestUser({ displayName: "Alice" });
  bob = await createTestUser({ displayName: "Bob" });
  await Promise.all([seedConnection(alice, bob, "Bob"), seedConnection(bob, alice, "Alice")]);
});

afterAll(disposeTestUsers);

function getBobReference(collectionName) {
  return doc(bob.firebase.liteFirestore, collectionName, bob.uid);
}

function activateShare() {
  return updateDoc(getBobReference("shares"), {
    state: "active",
    viewerIds: [alice.uid],
    reportingDeviceId: "phone",
    updatedAt: serverTimestamp(),
  });
}

/** Returns the value of `field` in Alice's Connection once it differs from `initialValue`. */
function waitForConnectionChange(field, initialValue) {
  const reference = getAdminFirestore().doc(`connections/${alice.uid}_${bob.uid}`);
  return waitUntil(async () => {
    const value = (await reference.get()).get(field);
    return value !== initialValue && value;
  });
}

test("a refusal reaches the client with its code and reason", async () => {
  await expect(createTestClient().call("createInvite", { channel: "link" })).rejects.toMatchObject({
    code: "functions/unauthenticated",
    details: { reason: "not-signed-in" },
  });
});

test("a Share update reaches the Connection", async () => {
  await activateShare();
  expect(await waitForConnectionChange("memberShareState", "paused")).toBe("active");
});

test("a display name update reaches the Connection", async () => {
  await updateDoc(getBobReference("users"), { displayName: "李明" });
  expect(await waitForConnectionChange("memberDisplayName", "Bob")).toBe("李明");
});

test("an SOS reaches the Connection", async () => {
  await bob.call("startSos", { sosId: "sos1", deviceId: "phone", fix: undefined });
  expect(await waitForConnectionChange("memberSosId", null)).toBe("sos1");
});

test("a fix write reaches the recording push gateway", async () => {
  const token = `ios:${crypto.randomUUID()}`;
  await getAdminFirestore()
    .doc(`users/${alice.uid}`)
    .update({ pushTokens: [token] });
  await activateShare();
  await setDoc(getBobReference("locationFixes"), {
    userId: bob.uid,
    deviceId: "phone",
    lat: 40,
    lng: -75,
    accuracyM: 10,
    batteryPct: 5,
    recordedAt: new Date(),
    sos: false,
  });

  const pushes = getAdminFirestore()
    .collection("devPushes")
    .where("tokens", "array-contains", token);
  const push = await waitUntil(async () => (await pushes.get()).docs[0]);
  expect(push.get("payload.data")).toEqual({ type: "lowBattery", memberId: bob.uid });
});
