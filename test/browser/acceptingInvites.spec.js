import { getEmulatorLinkBaseUrl } from "../../dev/emulatorClients.js";
import { buildInviteLink } from "../../functions/domain/inviteCode.js";
import { EMPTY_CIRCLE_TEXT, expect, test } from "./support/appFixtures.js";
import { readFix, readProfile, readShare } from "./support/serverState.js";

async function createInviteLink(inviter) {
  const { code } = await inviter.call("createInvite", { channel: "link" });
  return buildInviteLink(getEmulatorLinkBaseUrl(), code);
}

async function expectInvitationFrom(phone, name) {
  await expect(phone.page.getByRole("heading", { name })).toBeVisible();
  await expect(phone.findButton("Accept and share my location")).toBeEnabled();
}

test("acceptance check 2: accepting a code without sharing connects both Circles and shows no pin", async ({
  openApp,
  alice,
  bob,
}) => {
  const alicePhone = await openApp(alice);
  const bobPhone = await openApp(bob);
  await alicePhone.pressButton("Invite");
  const code = await alicePhone.personalCode.textContent();

  await bobPhone.pressButton("Invite");
  await bobPhone.enterCode(code);
  await bobPhone.pressButton("Accept without sharing yet");

  await bobPhone.openTab("Circle");
  await expect(bobPhone.findCircleRow("Alice")).toBeVisible();
  await alicePhone.goBack();
  await expect(alicePhone.findMapRow("Bob")).toContainText("Paused");
  await expect(alicePhone.findPin(bob)).toHaveCount(0);
  await alicePhone.openTab("Circle");
  await expect(alicePhone.findCircleRow("Bob")).toBeVisible();
  expect(await readFix(bob)).toBeNull();
});

test("“Accept and share” shows the invitee to the inviter, and not the reverse", async ({
  openApp,
  alice,
  bob,
}) => {
  const alicePhone = await openApp(alice);
  const bobPhone = await openApp(bob);
  await bobPhone.openLink(await createInviteLink(alice));

  await bobPhone.pressButton("Accept and share my location");

  await expect(alicePhone.findPin(bob)).toBeVisible();
  await expect(bobPhone.sharingStatus).toContainText("Visible to 1 person");
  await expect(bobPhone.findMapRow("Alice")).toContainText("Paused");
  await expect.poll(alicePhone.listPushTitles).toEqual(["Bob joined your circle"]);
});

test("declining closes the invite and connects no one", async ({ openApp, alice, bob }) => {
  const link = await createInviteLink(alice);
  const alicePhone = await openApp(alice);
  await alicePhone.openTab("Circle");
  await expect(alicePhone.findButton(/^Cancel invite/)).toBeVisible();
  const bobPhone = await openApp(bob);

  await bobPhone.openLink(link);
  await bobPhone.pressButton("Decline");

  await expect(alicePhone.findButton(/^Cancel invite/)).toHaveCount(0);
  await expect(alicePhone.findText(EMPTY_CIRCLE_TEXT)).toBeVisible();
  await bobPhone.openTab("Circle");
  await expect(bobPhone.findText(EMPTY_CIRCLE_TEXT)).toBeVisible();
  await expect(bobPhone.findButton(/^Review/)).toHaveCount(0);
});

test("an invite link opened while signed out survives account creation and ends on Accept", async ({
  openApp,
  page,
  alice,
  newLogin,
}) => {
  await page.goto(await createInviteLink(alice));
  const launchUrl = await page
    .getByRole("link", { name: "Open in Porchlight" })
    .getAttribute("href");
  const phone = await openApp(null, { phoneState: { launchUrl } });
  await expect(phone.findText(/^You have an invitation/)).toBeVisible();

  await phone.createAccount(newLogin);
  await phone.skipPrimer();

  await expectInvitationFrom(phone, "Alice");
});

test("a link sent through the share sheet opens Accept in a running app", async ({
  openApp,
  alice,
  bob,
}) => {
  const alicePhone = await openApp(alice);
  await alicePhone.pressButton("Invite");
  await alicePhone.openTab("Link");
  await alicePhone.pressButton("Share invite link");
  await alicePhone.answerDialog("Send");
  const [{ message }] = await alicePhone.getSystemLog();
  const bobPhone = await openApp(bob);
  await bobPhone.setForeground(false);

  await bobPhone.openLink(message.match(/http\S+/)[0]);

  await expectInvitationFrom(bobPhone, "Alice");
});

test("scanning a personal QR code connects the two people", async ({ openApp, alice, bob }) => {
  const alicePhone = await openApp(alice);
  await alicePhone.pressButton("Invite");
  await alicePhone.openTab("QR");
  await expect(
    alicePhone.page.getByRole("img", { name: "QR code of your invitation" }),
  ).toBeVisible();
  const { inviteCode } = await readProfile(alice);
  const bobPhone = await openApp(bob);

  await bobPhone.pressButton("Invite");
  await bobPhone.openTab("QR");
  await bobPhone.pressButton("Scan their code");
  await bobPhone.scanQrCode(buildInviteLink(getEmulatorLinkBaseUrl(), inviteCode));
  await bobPhone.pressButton("Accept without sharing yet");

  await expect(bobPhone.findMapRow("Alice")).toBeVisible();
  await expect(alicePhone.findText("Bob joined your circle")).toBeVisible();
});

test("someone who joins with a personal code sees its owner only after the share prompt", async ({
  openApp,
  alice,
  bob,
}) => {
  const alicePhone = await openApp(alice);
  await alicePhone.toggleSharing();
  await expect.poll(() => readShare(alice)).toMatchObject({ state: "active" });
  const { inviteCode } = await readProfile(alice);
  await bob.call("acceptInvite", { code: inviteCode, shouldShareLocation: false });
  const bobPhone = await openApp(bob);
  await expect(alicePhone.findText("Share your location with Bob?")).toBeVisible();
  await expect(bobPhone.findMapRow("Alice")).toContainText("Paused");
  await expect(bobPhone.findPin(alice)).toHaveCount(0);

  await alicePhone.pressButton("Share");

  await expect(bobPhone.findPin(alice)).toBeVisible();
});
