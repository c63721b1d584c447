import { connectUsers } from "../support/emulator.js";
import { expect, test } from "./support/appFixtures.js";
import { HOME, listRecordsByField, saveHome, watchHome } from "./support/serverState.js";

async function savePlaceAs(phone, name) {
  await phone.fillField("Place name", name);
  await phone.pressButton("Save place");
  await expect(phone.findButton("Delete place")).toBeVisible();
}

function listPlaces(owner) {
  return listRecordsByField("places", "ownerId", owner.uid);
}

test("a long press adds a place at the pressed point", async ({ openApp, alice }) => {
  const phone = await openApp(alice, { hasStreets: true });
  await phone.openTab("Places");
  await phone.pressButton("Add place");
  const addressHint = phone.findText(/^Near /);
  await expect(addressHint).toContainText("Clayton St");
  await phone.waitForMap();

  // The editor opens centered on the phone's position; this point is north-west of the center.
  await phone.page.mouse.move(60, 160);
  await phone.page.mouse.down();
  await expect(addressHint).not.toContainText("Clayton St");
  await phone.page.mouse.up();
  await savePlaceAs(phone, "Mum's & Dad's");

  await phone.goBack();
  await expect(phone.findRow("Mum's & Dad's")).toContainText("150 m · No alerts");
  const [place] = await listPlaces(alice);
  expect(place.lat).toBeGreaterThan(HOME.lat);
  expect(place.lng).toBeLessThan(HOME.lng);
});

test("an address search adds a place at that address", async ({ openApp, alice }) => {
  const phone = await openApp(alice, { hasStreets: true });
  await phone.openTab("Places");
  await phone.pressButton("Add place");

  await phone.fillField("Search an address", "1563 Page St");
  await phone.findField("Search an address").press("Enter");
  await expect(phone.findText(/^Near Page St/)).toBeVisible();
  await savePlaceAs(phone, "School");

  await expect(phone.findText("Page St · 150 m")).toBeVisible();
  expect(await listPlaces(alice)).toMatchObject([{ name: "School", address: "Page St" }]);
});

test("editing a place changes its name and radius", async ({ openApp, alice }) => {
  await saveHome(alice);
  const phone = await openApp(alice);
  await phone.openTab("Places");
  await phone.pressRow("Home");

  await phone.pressButton("Edit place");
  // A click selects the midpoint of the slider's range of 100 to 2,000 m.
  await phone.page.getByRole("slider", { name: "Radius" }).click();
  await savePlaceAs(phone, "Cabin");

  await phone.goBack();
  await expect(phone.findRow("Cabin")).toContainText(/1,?050\sm/);
  expect(await listPlaces(alice)).toMatchObject([{ ...HOME, name: "Cabin", radiusM: 1050 }]);
});

test("deleting a place deletes its alerts", async ({ openApp, alice, bob }) => {
  await connectUsers(alice, bob);
  await watchHome(alice, bob);
  const bobPhone = await openApp(bob);
  await bobPhone.sharingStatus.click();
  await expect(bobPhone.findText(/Has alerts about you at Home/)).toBeVisible();
  const alicePhone = await openApp(alice);

  await alicePhone.openTab("Places");
  await alicePhone.pressRow("Home");
  await alicePhone.pressButton("Delete place");
  await alicePhone.answerDialog("Delete");

  await expect(alicePhone.findText("No places yet")).toBeVisible();
  await expect(bobPhone.findText(/Has alerts about you/)).toHaveCount(0);
});
