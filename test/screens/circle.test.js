import { screen } from "@testing-library/react-native";
import { HOUR_MS } from "../../functions/domain/time.js";
import {
  DAD,
  INVITE_CODE,
  MOM,
  NOW_MS,
  PAUSED_MOM,
  buildConnection,
  buildFix,
  buildInvite,
  buildRefusal,
} from "../support/records.js";
import {
  enterText,
  getButton,
  openTab,
  pressButton,
  queryButton,
  runAction,
} from "./support/actions.js";
import { launchApp, launchSharingApp } from "./support/launchApp.js";

const PENDING_CONNECTION = buildConnection("kim", "Kim Lee", {
  status: "pending",
  inviteCode: INVITE_CODE,
});

async function openCircle(options) {
  const app = await launchApp(options);
  await openTab("Circle");
  return app;
}

describe("Circle", () => {
  test("marks only the members who cannot see the user", async () => {
    await launchSharingApp({ viewerIds: ["mom"] });
    await openTab("Circle");
    expect(getButton("Luis Reyes")).toHaveTextContent(/Can’t see you/);
    expect(getButton("Ana Reyes")).not.toHaveTextContent(/Can’t see you/);
  });

  test("can remove a pending invitation that has expired", async () => {
    const { backend } = await openCircle({ records: { connections: [PENDING_CONNECTION] } });
    backend.services.previewInvite.mockRejectedValue(buildRefusal("invite-expired"));
    await pressButton("Review");
    await pressButton("Remove this invitation");
    expect(backend.getRequests("declineInvite")).toEqual([[INVITE_CODE]]);
  });

  test.each([
    ["Paused", { connections: [PAUSED_MOM] }],
    ["Last seen · 1 hr ago", { fixes: { mom: buildFix({ recordedAtMs: NOW_MS - HOUR_MS }) } }],
  ])("shows the status %s", async (expectedStatus, records) => {
    await openCircle({ records });
    expect(getButton("Ana Reyes")).toHaveTextContent(new RegExp(expectedStatus));
  });

  test("shows when a sent invite expires", async () => {
    await openCircle({ records: { invites: [buildInvite(INVITE_CODE)] } });
    expect(screen.getByText("Expires in 7 days")).toBeOnTheScreen();
  });

  test("cancels a sent invite", async () => {
    const { backend } = await openCircle({ records: { invites: [buildInvite(INVITE_CODE)] } });
    await pressButton(/^Cancel invite/);
    expect(backend.getRequests("cancelInvite")).toEqual([[INVITE_CODE]]);
  });

  test("says that an invite was accepted before its cancellation", async () => {
    const { backend } = await openCircle({ records: { invites: [buildInvite(INVITE_CODE)] } });
    backend.services.cancelInvite.mockRejectedValue(buildRefusal("invite-used"));
    await pressButton(/^Cancel invite/);
    expect(screen.getByText(/That invite was already accepted/)).toBeOnTheScreen();
  });
});

describe("member options", () => {
  async function openOptions(options) {
    const app = await openCircle(options);
    await pressButton(/Options for (Ana Reyes|Mom)/);
    return app;
  }

  test.each([
    [" 💖✨ ", "💖✨"],
    ["  ", null],
  ])("Rename saves %j as %j", async (text, expectedNickname) => {
    const connections = [{ ...MOM, nickname: "Mom" }];
    const { backend } = await openOptions({ records: { connections } });
    await pressButton("Rename");
    await enterText("Nickname", text);
    await pressButton("Save");
    expect(backend.getRequests("renameConnection")).toEqual([[MOM.id, expectedNickname]]);
  });

  test("Remove does nothing without confirmation", async () => {
    const { backend } = await openOptions({ confirmResult: false });
    await pressButton("Remove from circle");
    expect(backend.getRequests("removeConnection")).toEqual([]);
  });

  test("Remove warns that open invites are cancelled", async () => {
    const app = await openOptions({ records: { invites: [buildInvite(INVITE_CODE)] } });
    await pressButton("Remove from circle");
    expect(app.getLastDialog().message).toMatch(/open invites will be cancelled/);
  });

  test("Remove requests removeConnection and closes the options", async () => {
    const { backend } = await openOptions();
    await pressButton("Remove from circle");
    await runAction(() => backend.setRecords({ connections: [DAD] }));
    expect(backend.getRequests("removeConnection")).toEqual([["mom"]]);
    expect(queryButton("Remove from circle")).not.toBeOnTheScreen();
  });
});
