import { getDistanceM } from "../../functions/domain/geometry.js";
import { MINUTE_MS } from "../../functions/domain/time.js";
import { connectUsers } from "../support/emulator.js";
import { expect, test } from "./support/appFixtures.js";
import {
  HOME,
  listRecordsByField,
  getPointNorthOfHome,
  readFix,
  reportFix,
  saveHome,
  shareFromNodeClient,
  watchHome,
} from "./support/serverState.js";

/** Returns the distance from HOME of each fix that `requests` sent to Firestore, in order. */
function listUploadDistancesM(requests) {
  return requests
    .filter((request) => request.url().includes("documents:commit"))
    .flatMap((request) => request.postDataJSON().writes)
    .filter(({ update }) => update?.name.includes("/locationFixes/"))
    .map(({ update: { fields } }) => ({ lat: fields.lat.doubleValue, lng: fields.lng.doubleValue }))
    .map((coordinate) => Math.round(getDistanceM(HOME, coordinate)));
}

test.beforeEach(({ alice, bob }) => connectUsers(alice, bob));

test("acceptance check 11: only the newest offline fix is uploaded on reconnect", async ({
  openApp,
  bob,
}) => {
  const phone = await openApp(bob);
  const requests = phone.recordRequests();
  await phone.startSharing();
  await expect.poll(() => readFix(bob)).toMatchObject(HOME);

  await phone.setOnline(false);
  await expect(phone.findText("You’re offline")).toBeVisible();
  for (const distanceM of [500, 50, 600])
    await phone.moveAfterThrottle(getPointNorthOfHome(distanceM));
  await phone.setOnline(true);

  await expect.poll(() => readFix(bob)).toMatchObject(getPointNorthOfHome(600));
  // Uploads are sequential, so any replayed fix would precede this one.
  await phone.moveAfterThrottle(getPointNorthOfHome(900));
  await expect.poll(() => readFix(bob)).toMatchObject(getPointNorthOfHome(900));
  await expect.poll(() => listUploadDistancesM(requests)).toEqual([0, 600, 900]);
});

test("passing through a place while offline gives no event", async ({ openApp, alice, bob }) => {
  await watchHome(alice, bob);
  const position = { ...getPointNorthOfHome(900), accuracyM: 10 };
  const phone = await openApp(bob, { phoneState: { position } });
  await phone.startSharing();
  await expect.poll(() => readFix(bob)).toMatchObject(position);

  await phone.setOnline(false);
  for (const distanceM of [500, 50, 600])
    await phone.moveAfterThrottle(getPointNorthOfHome(distanceM));
  await phone.setOnline(true);
  await expect.poll(() => readFix(bob)).toMatchObject(getPointNorthOfHome(600));
  // The low-battery event shows that the trigger has processed a later fix.
  await phone.setBattery(5);
  await phone.moveAfterThrottle(getPointNorthOfHome(900));

  const listEventTypes = async () =>
    (await listRecordsByField("alertEvents", "recipientId", alice.uid))
      .map(({ type }) => type)
      .sort();
  await expect.poll(listEventTypes).toEqual(["accepted", "lowBattery"]);
});

test("an offline cold start shows the last-known people and places", async ({
  openApp,
  alice,
  bob,
}) => {
  await saveHome(alice);
  await shareFromNodeClient(bob, alice);
  await reportFix(bob, 50, { recordedAtMs: Date.now() - 12 * MINUTE_MS });
  const phone = await openApp(alice);
  await expect(phone.findMapRow("Bob")).toContainText("At Home");

  await phone.restartApp({ isOnline: false });

  await expect(phone.findText("You’re offline")).toBeVisible();
  await expect(phone.findPin(bob)).toBeVisible();
  await expect(phone.findMapRow("Bob")).toContainText(/At Home · 1[2-4] min ago/);
  await phone.openTab("Places");
  await expect(phone.findRow("Home")).toContainText("150 m");
});

test("a pause made offline survives a restart, and the queued fix is discarded", async ({
  openApp,
  alice,
  bob,
}) => {
  const alicePhone = await openApp(alice);
  const bobPhone = await openApp(bob);
  const requests = bobPhone.recordRequests();
  await bobPhone.startSharing();
  await expect(alicePhone.findPin(bob)).toBeVisible();

  await bobPhone.setOnline(false);
  await bobPhone.setPosition(getPointNorthOfHome(500));
  await bobPhone.toggleSharing();
  await expect(bobPhone.sharingStatus).toContainText("Not in effect yet");
  await bobPhone.restartApp();
  await expect(bobPhone.sharingStatus).toContainText("Not in effect yet");
  await bobPhone.moveAfterThrottle(getPointNorthOfHome(600));
  await bobPhone.setOnline(true);

  await expect(bobPhone.sharingStatus).toContainText("Paused");
  await expect(alicePhone.findMapRow("Bob")).toContainText("Paused");
  await expect(alicePhone.findPin(bob)).toHaveCount(0);
  expect(listUploadDistancesM(requests)).toEqual([0]);
});
