import { SECOND_MS } from "../../functions/domain/time.js";
import { connectUsers, waitUntil } from "../support/emulator.js";
import { EMPTY_CIRCLE_TEXT, EMPTY_MAP_TEXT, expect, test } from "./support/appFixtures.js";
import {
  HOME,
  listRecordsByField,
  readFix,
  readProfile,
  readShare,
  reportFix,
  saveHome,
  shareFromNodeClient,
  watchHome,
} from "./support/serverState.js";

async function deleteAccount(phone) {
  await phone.openTab("Settings");
  await phone.pressRow("Delete account");
  await phone.fillField("Type DELETE to confirm", "DELETE");
  // The app can reach Welcome before the server has finished erasing.
  const response = phone.page.waitForResponse(/deleteUserAccount/);
  await phone.pressButton("Delete my account");
  expect((await response).ok()).toBe(true);
  await expectWelcome(phone);
}

function expectWelcome(phone) {
  return expect(phone.findButton("Create an account")).toBeVisible();
}

/** Returns the keys of the phone's storage entries whose key or value contains one of `texts`. */
async function findStorageKeys(phone, texts) {
  const entries = await phone.page.evaluate(() => Object.entries(window.sessionStorage));
  return entries
    .filter((entry) => texts.some((text) => entry.join().includes(text)))
    .map(([key]) => key);
}

test("acceptance check 12: a deleted account leaves every Circle, and its email starts empty", async ({
  openApp,
  alice,
  bob,
}) => {
  await connectUsers(alice, bob);
  await watchHome(alice, bob);
  await shareFromNodeClient(alice, bob);
  await reportFix(alice, 500);
  const bobPhone = await openApp(bob);
  const alicePhone = await openApp(alice);
  await expect(bobPhone.findPin(alice)).toBeVisible();

  await deleteAccount(alicePhone);

  await expect(bobPhone.findPin(alice)).toHaveCount(0);
  await bobPhone.openTab("Circle");
  await expect(bobPhone.findText(EMPTY_CIRCLE_TEXT)).toBeVisible();
  expect(await readProfile(alice)).toBeNull();
  expect(await readFix(alice)).toBeNull();
  expect(await listRecordsByField("places", "ownerId", alice.uid)).toEqual([]);

  await alicePhone.pressButton("Sign in");
  await alicePhone.submitSignIn(alice);
  await expect(alicePhone.findText("That email or password isn’t right.")).toBeVisible();

  await alicePhone.goBack();
  await alicePhone.createAccount(alice);
  await alicePhone.skipPrimer();
  await expect(alicePhone.findText(EMPTY_MAP_TEXT)).toBeVisible();
  await alicePhone.openTab("Circle");
  await expect(alicePhone.findText(EMPTY_CIRCLE_TEXT)).toBeVisible();
  await alicePhone.openTab("Places");
  await expect(alicePhone.findText("No places yet")).toBeVisible();
});

test("deleting the account returns another signed-in device to Welcome", async ({
  openApp,
  alice,
}) => {
  const tablet = await openApp(alice);
  const phone = await openApp(alice);

  await deleteAccount(phone);

  await expectWelcome(tablet);
  await expect.poll(() => findStorageKeys(tablet, [alice.uid])).toEqual([]);
  expect(await readProfile(alice)).toBeNull();
});

test("the language syncs to a second device", async ({ openApp, alice }) => {
  const tablet = await openApp(alice);
  const phone = await openApp(alice);

  await phone.openTab("Settings");
  await phone.pressRow("Language");
  await phone.findRadio("Deutsch").click();

  await expect(phone.findTab("Einstellungen")).toBeVisible();
  await expect(tablet.findTab("Einstellungen")).toBeVisible();
});

const NEW_PASSWORD = "a new password";

async function changePasswordWithTwoDevices(openApp, alice) {
  const tablet = await openApp(alice);
  const tabletSignedInAtMs = Date.now();
  const phone = await openApp(alice);
  await phone.openTab("Settings");
  await phone.pressRow("Change password");
  await phone.fillField("Current password", alice.password);
  await phone.fillField("New password", NEW_PASSWORD);
  // Auth revokes only the tokens that it issued in an earlier second.
  await waitUntil(() => Date.now() > tabletSignedInAtMs + SECOND_MS);
  await phone.pressButton("Change password");
  await expect(phone.findRow(alice.email)).toBeVisible();
  return { phone, tablet };
}

test("a password change signs out the other device", async ({ openApp, alice }) => {
  const { tablet } = await changePasswordWithTwoDevices(openApp, alice);

  await expectWelcome(tablet);
});

test("a password change removes the other device's push token", async ({ openApp, alice }) => {
  const { phone } = await changePasswordWithTwoDevices(openApp, alice);

  const { pushToken } = await phone.getState();
  expect((await readProfile(alice)).pushTokens).toEqual([pushToken]);
});

test("a changed password signs in", async ({ openApp, alice }) => {
  const { tablet } = await changePasswordWithTwoDevices(openApp, alice);

  await tablet.pressButton("Sign in");
  await tablet.submitSignIn({ email: alice.email, password: NEW_PASSWORD });

  await expect(tablet.findText("Before you start")).toBeVisible();
});

test("the export passes the user's data to the share sheet as JSON", async ({
  openApp,
  alice,
  bob,
}) => {
  await connectUsers(alice, bob);
  await watchHome(alice, bob);
  const phone = await openApp(alice);

  await phone.openTab("Settings");
  await phone.pressRow("Export my data");

  await expect(phone.systemDialog).toContainText("porchlight-data.json");
  const [{ value }] = await phone.getSystemLog();
  expect(value).toMatchObject({
    email: alice.email,
    profile: { displayName: "Alice" },
    connections: [{ memberDisplayName: "Bob" }],
    places: [{ ...HOME, name: "Home" }],
    placeAlerts: [{ memberId: bob.uid }],
  });
  expect(JSON.stringify(value)).not.toContain(bob.email);
});

test("signing out leaves no link between the device and the account", async ({
  openApp,
  alice,
  bob,
}) => {
  await connectUsers(alice, bob);
  await saveHome(alice);
  const phone = await openApp(alice);
  await phone.startSharing();
  const personalTexts = [alice.uid, alice.email, bob.uid, "Home"];
  expect(await findStorageKeys(phone, personalTexts)).not.toEqual([]);

  await phone.openTab("Settings");
  await phone.pressRow("Sign out");
  await phone.answerDialog("Sign out");

  await expectWelcome(phone);
  await expect.poll(() => findStorageKeys(phone, personalTexts)).toEqual([]);
  expect((await phone.getState()).backgroundModes).toEqual([]);
  expect(await readShare(alice)).toMatchObject({ state: "paused" });
  expect((await readProfile(alice)).pushTokens).toEqual([]);
});
