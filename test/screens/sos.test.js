import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { MINUTE_MS, SECOND_MS } from "../../functions/domain/time.js";
import { startSos } from "../../src/services/sosService.js";
import {
  DAD,
  MOM_WITH_SOS,
  NOW_MS,
  buildError,
  buildFix,
  buildRefusal,
} from "../support/records.js";
import {
  advanceTime,
  emitEvent,
  getButton,
  getHeading,
  openTab,
  openVisibility,
  pressButton,
  runAction,
  setSwitch,
} from "./support/actions.js";
import { launchApp, relaunchApp } from "./support/launchApp.js";

const HOLD_DURATION_MS = 2 * SECOND_MS;
const isSosActive = ({ backend }) => backend.trackingServer.sosSession?.active ?? false;

async function openSos(options) {
  const app = await launchApp(options);
  await pressButton("SOS");
  return app;
}

async function holdButton(durationMs = HOLD_DURATION_MS) {
  await emitEvent(getButton("Send SOS"), "pressIn");
  await advanceTime(durationMs);
}

describe("SOS button", () => {
  test("names the recipients", async () => {
    await openSos();
    expect(getButton("Goes to 2 people")).toHaveTextContent(/Ana, Luis/);
  });

  test("sends after a hold of exactly 2 seconds", async () => {
    const app = await openSos();
    await holdButton(HOLD_DURATION_MS - 1);
    expect(isSosActive(app)).toBe(false);
    await advanceTime(1);
    expect(isSosActive(app)).toBe(true);
  });

  test("vibrates repeatedly during the hold", async () => {
    const app = await openSos();
    await holdButton(SECOND_MS);
    expect(app.getCalls("playImpact")).toHaveLength(3);
  });

  test("sends nothing after an early release", async () => {
    const app = await openSos();
    await holdButton(HOLD_DURATION_MS - 1);
    await emitEvent(getButton("Send SOS"), "pressOut");
    await advanceTime(HOLD_DURATION_MS);
    expect(isSosActive(app)).toBe(false);
  });

  test.each([true, false])(
    "follows confirmResult=%s for a screen reader",
    async (confirmResult) => {
      const app = await openSos({ confirmResult });
      const event = { nativeEvent: { actionName: "activate" } };
      await emitEvent(getButton("Send SOS"), "accessibilityAction", event);
      expect(app.getLastDialog().title).toBe("Send an SOS now?");
      expect(isSosActive(app)).toBe(confirmResult);
    },
  );

  test("sends, with a warning, without location permission", async () => {
    const app = await openSos({ locationPermission: { status: "denied" } });
    await holdButton();
    expect(screen.getByText("Your SOS has no location")).toBeOnTheScreen();
    expect(isSosActive(app)).toBe(true);
  });

  test("stays available if the connections listener fails after it loaded", async () => {
    const { backend } = await openSos();
    await runAction(() => backend.setRecords({ connections: buildError("resource-exhausted") }));
    expect(getButton("Send SOS")).toBeOnTheScreen();
  });

  test("is replaced by a link to Invite if there is no connection", async () => {
    await openSos({ records: { connections: [] } });
    await pressButton("Invite someone");
    expect(getButton("Copy code")).toBeOnTheScreen();
  });

  test("has a recipient list that can exclude a person", async () => {
    const { backend } = await openSos();
    await pressButton("Goes to 2 people");
    await setSwitch("Ana Reyes gets my SOS", false);
    expect(backend.trackingServer.share.sosExcludedUserIds).toEqual(["mom"]);
  });
});

