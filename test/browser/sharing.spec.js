import { doc, getDoc } from "firebase/firestore/lite";
import { SECOND_MS } from "../../functions/domain/time.js";
import { expireRecords } from "../../functions/expiry/expireRecords.js";
import { activateShare, pauseShare } from "../../src/services/shareService.js";
import { connectUsers, getAdminFirestore } from "../support/emulator.js";
import { expect, test } from "./support/appFixtures.js";
import {
  NODE_DEVICE_ID,
  getPointNorthOfHome,
  readFix,
  readShare,
  reportFix,
  saveHome,
  shareFromNodeClient,
} from "./support/serverState.js";

async function expectPaused(viewerPhone, member) {
  await expect(viewerPhone.findMapRow(member.displayName)).toContainText("Paused");
  await expect(viewerPhone.findPin(member)).toHaveCount(0);
}

function expectTrackingStopped(phone) {
  return expect.poll(async () => (await phone.getState()).backgroundModes).toEqual([]);
}

function expectFixDenied(viewer, member) {
  const read = getDoc(doc(viewer.firebase.liteFirestore, "locationFixes", member.uid));
  return expect(read).rejects.toMatchObject({ code: "permission-denied" });
}

test.beforeEach(({ alice, bob }) => connectUsers(alice, bob));

test("acceptance check 3: turning sharing on shows a pin with the battery level within 30 s", async ({
  openApp,
  alice,
  carol,
}) => {
  const { code } = await alice.call("getInviteCode");
  await carol.call("acceptInvite", { code, shouldShareLocation: false });
  const alicePhone = await openApp(alice);
  const carolPhone = await openApp(carol, { phoneState: { batteryPct: 56 } });

  await carolPhone.toggleSharing();
  await expect(carolPhone.findSwitch("Alice can see me")).toBeChecked();
  await carolPhone.pressButton("Share with 1 person");

  await expect(alicePhone.findPin(carol)).toHaveAccessibleName("Carol, Now, Battery 56%", {
    timeout: 30 * SECOND_MS,
  });
  await expect(alicePhone.findPin(carol)).toBeInViewport();
  await expect(alicePhone.findMapRow("Carol")).toContainText("56%");
});

test("acceptance check 4: pausing shows “Paused” and removes the pin", async ({
  openApp,
  alice,
  bob,
}) => {
  const alicePhone = await openApp(alice);
  const bobPhone = await openApp(bob);
  await bobPhone.startSharing();
  await expect(alicePhone.findPin(bob)).toBeVisible();

  await bobPhone.toggleSharing();

  await expectPaused(alicePhone, bob);
  await expectTrackingStopped(bobPhone);
  expect(await readFix(bob)).toBeNull();
});

test("the pin returns after a pause and an immediate resume", async ({ openApp, alice, bob }) => {
  await shareFromNodeClient(bob, alice);
  await reportFix(bob, 500);
  const phone = await openApp(alice);
  await expect(phone.findPin(bob)).toBeVisible();

  await pauseShare(bob.firebase, bob.uid);
  await activateShare(bob.firebase, bob.uid, { deviceId: NODE_DEVICE_ID, viewerIds: [alice.uid] });
  await reportFix(bob, 500, { batteryPct: 41 });

  await expect(phone.findPin(bob)).toHaveAccessibleName(/Battery 41%/);
});

test("a phone keeps uploading from the background", async ({ openApp, alice, bob }) => {
  await saveHome(alice);
  const alicePhone = await openApp(alice);
  const bobPhone = await openApp(bob, {
    phoneState: { position: { ...getPointNorthOfHome(500), accuracyM: 10 } },
  });
  await bobPhone.startSharing();
  await expect(alicePhone.findPin(bob)).toBeVisible();
  await expect(alicePhone.findMapRow("Bob")).not.toContainText("At Home");

  await bobPhone.setForeground(false);
  await bobPhone.moveAfterThrottle(getPointNorthOfHome(50));

  await expect(alicePhone.findMapRow("Bob")).toContainText("At Home");
});

test("revoking the location permission turns sharing off and shows the banner", async ({
  openApp,
  alice,
  bob,
}) => {
  const alicePhone = await openApp(alice);
  const bobPhone = await openApp(bob);
  await bobPhone.startSharing();
  await expect(alicePhone.findPin(bob)).toBeVisible();

  await bobPhone.changeSystemSettings({ locationPermission: "denied" });

  await expect(bobPhone.findText("Sharing is off – permission needed")).toBeVisible();
  await expectPaused(alicePhone, bob);
  expect(await readShare(bob)).toMatchObject({ state: "off" });
});

test("a second device takes over reporting, and the first one stops", async ({
  openApp,
  alice,
  bob,
}) => {
  const bobPhone = await openApp(bob, { phoneState: { batteryPct: 70 } });
  await bobPhone.startSharing();
  const bobTablet = await openApp(bob, { phoneState: { batteryPct: 35 } });
  const alicePhone = await openApp(alice);
  await expect(bobTablet.findText("Sharing from another device")).toBeVisible();
  await expect(alicePhone.findPin(bob)).toHaveAccessibleName(/Battery 70%/);

  await bobTablet.pressButton("Share from this phone");
  await bobTablet.pressButton("Share with 1 person");

  await expect(alicePhone.findPin(bob)).toHaveAccessibleName(/Battery 35%/);
  await expect(bobPhone.findText("Sharing from another device")).toBeVisible();
  await expectTrackingStopped(bobPhone);
});

test("a viewer who is switched off sees “Paused” while another keeps receiving fixes", async ({
  openApp,
  alice,
  bob,
  carol,
}) => {
  await connectUsers(carol, bob);
  await shareFromNodeClient(bob, alice, carol);
  await reportFix(bob, 500);
  const alicePhone = await openApp(alice);
  const carolPhone = await openApp(carol);
  const bobPhone = await openApp(bob);
  await expect(alicePhone.findPin(bob)).toBeVisible();

  await bobPhone.sharingStatus.click();
  await bobPhone.findSwitch("Alice can see me").click();
  await bobPhone.answerDialog("Hide everything");

  await expectPaused(alicePhone, bob);
  await reportFix(bob, 600, { batteryPct: 41 });
  await expect(carolPhone.findPin(bob)).toHaveAccessibleName(/Battery 41%/);
  await expectFixDenied(alice, bob);
});

test("a timed share ends at its expiry", async ({ openApp, alice, bob }) => {
  const alicePhone = await openApp(alice);
  const bobPhone = await openApp(bob);
  await bobPhone.toggleSharing();
  await bobPhone.findRadio("For 1 hour").click();
  await bobPhone.pressButton("Share with 1 person");
  await expect(alicePhone.findPin(bob)).toBeVisible();

  // The emulator's clock cannot advance, so the expiry moves instead.
  await getAdminFirestore()
    .doc(`shares/${bob.uid}`)
    .update({ expiresAt: new Date(Date.now() + SECOND_MS) });

  await expect(bobPhone.sharingStatus).toContainText("Paused");
  await expectTrackingStopped(bobPhone);
  await expectFixDenied(alice, bob);
  // The emulator runs no scheduled function.
  await expireRecords();
  expect(await readShare(bob)).toMatchObject({ state: "paused" });
  await expectPaused(alicePhone, bob);
});
