import { EMULATOR_PORTS, getEmulatorLinkBaseUrl } from "../../dev/emulatorClients.js";
import { formatInviteCode } from "../../functions/domain/inviteCode.js";
import { readRecord } from "../support/emulator.js";
import { EMPTY_CIRCLE_TEXT, expect, test } from "./support/appFixtures.js";
import { readProfile } from "./support/serverState.js";

test("acceptance check 5: a phone number is validated, opens the SMS composer and is not looked up", async ({
  openApp,
  alice,
}) => {
  const phone = await openApp(alice);
  await phone.pressButton("Invite");
  await expect(phone.personalCode).toBeVisible();
  await phone.openTab("Phone");
  const requests = phone.recordRequests();

  await phone.fillField("Phone number", "12ab");
  await phone.pressButton("Write message");
  await expect(phone.findText("A phone number can’t contain letters.")).toBeVisible();

  await phone.fillField("Phone number", "(415) 555-0132");
  await phone.pressButton("Write message");
  await phone.answerDialog("Send");
  await expect(phone.findField("Phone number")).toBeEmpty();

  // One request carries the number, and its response describes only the new invite.
  const calls = requests.filter(
    (request) => Number(new URL(request.url()).port) === EMULATOR_PORTS.functions,
  );
  const requestsWithNumber = requests.filter((request) =>
    /555-?0132/.test(request.url() + request.postData()),
  );
  expect(calls.map((call) => call.url().split("/").at(-1))).toEqual(["createInvite"]);
  expect(requestsWithNumber.map((request) => request.url())).toEqual([calls[0].url()]);
  const { result } = await (await calls[0].response()).json();
  expect(Object.keys(result)).toEqual(["code", "expiresAtMs"]);
  expect(await phone.getSystemLog()).toEqual([
    {
      type: "sms",
      phoneE164: "+14155550132",
      message: expect.stringContaining(`${getEmulatorLinkBaseUrl()}/i/${result.code}`),
    },
  ]);
});

test("a dismissed share sheet leaves no open invite", async ({ openApp, alice }) => {
  const phone = await openApp(alice);
  await phone.openTab("Circle");
  await phone.pressButton("Invite someone");
  await phone.openTab("Link");

  await phone.pressButton("Share invite link");
  await phone.answerDialog("Dismiss");

  const [{ message }] = await phone.getSystemLog();
  const [, code] = message.match(/\/i\/(\w+)/);
  await expect.poll(async () => (await readRecord(`invites/${code}`))?.status).not.toBe("open");
  await phone.goBack();
  await expect(phone.findText(EMPTY_CIRCLE_TEXT)).toBeVisible();
  await expect(phone.findButton(/^Cancel invite/)).toHaveCount(0);
});

test("a cancelled invite no longer opens for its recipient", async ({ openApp, alice, bob }) => {
  const { code } = await alice.call("createInvite", { channel: "link" });
  const alicePhone = await openApp(alice);
  await alicePhone.openTab("Circle");

  await alicePhone.pressButton(`Cancel invite: Link ${formatInviteCode(code)}`);

  await expect(alicePhone.findButton(/^Cancel invite/)).toHaveCount(0);
  const bobPhone = await openApp(bob);
  await bobPhone.openLink(`porchlight://i/${code}`);
  await expect(bobPhone.findText("Invitation not found")).toBeVisible();
});

test("a regenerated personal code replaces the previous one", async ({ openApp, alice, bob }) => {
  const { inviteCode: previousCode } = await readProfile(alice);
  const alicePhone = await openApp(alice);
  await alicePhone.openTab("Settings");

  await alicePhone.pressRow("Regenerate invite code");
  await alicePhone.answerDialog("Regenerate");

  await alicePhone.openTab("Circle");
  await alicePhone.pressButton("Invite someone");
  await expect(alicePhone.personalCode).not.toHaveText(formatInviteCode(previousCode));
  const bobPhone = await openApp(bob);
  await bobPhone.pressButton("Invite");
  await bobPhone.enterCode(previousCode);
  await expect(bobPhone.findText("Invitation not found")).toBeVisible();
  await bobPhone.pressButton("Close");
  await bobPhone.enterCode(await alicePhone.personalCode.textContent());
  await expect(bobPhone.page.getByRole("heading", { name: "Alice" })).toBeVisible();
});
