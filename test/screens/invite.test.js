import { fireEvent, screen } from "@testing-library/react-native";
import {
  INVITE_CODE,
  NOW_MS,
  buildConnection,
  buildError,
  buildInvite,
  buildList,
} from "../support/records.js";
import {
  emitEvent,
  enterText,
  getButton,
  openTab,
  pressButton,
  queryButton,
  resumeAppAfter,
  runAction,
  selectSegment,
} from "./support/actions.js";
import { INVITE_LINK, launchApp } from "./support/launchApp.js";

async function openInvite(segment, options) {
  const app = await launchApp(options);
  app.backend.services.createInvite.mockImplementation(async (firebase, phoneE164) => {
    app.backend.setRecords(({ invites }) => ({
      invites: [...invites, buildInvite(INVITE_CODE, { phoneE164 })],
    }));
    return { code: INVITE_CODE };
  });
  await openTab("Circle");
  await pressButton("Invite");
  await selectSegment(segment);
  return app;
}

describe("personal code", () => {
  test("is copied without its space, offline too", async () => {
    const app = await openInvite("Code", { isOnline: false });
    await pressButton("Copy code");
    expect(app.getCalls("copyText")).toEqual([["PERS2345"]]);
  });

  function expirePersonalCode(backend) {
    backend.services.getInviteCode.mockResolvedValue(buildInvite(INVITE_CODE));
    const expiredInvite = buildInvite("PERS2345", { channel: "code", expiresAtMs: NOW_MS });
    return runAction(() => backend.setRecords({ invites: [expiredInvite] }));
  }

  test("is requested again when it expires", async () => {
    const { backend } = await openInvite("Code");
    await expirePersonalCode(backend);
    expect(screen.getByText("K7QM 4XPD")).toBeOnTheScreen();
  });

  test("is requested again on Retry after a failure", async () => {
    const { backend } = await openInvite("Code");
    backend.services.getInviteCode.mockRejectedValueOnce(buildError("functions/unavailable"));
    await expirePersonalCode(backend);
    await pressButton("Retry");
    expect(screen.getByText("K7QM 4XPD")).toBeOnTheScreen();
  });

  test("is encoded as a link in the QR code", async () => {
    await openInvite("QR", {
      records: { invites: [buildInvite(INVITE_CODE, { channel: "code" })] },
    });
    const [qrCode] = screen.getByRole("img", { name: /QR code/ }).findAllByType("QRCode");
    expect(qrCode).toHaveProp("value", INVITE_LINK);
  });

  test("cannot be copied while it loads", async () => {
    const { backend } = await openInvite("Code");
    backend.deferRequest("getInviteCode");
    await runAction(() => backend.setRecords({ invites: [] }));
    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
    expect(getButton("Copy code")).toBeDisabled();
  });

  test("has a warning when the circle is full", async () => {
    const connections = buildList(50, (index) => buildConnection(`m${index}`, `Member ${index}`));
    const { backend } = await openInvite("Code");
    await runAction(() => backend.setRecords({ connections }));
    expect(screen.getByText(/You have 50 connections/)).toBeOnTheScreen();
  });
});

describe("code entry", () => {
  test.each([" k7qm-4xpd ", `Join my circle on Porchlight.\n${INVITE_LINK}\nOr enter this code`])(
    "accepts %j",
    async (text) => {
      const { backend } = await openInvite("Code");
      await enterText("Enter a code", text);
      await pressButton("Continue");
      expect(backend.getRequests("previewInvite")).toEqual([[INVITE_CODE]]);
    },
  );

  test("names a character that codes never contain", async () => {
    const { backend } = await openInvite("Code");
    await enterText("Enter a code", "K7QM 4XP0");
    await pressButton("Continue");
    expect(screen.getByRole("alert")).toHaveTextContent(/Codes never contain “0”/);
    expect(backend.getRequests("previewInvite")).toEqual([]);
  });
});

describe("QR scanner", () => {
  const getScanner = () => screen.getByTestId("qr-scanner");

  async function openScanner(options) {
    const app = await openInvite("QR", options);
    await pressButton("Scan their code");
    return app;
  }

  test("opens one invitation although the camera repeats its callback", async () => {
    const app = await openScanner();
    const scanner = getScanner();
    await runAction(() => buildList(3, () => fireEvent(scanner, "scan", INVITE_LINK)));
    expect(app.backend.getRequests("previewInvite")).toEqual([[INVITE_CODE]]);
    expect(app.getCalls("playSuccess")).toHaveLength(1);
  });

  test("explains a foreign code and keeps scanning", async () => {
    const { backend } = await openScanner();
    await emitEvent(getScanner(), "scan", "https://example.com/menu");
    expect(screen.getByText("That isn’t a Porchlight invite")).toBeOnTheScreen();
    await emitEvent(getScanner(), "scan", INVITE_LINK);
    expect(backend.getRequests("previewInvite")).toEqual([[INVITE_CODE]]);
  });

  test("asks again after a first denial", async () => {
    const cameraPermission = { status: "undetermined", canAskAgain: true };
    const app = await openScanner({ cameraPermission, shouldGrantRequests: false });
    app.state.shouldGrantRequests = true;
    await pressButton("Allow camera");
    expect(getScanner()).toBeOnTheScreen();
  });

  test("starts after a final denial is reversed in the system settings", async () => {
    const app = await openScanner({ cameraPermission: { status: "denied", canAskAgain: false } });
    await pressButton("Open Settings");
    expect(app.getCalls("openSystemSettings")).toHaveLength(1);
    await resumeAppAfter(app, () => (app.state.cameraPermission = { status: "granted" }));
    expect(getScanner()).toBeOnTheScreen();
  });
});

