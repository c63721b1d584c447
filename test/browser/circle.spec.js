import { DEMO_PLACES } from "../../dev/demo/geography.js";
import { connectUsers } from "../support/emulator.js";
import { EMPTY_CIRCLE_TEXT, EMPTY_MAP_TEXT, expect, test } from "./support/appFixtures.js";
import {
  listRecordsByField,
  reportFix,
  shareFromNodeClient,
  watchHome,
} from "./support/serverState.js";

test.beforeEach(async ({ alice, bob }) => {
  await connectUsers(alice, bob);
  await shareFromNodeClient(bob, alice);
  await reportFix(bob, 500);
});

test("acceptance check 8: a nickname shows only to the person who set it", async ({
  openApp,
  alice,
  bob,
}) => {
  const alicePhone = await openApp(alice);
  await alicePhone.openTab("Circle");

  await alicePhone.pressButton("Options for Bob");
  await alicePhone.pressButton("Rename");
  await alicePhone.fillField("Nickname", "Sis");
  await alicePhone.pressButton("Save");

  await expect(alicePhone.findCircleRow("Sis")).toBeVisible();
  await alicePhone.openTab("Map");
  await expect(alicePhone.findPin(bob)).toContainText("Sis");
  await expect(alicePhone.findMapRow("Sis")).toBeVisible();
  const bobPhone = await openApp(bob);
  await expect(bobPhone.findMapRow("Alice")).toBeVisible();
  await bobPhone.openTab("Settings");
  await expect(bobPhone.findRow(bob.email)).toContainText("Bob");
});

test("acceptance check 9: removal hides both people from each other and deletes the alerts", async ({
  openApp,
  alice,
  bob,
}) => {
  await watchHome(alice, bob);
  await shareFromNodeClient(alice, bob);
  await reportFix(alice, 300);
  const alicePhone = await openApp(alice);
  const bobPhone = await openApp(bob);
  await expect(alicePhone.findPin(bob)).toBeVisible();
  await expect(bobPhone.findPin(alice)).toBeVisible();
  await alicePhone.openTab("Places");
  await expect(alicePhone.findRow("Home")).toContainText("2 alerts");

  await alicePhone.openTab("Circle");
  await alicePhone.pressButton("Options for Bob");
  await alicePhone.pressButton("Remove from circle");
  await alicePhone.answerDialog("Remove");

  await expect(alicePhone.findText(EMPTY_CIRCLE_TEXT)).toBeVisible();
  await expect(alicePhone.findPin(bob)).toHaveCount(0);
  await expect(bobPhone.findText(EMPTY_MAP_TEXT)).toBeVisible();
  await expect(bobPhone.findPin(alice)).toHaveCount(0);
  await bobPhone.openTab("Circle");
  await expect(bobPhone.findText(EMPTY_CIRCLE_TEXT)).toBeVisible();
  await alicePhone.openTab("Places");
  await expect(alicePhone.findRow("Home")).toContainText("No alerts");
  expect(await listRecordsByField("placeAlerts", "ownerId", alice.uid)).toEqual([]);
  expect(await bobPhone.getPushes()).toEqual([]);
});

async function openDetailAtSchool(openApp, viewer, member) {
  await reportFix(member, 0, { ...DEMO_PLACES.school.coordinate, batteryPct: 64, charging: true });
  const phone = await openApp(viewer, { hasStreets: true });
  await phone.findPin(member).getByText(member.displayName).click();
  return phone;
}

test("Member detail describes the latest fix", async ({ openApp, alice, bob }) => {
  const phone = await openDetailAtSchool(openApp, alice, bob);

  const age = /(Now|[12] min ago)\s*Updated/;
  for (const text of ["Page St", "Sharing", age, /± \d+\sft/, /64%\s*Charging/]) {
    await expect(phone.memberDetail).toContainText(text);
  }
});

test("Navigate opens directions to the latest fix", async ({ openApp, alice, bob }) => {
  const phone = await openDetailAtSchool(openApp, alice, bob);

  await phone.pressButton(/^Navigate/);

  await expect
    .poll(phone.getSystemLog)
    .toEqual([{ type: "directions", ...DEMO_PLACES.school.coordinate }]);
});

test("a new display name reaches connections", async ({ openApp, alice, bob }) => {
  const alicePhone = await openApp(alice);
  const bobPhone = await openApp(bob);

  await bobPhone.openTab("Settings");
  await bobPhone.pressRow(bob.email);
  await bobPhone.fillField("Your name", "Robert");
  await bobPhone.pressButton("Save");

  await expect(alicePhone.findMapRow("Robert")).toBeVisible();
  await expect(alicePhone.findPin(bob)).toContainText("Robert");
});
