import { addAlertEvent } from "../../functions/alerts/addAlertEvent.js";
import { MINUTE_MS } from "../../functions/domain/time.js";
import { EVENT_PAGE_SIZE } from "../../src/services/alertEventService.js";
import { connectUsers, getAdminFirestore } from "../support/emulator.js";
import { expect, test } from "./support/appFixtures.js";
import {
  listRecordsByField,
  getPointNorthOfHome,
  reportFix,
  saveHome,
  shareFromNodeClient,
  watchHome,
} from "./support/serverState.js";

const ARRIVAL_TITLE = "Bob arrived at Home";
const DEPARTURE_TITLE = "Bob left Home";
const LOW_BATTERY_TITLE = "Bob’s battery is low";

function listEvents(recipient) {
  return listRecordsByField("alertEvents", "recipientId", recipient.uid);
}

/** Moves `member` from 500 m to 50 m, `ageMs` ago, and returns the push that reaches `phone`. */
async function reportArrival(member, phone, ageMs = 0) {
  await reportFix(member, 500, { recordedAtMs: Date.now() - ageMs - MINUTE_MS });
  await reportFix(member, 50, { recordedAtMs: Date.now() - ageMs });
  await expect.poll(phone.listPushTitles).toEqual([ARRIVAL_TITLE]);
  return (await phone.getPushes())[0];
}

/** Adds arrivals at "Stop 1" (the newest) to "Stop <eventCount>". */
function addArrivalEvents(recipient, member, eventCount) {
  return getAdminFirestore().runTransaction(async (transaction) => {
    for (let eventNumber = 1; eventNumber <= eventCount; eventNumber += 1) {
      addAlertEvent(transaction, {
        type: "arrive",
        recipientId: recipient.uid,
        memberId: member.uid,
        placeName: `Stop ${eventNumber}`,
        occurredAtMs: Date.now() - eventNumber * MINUTE_MS,
      });
    }
  });
}

test.beforeEach(async ({ alice, bob }) => {
  await connectUsers(bob, alice);
  await shareFromNodeClient(bob, alice);
});

test("acceptance check 6: moving from 500 m to 50 m gives exactly one arrival event and one push", async ({
  openApp,
  alice,
  bob,
}) => {
  await saveHome(alice);
  const phone = await openApp(alice);
  await phone.openTab("Places");
  await phone.pressRow("Home");
  await phone.findSwitch("Alert when Bob arrives").click();
  await phone.goBack();
  await expect(phone.findRow("Home")).toContainText("150 m · 1 alert");

  for (const distanceM of [500, 300, 50]) await reportFix(bob, distanceM);

  await expect.poll(phone.listPushTitles).toEqual([ARRIVAL_TITLE]);
  // The battery alert shows that a later fix inside the place has been evaluated too.
  await reportFix(bob, 50, { batteryPct: 9 });
  await expect.poll(phone.listPushTitles).toEqual([LOW_BATTERY_TITLE, ARRIVAL_TITLE]);
  await phone.openTab("Map");
  await phone.openInbox();
  await expect(phone.findText(/^Bob\b/)).toHaveText([LOW_BATTERY_TITLE, ARRIVAL_TITLE]);
});

test("acceptance check 7: jitter between 140 m and 190 m gives no departure alert", async ({
  openApp,
  alice,
  bob,
}) => {
  await watchHome(alice, bob);
  const phone = await openApp(alice);
  // The arrival is old enough that the 10-minute suppression cannot hide a departure.
  await reportArrival(bob, phone, 20 * MINUTE_MS);
  await phone.openInbox();

  for (const distanceM of [140, 190, 140]) await reportFix(bob, distanceM);
  // A departure at this fix would be committed in the same transaction as its battery alert.
  await reportFix(bob, 190, { batteryPct: 9 });

  const expectedTitles = [LOW_BATTERY_TITLE, ARRIVAL_TITLE];
  await expect(phone.findText(/^Bob\b/)).toHaveText(expectedTitles);
  await expect.poll(phone.listPushTitles).toEqual(expectedTitles);
  await reportFix(bob, 260);
  await expect(phone.findText(/^Bob\b/)).toHaveText([DEPARTURE_TITLE, ...expectedTitles]);
});

test("tapping a push opens that member's detail", async ({ openApp, alice, bob }) => {
  await watchHome(alice, bob);
  const phone = await openApp(alice);
  await phone.openTab("Settings");
  await phone.setForeground(false);

  await phone.tapPush(await reportArrival(bob, phone));

  await expect(phone.memberDetail.getByRole("heading", { name: "Bob" })).toBeVisible();
  await expect(phone.memberDetail).toContainText("At Home");
});

test("tapping a push that cold-starts the app opens that member's detail", async ({
  openApp,
  alice,
  bob,
}) => {
  await watchHome(alice, bob);
  const phone = await openApp(alice);
  await phone.setForeground(false);
  const { data } = await reportArrival(bob, phone);

  await phone.restartApp({ launchTap: data, isForeground: true });

  await expect(phone.memberDetail.getByRole("heading", { name: "Bob" })).toBeVisible();
  await expect(phone.memberDetail).toContainText("At Home");
});

test("the inbox loads the events beyond its first page, newest first", async ({
  openApp,
  alice,
  bob,
}) => {
  const eventCount = EVENT_PAGE_SIZE + 5;
  await addArrivalEvents(alice, bob, eventCount);
  const phone = await openApp(alice);
  await phone.openInbox();
  const titles = phone.findText(/^Bob arrived at Stop/);

  await expect
    .poll(async () => {
      await titles.last().scrollIntoViewIfNeeded();
      return titles.allTextContents();
    })
    .toEqual(Array.from({ length: eventCount }, (_, index) => `Bob arrived at Stop ${index + 1}`));
});

test("“Mark all as read” also marks the events that are not loaded", async ({
  openApp,
  alice,
  bob,
}) => {
  await addArrivalEvents(alice, bob, EVENT_PAGE_SIZE + 5);
  const phone = await openApp(alice);

  await phone.pressButton("Alerts, unread: 9+");
  await phone.pressButton("Mark all as read");

  await expect(phone.page.getByRole("img", { name: "Unread" })).toHaveCount(0);
  await phone.goBack();
  await expect(phone.findButton("Alerts")).toBeVisible();
  expect((await listEvents(alice)).filter(({ read }) => !read)).toEqual([]);
});

test("a phone whose battery drops to 10% alerts its viewer", async ({ openApp, alice, carol }) => {
  await connectUsers(carol, alice);
  const alicePhone = await openApp(alice);
  const carolPhone = await openApp(carol, { phoneState: { batteryPct: 11 } });
  await carolPhone.startSharing();
  await expect(alicePhone.findMapRow("Carol")).toContainText("11%");

  await carolPhone.setBattery(10);
  await carolPhone.moveAfterThrottle(getPointNorthOfHome(100));

  await expect.poll(alicePhone.listPushTitles).toEqual(["Carol’s battery is low"]);
  await alicePhone.pressButton("Alerts, unread: 1");
  await expect(alicePhone.findText("Carol’s battery is low")).toBeVisible();
});
