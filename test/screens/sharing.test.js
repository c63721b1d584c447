import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { HOUR_MS, MINUTE_MS } from "../../functions/domain/time.js";
import { uploadFix } from "../../src/services/fixService.js";
import { DAD, MOM, NOW_MS, buildProfile } from "../support/records.js";
import {
  advanceTime,
  getSwitch,
  openTab,
  openVisibility,
  pressButton,
  resumeAppAfter,
  runAction,
  selectRadio,
  setSwitch,
  getButton,
} from "./support/actions.js";
import { launchApp, launchSharingApp } from "./support/launchApp.js";

const SHARING_SWITCH = "Share my location";
const getStatus = () => screen.getByTestId("sharing-status");
const getShare = ({ backend }) => backend.trackingServer.share;

async function launchSecondDevice(options) {
  const app = await launchApp(options);
  const share = { state: "active", reportingDeviceId: "tablet", viewerIds: ["mom"] };
  await runAction(() => app.backend.trackingServer.updateShare(share));
  return app;
}

describe("turning sharing on", () => {
  test("names the viewers before anything is shared", async () => {
    const app = await launchApp();
    await runAction(() => app.backend.trackingServer.updateShare({ viewerIds: ["mom"] }));
    await setSwitch(SHARING_SWITCH, true);
    expect(getSwitch("Ana Reyes can see me")).toBeChecked();
    expect(getSwitch("Luis Reyes can see me")).not.toBeChecked();
    expect(getShare(app).state).toBe("off");
  });

  test("needs at least one viewer", async () => {
    await launchApp();
    await setSwitch(SHARING_SWITCH, true);
    expect(getButton("Choose at least one person")).toBeDisabled();
  });

  test("writes the chosen viewers and duration", async () => {
    const app = await launchApp();
    await setSwitch(SHARING_SWITCH, true);
    await setSwitch("Luis Reyes can see me", true);
    await selectRadio("For 1 hour");
    await pressButton("Share with 1 person");
    expect(getShare(app)).toMatchObject({ viewerIds: ["dad"], expiresAtMs: NOW_MS + HOUR_MS });
    expect(getStatus()).toHaveTextContent(/Visible to 1 person/);
  });

  test("skips the viewer list if there is no connection", async () => {
    await launchApp({ records: { connections: [] } });
    await setSwitch(SHARING_SWITCH, true);
    expect(getSwitch(SHARING_SWITCH)).toBeChecked();
  });

  test("says that it needs the network", async () => {
    const app = await launchApp({ records: { connections: [] } });
    await runAction(() => app.setOnline(false));
    await setSwitch(SHARING_SWITCH, true);
    expect(screen.getByText("You’re offline. Connect and try again.")).toBeOnTheScreen();
    expect(getSwitch(SHARING_SWITCH)).not.toBeChecked();
  });

  test("offers the system settings if the OS will not ask again", async () => {
    const locationPermission = { status: "denied", canAskAgain: false };
    const app = await launchApp({ records: { connections: [] }, locationPermission });
    await setSwitch(SHARING_SWITCH, true);
    expect(app.getCalls("openSystemSettings")).toHaveLength(1);
    expect(getShare(app).state).toBe("off");
  });
});

describe("pausing", () => {
  test("takes one press and no dialog", async () => {
    const app = await launchSharingApp();
    await setSwitch(SHARING_SWITCH, false);
    expect(getShare(app).state).toBe("paused");
    expect(app.getCalls("confirmAction")).toEqual([]);
  });

  test("is shown as not in effect until the device is online", async () => {
    const app = await launchSharingApp();
    await runAction(() => app.setOnline(false));
    await setSwitch(SHARING_SWITCH, false);
    expect(screen.getByText("Your change isn’t in effect yet")).toBeOnTheScreen();
    await runAction(() => app.setOnline(true));
    expect(screen.queryByText(/in effect yet/)).not.toBeOnTheScreen();
  });
});

test("the status shows no viewer count while a viewer's removal is unsent", async () => {
  const app = await launchSharingApp();
  await runAction(() => app.setOnline(false));
  await runAction(() => app.runtime.tracker.removeViewer("mom"));
  expect(getStatus()).toHaveTextContent(/Change not sent yet/);
});