describe("own SOS", () => {
  test("shows the emergency services notice before and after sending", async () => {
    await openSos();
    expect(screen.getByText("Not a call to emergency services")).toBeOnTheScreen();
    await holdButton();
    expect(screen.getByText("Not a call to emergency services")).toBeOnTheScreen();
  });

  test("is shown as sent only after the server confirms it", async () => {
    const { backend } = await openSos();
    backend.trackingServer.latencyMs = SECOND_MS;
    await holdButton();
    expect(getHeading("Sending your SOS…")).toBeOnTheScreen();
    await advanceTime(5 * SECOND_MS);
    expect(getHeading("SOS sent")).toBeOnTheScreen();
  });

  test("is shown as not sent until the device is online", async () => {
    const app = await openSos({ isOnline: false });
    await holdButton();
    expect(getHeading("Not sent yet, retrying")).toBeOnTheScreen();
    await runAction(() => app.setOnline(true));
    expect(getHeading("SOS sent")).toBeOnTheScreen();
  });

  test("is shown as not sent on the Map after an offline restart", async () => {
    const app = await openSos({ isOnline: false });
    await holdButton();
    await relaunchApp(app, { isOnline: false });
    expect(screen.getByRole("alert")).toHaveTextContent(/Not sent yet, retrying/);
  });

  test("counts down the minutes", async () => {
    await openSos();
    await holdButton();
    expect(screen.getByText(/60 min left/)).toBeOnTheScreen();
    await advanceTime(1.5 * MINUTE_MS);
    expect(screen.getByText(/59 min left/)).toBeOnTheScreen();
  });

  test("names who has seen it", async () => {
    const { backend } = await openSos();
    await holdButton();
    await runAction(() => backend.trackingServer.updateSosSession({ acknowledgedByIds: ["dad"] }));
    expect(screen.getByText("Seen by Luis")).toBeOnTheScreen();
  });

  test("is shown as cancelling until the device is online", async () => {
    const app = await openSos();
    await holdButton();
    await runAction(() => app.setOnline(false));
    await pressButton("Cancel SOS");
    expect(screen.getByText("Cancelling your SOS…")).toBeOnTheScreen();
    await runAction(() => app.setOnline(true));
    expect(screen.queryByText(/Cancelling|wasn’t sent/)).not.toBeOnTheScreen();
    expect(isSosActive(app)).toBe(false);
  });

  test("can be sent again while its cancellation is unsent", async () => {
    const app = await openSos();
    await holdButton();
    await runAction(() => app.setOnline(false));
    await pressButton("Cancel SOS");
    await holdButton();
    await runAction(() => app.setOnline(true));
    expect(getHeading("SOS sent")).toBeOnTheScreen();
    expect(isSosActive(app)).toBe(true);
  });

  test("is shown as not sent if the server finds no recipient", async () => {
    await openSos();
    startSos.mockRejectedValue(buildRefusal("not-connected"));
    await holdButton();
    expect(screen.getByText("Your SOS wasn’t sent")).toBeOnTheScreen();
  });

  test("is announced as not sent to a screen reader", async () => {
    await openSos();
    startSos.mockRejectedValue(buildRefusal("not-connected"));
    await holdButton();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Your SOS wasn’t sent",
    );
  });

  test("does not claim a live location without a position", async () => {
    await openSos({ position: null });
    await holdButton();
    expect(screen.getByText("Your location isn’t updating · 60 min left")).toBeOnTheScreen();
  });

  test("says that a recipient added during it gets only the next SOS", async () => {
    const { backend, runtime } = await launchApp();
    await runAction(() => backend.trackingServer.updateShare({ sosExcludedUserIds: ["mom"] }));
    await runAction(runtime.tracker.startSos);
    await openVisibility();
    await pressButton("Who gets my SOS");
    await setSwitch("Ana Reyes gets my SOS", true);
    expect(screen.getByText("From your next SOS")).toBeOnTheScreen();
  });

  test("ends at its end time without a snapshot", async () => {
    const { trackingServer } = (await openSos()).backend;
    await holdButton();
    await runAction(() => trackingServer.updateSosSession({ endsAtMs: Date.now() + MINUTE_MS }));
    await advanceTime(MINUTE_MS);
    expect(getButton("Send SOS")).toBeOnTheScreen();
  });
});

describe("received SOS", () => {
  const records = { connections: [MOM_WITH_SOS], fixes: { mom: buildFix() } };

  test("shows a banner and a pin although the sender is paused", async () => {
    await launchApp({ records });
    expect(screen.getByRole("alert")).toHaveTextContent(/Ana Reyes sent an SOS.*1563 Page St/);
    expect(screen.getByTestId("pin-mom")).toHaveAccessibleName(/SOS/);
  });

  test("shows a banner if there is no fix", async () => {
    await launchApp({ records: { ...records, fixes: { mom: null } } });
    expect(screen.getByRole("alert")).toHaveTextContent(/No location yet/);
  });

  test("shows the age of a stale fix, not that of the SOS", async () => {
    const staleFix = buildFix({ recordedAtMs: NOW_MS - 180 * MINUTE_MS });
    await launchApp({ records: { ...records, fixes: { mom: staleFix } } });
    expect(screen.getByRole("alert")).toHaveTextContent(/Last seen 3 hr ago/);
    expect(screen.getByTestId("pin-mom")).toHaveTextContent(/3 hr ago/);
  });

  test("shows a banner in the Member detail of another member", async () => {
    const { backend } = await launchApp();
    await pressButton("Luis Reyes");
    await runAction(() => backend.setRecords({ connections: [MOM_WITH_SOS, DAD] }));
    expect(screen.getByRole("alert")).toHaveTextContent(/Ana Reyes sent an SOS/);
  });

  test("adds a badge to the Map tab", async () => {
    await launchApp({ records });
    await openTab("Settings");
    expect(screen.getByLabelText("Map · SOS")).toHaveTextContent(/!/);
  });

  test("can be acknowledged", async () => {
    const { backend } = await launchApp({ records });
    await pressButton("I’ve seen this");
    expect(backend.getRequests("acknowledgeSos")).toEqual([["mom"]]);
  });

  test("loses its banner and pin at its end time", async () => {
    await launchApp({ records });
    await advanceTime(2 * MINUTE_MS);
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
    expect(screen.queryByTestId("pin-mom")).not.toBeOnTheScreen();
  });
});