describe("link invite", () => {
  async function shareLink(shareResult) {
    const app = await openInvite("Link", { shareResult });
    await pressButton("Share invite link");
    return app;
  }

  test("passes the link to the share sheet and stays open", async () => {
    const app = await shareLink("sent");
    expect(app.getCalls("shareText")).toEqual([[expect.stringContaining(INVITE_LINK)]]);
    expect(app.backend.getRequests("cancelInvite")).toEqual([]);
  });

  test("is cancelled if the share sheet is dismissed", async () => {
    const { backend } = await shareLink("dismissed");
    expect(backend.getRequests("cancelInvite")).toEqual([[INVITE_CODE]]);
  });

  test("is cancelled if the share sheet fails", async () => {
    const { backend, device } = await openInvite("Link");
    jest.spyOn(device.shareSheet, "shareText").mockRejectedValue(buildError("no-activity"));
    await pressButton("Share invite link");
    expect(backend.getRequests("cancelInvite")).toEqual([[INVITE_CODE]]);
  });

  test("with an unknown outcome stays open if the user says that it was sent", async () => {
    const { backend } = await shareLink("unknown");
    await pressButton("I sent it");
    expect(getButton("Share invite link")).toBeOnTheScreen();
    expect(backend.getRequests("cancelInvite")).toEqual([]);
  });

  test("with an unknown outcome is cancelled on Discard", async () => {
    const { backend } = await shareLink("unknown");
    await pressButton("Discard");
    expect(backend.getRequests("cancelInvite")).toEqual([[INVITE_CODE]]);
  });

  test('with an unknown outcome is reused on "Try again"', async () => {
    const app = await shareLink("unknown");
    await pressButton("Try again");
    expect(app.getCalls("shareText")).toHaveLength(2);
    expect(app.backend.getRequests("createInvite")).toHaveLength(1);
  });

  test("is created once for two presses", async () => {
    const { backend } = await openInvite("Link");
    backend.deferRequest("createInvite");
    await pressButton("Share invite link");
    await pressButton("Share invite link");
    expect(backend.getRequests("createInvite")).toHaveLength(1);
  });

  test("is replaced by an explanation at 10 open invites", async () => {
    const { backend } = await openInvite("Link");
    const sentInvites = buildList(10, (index) => buildInvite(`INVITE0${index}`));
    await runAction(() =>
      backend.setRecords(({ invites }) => ({ invites: [...invites, ...sentInvites] })),
    );
    expect(screen.getByText(/You have 10 open invites/)).toBeOnTheScreen();
    expect(queryButton("Share invite link")).not.toBeOnTheScreen();
  });
});

describe("phone invite", () => {
  const PHONE_NUMBER = "(415) 555-0132";

  async function submitNumber(phoneNumber, options) {
    const app = await openInvite("Phone", options);
    await enterText("Phone number", phoneNumber);
    await pressButton("Write message");
    return app;
  }

  test("refuses letters and creates no invite", async () => {
    const { backend } = await submitNumber("12ab");
    expect(screen.getByRole("alert")).toHaveTextContent("A phone number can’t contain letters.");
    expect(backend.getRequests("createInvite")).toEqual([]);
  });

  test("opens the composer with the E.164 number and the link", async () => {
    const app = await submitNumber(PHONE_NUMBER);
    expect(app.getCalls("composeMessage")).toEqual([
      ["+14155550132", expect.stringContaining(INVITE_LINK)],
    ]);
  });

  test("is cancelled, with the number kept, if the composer is dismissed", async () => {
    const { backend } = await submitNumber(PHONE_NUMBER, { smsResult: "dismissed" });
    expect(backend.getRequests("cancelInvite")).toEqual([[INVITE_CODE]]);
    expect(screen.getByLabelText("Phone number")).toHaveDisplayValue(PHONE_NUMBER);
  });

  test("asks the user if the outcome is unknown", async () => {
    await submitNumber(PHONE_NUMBER, { smsResult: "unknown" });
    expect(screen.getByText("Did you send the invite?")).toBeOnTheScreen();
  });

  test("uses the share sheet if SMS is unavailable", async () => {
    const app = await submitNumber(PHONE_NUMBER, { smsResult: "unavailable" });
    expect(app.getCalls("shareText")).toEqual([[expect.stringContaining(INVITE_LINK)]]);
  });

  test("says that it needs the network", async () => {
    await submitNumber(PHONE_NUMBER, { isOnline: false });
    expect(screen.getByText("You’re offline. Connect and try again.")).toBeOnTheScreen();
  });

  test("keeps the number across a change of tab", async () => {
    await openInvite("Phone");
    await enterText("Phone number", PHONE_NUMBER);
    await selectSegment("Link");
    await selectSegment("Phone");
    expect(screen.getByLabelText("Phone number")).toHaveDisplayValue(PHONE_NUMBER);
  });
});