describe("notice", () => {
  test.each([
    [{ status: "denied" }, "Sharing is off – permission needed", "openSystemSettings"],
    [{ areServicesEnabled: false }, "Location is turned off on this phone", "openLocationSettings"],
    [{ isPrecise: false }, "Your location is approximate", "openSystemSettings"],
  ])("for %j leads to the system settings", async (permission, expectedTitle, expectedMethod) => {
    const app = await launchSharingApp();
    await resumeAppAfter(app, () => app.setLocationPermission(permission));
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await pressButton("Open Settings");
    expect(app.getCalls(expectedMethod)).toHaveLength(1);
  });

  test("for a restored permission says that sharing stays off", async () => {
    const profile = buildProfile({ sharingEnabled: true });
    const app = await launchSharingApp({ records: { profile } });
    await resumeAppAfter(app, () => app.setLocationPermission({ status: "denied" }));
    await resumeAppAfter(app, () => app.setLocationPermission({ status: "always" }));
    expect(screen.getByText("Sharing stopped")).toBeOnTheScreen();
    expect(getButton("Share from this phone")).toBeOnTheScreen();
  });

  test("for while-in-use requests background location after a disclosure", async () => {
    const app = await launchSharingApp({ locationPermission: { status: "whileInUse" } });
    await pressButton("Allow all the time");
    expect(app.getLastDialog().message).toMatch(/even when the app is closed/);
    expect(app.state.locationPermission.status).toBe("always");
  });

  test("for while-in-use leads to the system settings if the OS refuses", async () => {
    const locationPermission = { status: "whileInUse" };
    const app = await launchSharingApp({ locationPermission, shouldGrantRequests: false });
    await pressButton("Allow all the time");
    expect(app.getCalls("openSystemSettings")).toHaveLength(1);
  });

  test('stays under "Who can see me" after a dismissal on the Map', async () => {
    await launchSharingApp({ locationPermission: { isPrecise: false } });
    await pressButton("Dismiss");
    expect(screen.queryByText("Your location is approximate")).not.toBeOnTheScreen();
    await openVisibility();
    expect(screen.getByText("Your location is approximate")).toBeOnTheScreen();
  });

  test("for an unreachable server suggests another network", async () => {
    const app = await launchSharingApp();
    app.backend.trackingServer.isReachable = false;
    await advanceTime(MINUTE_MS);
    await runAction(() => app.emitPosition({ lat: 41, lng: -75 }));
    expect(screen.getByText(/Try another Wi-Fi network/)).toBeOnTheScreen();
  });

  test("for a wrong clock names the remedy", async () => {
    const app = await launchApp({ records: { connections: [] } });
    app.backend.trackingServer.clockOffsetMs = -HOUR_MS;
    await setSwitch(SHARING_SWITCH, true);
    expect(screen.getByText(/Set the date and time to automatic/)).toBeOnTheScreen();
  });

  test("for another reporting device offers a takeover", async () => {
    const app = await launchSecondDevice();
    await pressButton("Share from this phone");
    await pressButton("Share with 1 person");
    expect(getShare(app).reportingDeviceId).not.toBe("tablet");
    expect(screen.queryByText("Sharing from another device")).not.toBeOnTheScreen();
  });

  test("for another reporting device takes over directly if there is no connection", async () => {
    const app = await launchSecondDevice({ records: { connections: [] } });
    await pressButton("Share from this phone");
    expect(getShare(app).reportingDeviceId).not.toBe("tablet");
  });
});

describe("refused uploads", () => {
  async function launchWithRefusals() {
    const app = await launchApp({ records: { connections: [] } });
    app.backend.trackingServer.isRefusingFixes = true;
    await setSwitch(SHARING_SWITCH, true);
    return app;
  }

  test("cause one toast, however many retries follow", async () => {
    await launchWithRefusals();
    expect(screen.getByText(/couldn’t be sent/)).toBeOnTheScreen();
    await advanceTime(MINUTE_MS);
    await advanceTime(MINUTE_MS);
    const announcements = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
    expect(uploadFix.mock.calls.length).toBeGreaterThan(3);
    expect(announcements).toEqual([expect.stringMatching(/couldn’t be sent/)]);
  });

  test("show a notice until an upload succeeds", async () => {
    const app = await launchWithRefusals();
    expect(screen.getByText("Your location isn’t updating")).toBeOnTheScreen();
    app.backend.trackingServer.isRefusingFixes = false;
    await advanceTime(MINUTE_MS);
    expect(screen.queryByText("Your location isn’t updating")).not.toBeOnTheScreen();
  });
});

test("the status pill says when another device is the reporting device", async () => {
  await launchSecondDevice();
  expect(getStatus()).toHaveTextContent(/From another device/);
});

describe("share prompt", () => {
  const PROMPT_TITLE = "Share your location with Luis?";
  const records = { connections: [MOM, { ...DAD, needsSharePrompt: true }] };

  test.each([
    ["Share", ["mom", "dad"]],
    ["Not now", ["mom"]],
  ])('closes on "%s" with the viewers %j', async (answer, expectedViewerIds) => {
    const app = await launchSharingApp({ records, viewerIds: ["mom"] });
    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
    await pressButton(answer);
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
    expect(getShare(app).viewerIds).toEqual(expectedViewerIds);
  });

  test("also appears on the Invite screen", async () => {
    await launchSharingApp({ records, viewerIds: ["mom"] });
    await openTab("Circle");
    await pressButton("Invite");
    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });
});
