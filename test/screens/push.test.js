import { screen } from "@testing-library/react-native";
import { USER, buildError, buildProfile } from "../support/records.js";
import {
  getMemberDetail,
  openTab,
  pressButton,
  queryButton,
  resumeAppAfter,
  runAction,
} from "./support/actions.js";
import { launchApp, relaunchApp } from "./support/launchApp.js";

describe("push token", () => {
  const pushToken = "ios:first";

  test("is registered at launch", async () => {
    const { backend } = await launchApp({ pushToken });
    expect(backend.getRequests("registerPushToken")).toEqual([[pushToken]]);
  });

  test("is not registered again on resume", async () => {
    const profile = buildProfile({ pushTokens: [pushToken] });
    const app = await launchApp({ pushToken, records: { profile } });
    await resumeAppAfter(app, () => {});
    expect(app.backend.getRequests("registerPushToken")).toHaveLength(1);
  });

  test("is replaced when the OS refreshes it", async () => {
    const app = await launchApp({ pushToken });
    await runAction(() => app.emitPushToken("ios:second"));
    expect(app.backend.getRequests("registerPushToken").at(-1)).toEqual(["ios:second"]);
    expect(app.backend.getRequests("unregisterPushToken")).toEqual([[pushToken]]);
  });

  test("is replaced on the next resume if the refresh failed", async () => {
    const profile = buildProfile({ pushTokens: [pushToken] });
    const app = await launchApp({ pushToken, records: { profile } });
    app.backend.services.registerPushToken.mockRejectedValueOnce(buildError("unavailable"));
    await runAction(() => app.emitPushToken("ios:second"));
    await resumeAppAfter(app, () => (app.state.pushToken = "ios:second"));
    expect(app.backend.getRequests("registerPushToken").flat()).toEqual([
      pushToken,
      "ios:second",
      "ios:second",
    ]);
    expect(app.backend.getRequests("unregisterPushToken")).toEqual([[pushToken]]);
  });

  test("is registered once the device is online", async () => {
    const app = await launchApp({ pushToken, isOnline: false });
    expect(app.backend.getRequests("registerPushToken")).toEqual([]);
    await runAction(() => app.setOnline(true));
    expect(app.backend.getRequests("registerPushToken")).toEqual([[pushToken]]);
  });

  test("is registered after notifications are turned on from the inbox's notice", async () => {
    const pushPermission = { status: "undetermined", canAskAgain: true };
    const { backend } = await launchApp({ pushToken, pushPermission });
    await pressButton("Alerts");
    expect(backend.getRequests("registerPushToken")).toEqual([]);
    await pressButton("Turn on notifications");
    expect(backend.getRequests("registerPushToken")).toEqual([[pushToken]]);
    expect(queryButton("Turn on notifications")).not.toBeOnTheScreen();
  });
});

describe("the Map’s notice that notifications are off", () => {
  const pushPermission = { status: "undetermined", canAskAgain: true };
  const queryNotice = () => screen.queryByText("Notifications are off");

  test("appears for a user with a connection", async () => {
    await launchApp({ pushPermission });
    expect(queryNotice()).toBeOnTheScreen();
  });

  test("does not appear for a user with no connection", async () => {
    await launchApp({ pushPermission, records: { connections: [] } });
    expect(queryNotice()).not.toBeOnTheScreen();
  });

  test("stays dismissed after a restart", async () => {
    const app = await launchApp({ pushPermission });
    await pressButton("Dismiss");
    await relaunchApp(app, { pushPermission });
    expect(queryNotice()).not.toBeOnTheScreen();
  });
});

describe("push tap", () => {
  const arrivalTap = { type: "arrive", memberId: "mom" };

  test("opens Member detail from another screen", async () => {
    const app = await launchApp();
    await openTab("Settings");
    await pressButton("About");
    await runAction(() => app.emitPushTap(arrivalTap));
    expect(getMemberDetail()).toHaveTextContent(/Ana Reyes/);
  });

  test("opens the same Member detail again after it was closed", async () => {
    const app = await launchApp();
    await runAction(() => app.emitPushTap(arrivalTap));
    await pressButton("Close");
    await runAction(() => app.emitPushTap(arrivalTap));
    expect(getMemberDetail()).toHaveTextContent(/Ana Reyes/);
  });

  test("that started the app opens Member detail once the user is known", async () => {
    const { backend, device } = await launchApp({ records: { user: undefined } });
    jest.spyOn(device.pushGateway, "subscribeToTaps").mockImplementationOnce((onTap) => {
      onTap(arrivalTap);
      return () => {};
    });
    await runAction(() => backend.setRecords({ user: USER }));
    expect(getMemberDetail()).toHaveTextContent(/Ana Reyes/);
  });

  test("for an accepted invite opens Circle", async () => {
    const app = await launchApp();
    await runAction(() => app.emitPushTap({ type: "accepted", memberId: "mom" }));
    expect(screen.getByRole("heading", { name: "Circle" })).toBeOnTheScreen();
  });
});
