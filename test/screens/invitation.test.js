import { screen } from "@testing-library/react-native";
import { INVITE_CODE, USER, buildError, buildProfile, buildRefusal } from "../support/records.js";
import { getButton, getHeading, getSwitch, pressButton, runAction } from "./support/actions.js";
import { INVITE_LINK, launchApp, relaunchApp } from "./support/launchApp.js";

const ACCEPT_AND_SHARE = "Accept and share my location";
const ACCEPT_ONLY = "Accept without sharing yet";

describe("invite link", () => {
  test("opens the invitation at a cold start", async () => {
    await launchApp({ initialUrl: INVITE_LINK });
    expect(getHeading("Kim Lee")).toBeOnTheScreen();
  });

  test("opens the invitation above another screen at a warm start", async () => {
    const app = await launchApp();
    await pressButton("Alerts");
    await runAction(() => app.emitUrl(`porchlight://i/${INVITE_CODE}`));
    expect(getHeading("Kim Lee")).toBeOnTheScreen();
  });

  test("opens the invitation after account creation and the primer", async () => {
    const records = { user: null, profile: null };
    const { backend } = await launchApp({ records, initialUrl: INVITE_LINK, hasSeenPrimer: false });
    await runAction(() => backend.setRecords({ user: USER }));
    await pressButton("Continue");
    expect(getHeading("Kim Lee")).toBeOnTheScreen();
  });

  test("is still announced on Welcome after a restart", async () => {
    const app = await launchApp({ records: { user: null }, initialUrl: INVITE_LINK });
    await relaunchApp(app, { records: { user: null } });
    expect(screen.getByText(/You have an invitation/)).toBeOnTheScreen();
  });

  test("does not open a second time after a restart", async () => {
    const { backend } = await relaunchApp(await launchApp({ initialUrl: INVITE_LINK }));
    expect(backend.getRequests("previewInvite")).toEqual([]);
  });
});

describe("initial URL, after the restart for a right-to-left language", () => {
  const records = { profile: buildProfile({ language: "ar" }) };
  const relaunchOptions = { records, initialUrl: INVITE_LINK, isRightToLeft: true };

  async function launchAndRestartApp() {
    const app = await launchApp({ initialUrl: INVITE_LINK });
    await runAction(() => app.backend.setRecords(records));
    return relaunchApp(app, relaunchOptions);
  }

  test("is ignored, although the OS reports it again", async () => {
    const { backend } = await launchAndRestartApp();
    expect(backend.getRequests("previewInvite")).toEqual([]);
  });

  test("opens the invitation at the next cold start", async () => {
    const { backend } = await relaunchApp(await launchAndRestartApp(), relaunchOptions);
    expect(backend.getRequests("previewInvite")).toEqual([[INVITE_CODE]]);
  });
});

describe("invitation", () => {
  const openInvitation = (records) => launchApp({ records, initialUrl: INVITE_LINK });

  test.each([
    ["invite-not-found", undefined, "Invitation not found"],
    ["invite-expired", undefined, "This invitation has expired"],
    ["invite-used", undefined, "Invitation already used"],
    ["already-connected", undefined, "Already connected"],
    ["connection-limit-exceeded", "self", "Your circle is full"],
    ["connection-limit-exceeded", "inviter", "Their circle is full"],
    ["rate-limited", undefined, "Too many tries"],
  ])("explains the refusal %s with side=%s", async (reason, side, expectedTitle) => {
    const app = await launchApp();
    app.backend.services.previewInvite.mockRejectedValue(buildRefusal(reason, { side }));
    await runAction(() => app.emitUrl(INVITE_LINK));
    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  test("explains a refusal that begins after the preview", async () => {
    const { backend } = await openInvitation();
    const refusal = buildRefusal("connection-limit-exceeded", { side: "inviter" });
    backend.services.acceptInvite.mockRejectedValue(refusal);
    backend.services.previewInvite.mockRejectedValue(refusal);
    await pressButton(ACCEPT_ONLY);
    expect(screen.getByText(/They have 50 connections/)).toBeOnTheScreen();
  });

  test("loads on Retry after it was opened offline", async () => {
    const app = await launchApp({ initialUrl: INVITE_LINK, isOnline: false });
    await runAction(() => app.setOnline(true));
    await pressButton("Retry");
    expect(getHeading("Kim Lee")).toBeOnTheScreen();
  });

  test("keeps its choices after a network failure", async () => {
    const { backend } = await openInvitation();
    backend.services.acceptInvite.mockRejectedValue(buildError("functions/unavailable"));
    await pressButton(ACCEPT_ONLY);
    expect(screen.getByText(/Couldn’t reach Porchlight/)).toBeOnTheScreen();
    expect(getButton(ACCEPT_ONLY)).toBeEnabled();
  });

  test("ignores another choice while one is pending", async () => {
    const { backend } = await openInvitation();
    backend.deferRequest("acceptInvite");
    await pressButton(ACCEPT_ONLY);
    await pressButton(ACCEPT_AND_SHARE);
    expect(backend.getRequests("acceptInvite")).toEqual([
      [{ code: INVITE_CODE, shouldShareLocation: false }],
    ]);
  });

  test("accepted without sharing opens the Map with sharing off", async () => {
    await openInvitation();
    await pressButton(ACCEPT_ONLY);
    expect(getSwitch("Share my location")).not.toBeChecked();
  });

  test("accepted with sharing shares with a first connection at once", async () => {
    const { backend } = await openInvitation({ connections: [] });
    await pressButton(ACCEPT_AND_SHARE);
    expect(backend.trackingServer.share).toMatchObject({ state: "active", viewerIds: ["kim"] });
  });

  test("accepted with sharing first lists the viewers if there are other connections", async () => {
    const { backend } = await openInvitation();
    await pressButton(ACCEPT_AND_SHARE);
    expect(getHeading("Who will see you")).toBeOnTheScreen();
    expect(backend.trackingServer.share.state).toBe("off");
  });

  test("closes after it is declined", async () => {
    const { backend } = await openInvitation();
    await pressButton("Decline");
    expect(backend.getRequests("declineInvite")).toEqual([[INVITE_CODE]]);
    expect(screen.getByLabelText("Map of your circle")).toBeOnTheScreen();
  });
});
