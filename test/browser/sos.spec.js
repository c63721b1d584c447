import { pauseShare } from "../../src/services/shareService.js";
import { connectUsers } from "../support/emulator.js";
import { expect, test } from "./support/appFixtures.js";
import { HOME, readFix, readShare } from "./support/serverState.js";

const SOS_TITLE = "Alice sent an SOS";

test.beforeEach(({ alice, bob }) => connectUsers(alice, bob));

test("acceptance check 10: holding SOS pushes the location to members and places no call or message", async ({
  openApp,
  alice,
  bob,
  carol,
}) => {
  await connectUsers(alice, carol);
  const memberPhones = [await openApp(bob), await openApp(carol)];
  const alicePhone = await openApp(alice);
  const requests = alicePhone.recordRequests();
  await alicePhone.pressButton("SOS");
  await expect(alicePhone.findText("Not a call to emergency services")).toBeVisible();

  await alicePhone.holdSosButton();

  await expect(alicePhone.findText("SOS sent")).toBeVisible();
  for (const phone of memberPhones) {
    await expect
      .poll(phone.getPushes)
      .toMatchObject([{ title: SOS_TITLE, data: { type: "sos", memberId: alice.uid, ...HOME } }]);
    await expect(phone.findText(SOS_TITLE)).toBeVisible();
    await expect(phone.findPin(alice)).toContainText("SOS");
  }
  // The system log holds every URL, message and share that the app passed to the OS.
  expect(await alicePhone.getSystemLog()).toEqual([]);
  const urls = requests.map((request) => request.url());
  expect(urls.filter((url) => !url.includes("//127.0.0.1:"))).toEqual([]);
});

async function sendSosWhilePaused(openApp, alice, bob) {
  await pauseShare(alice.firebase, alice.uid);
  const bobPhone = await openApp(bob);
  const alicePhone = await openApp(alice);
  await alicePhone.pressButton("SOS");
  await alicePhone.holdSosButton();
  await expect(bobPhone.findPin(alice)).toBeVisible();
  return { alicePhone, bobPhone };
}

test("the sender sees who has acknowledged the SOS", async ({ openApp, alice, bob }) => {
  const { alicePhone, bobPhone } = await sendSosWhilePaused(openApp, alice, bob);

  await bobPhone.pressButton("I’ve seen this");
  await expect(alicePhone.findText("Seen by Bob")).toBeVisible();
});

test("cancelling an SOS sent while paused restores the pause", async ({ openApp, alice, bob }) => {
  const { alicePhone, bobPhone } = await sendSosWhilePaused(openApp, alice, bob);

  await alicePhone.pressButton("Cancel SOS");
  await alicePhone.answerDialog("Cancel SOS");

  await expect(bobPhone.findMapRow("Alice")).toContainText("Paused");
  await expect(bobPhone.findPin(alice)).toHaveCount(0);
  await bobPhone.openInbox();
  await expect(bobPhone.findRow(SOS_TITLE)).toContainText("Ended");
  await expect.poll(() => readFix(alice)).toBeNull();
  expect(await readShare(alice)).toMatchObject({ state: "paused" });
});

test("an SOS held offline survives a restart and is sent on reconnect", async ({
  openApp,
  alice,
  bob,
}) => {
  const bobPhone = await openApp(bob);
  const alicePhone = await openApp(alice);
  await expect(alicePhone.findMapRow("Bob")).toBeVisible();
  await alicePhone.setOnline(false);
  await alicePhone.pressButton("SOS");
  await alicePhone.holdSosButton();
  await expect(alicePhone.findText("Not sent yet, retrying")).toBeVisible();

  await alicePhone.restartApp();
  await expect(alicePhone.findText("Not sent yet, retrying")).toBeVisible();
  expect(await bobPhone.getPushes()).toEqual([]);
  await alicePhone.setOnline(true);

  await expect(alicePhone.findText("SOS sent")).toBeVisible();
  await expect(bobPhone.findPin(alice)).toContainText("SOS");
  await expect.poll(bobPhone.listPushTitles).toEqual([SOS_TITLE]);
});
