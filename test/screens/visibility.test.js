import { screen } from "@testing-library/react-native";
import { MINUTE_MS } from "../../functions/domain/time.js";
import { NOW_MS } from "../support/records.js";
import {
  advanceTime,
  getSwitch,
  openVisibility,
  pressButton,
  runAction,
  selectRadio,
  setSwitch,
  getButton,
} from "./support/actions.js";
import { launchSharingApp } from "./support/launchApp.js";

const SHARING_SWITCH = "Share my location";
const getShare = ({ backend }) => backend.trackingServer.share;

describe("Who can see me", () => {
  const VIEWER_SWITCH = "Ana Reyes can see me";

  async function launchVisibility(options) {
    const app = await launchSharingApp(options);
    await openVisibility();
    return app;
  }

  test.each([
    ["removeSos", { viewerIds: ["dad"], sosExcludedUserIds: ["mom"] }],
    ["keepSos", { viewerIds: ["dad"], sosExcludedUserIds: [] }],
    [null, { viewerIds: ["mom", "dad"], sosExcludedUserIds: [] }],
  ])("applies the answer %s when a viewer is switched off", async (chosenOption, expectedShare) => {
    const app = await launchVisibility({ chosenOption });
    await setSwitch(VIEWER_SWITCH, false);
    expect(getShare(app)).toMatchObject(expectedShare);
  });

  test("offers no SOS option when a viewer who gets no SOS is switched off", async () => {
    const app = await launchVisibility();
    await runAction(() => app.runtime.tracker.removeSosRecipient("mom"));
    await setSwitch(VIEWER_SWITCH, false);
    const [[{ options }]] = app.getCalls("chooseOption");
    expect(options.map(({ label }) => label)).toEqual(["Hide everything"]);
  });

  test("says that a viewer who is switched on gets the SOS again", async () => {
    await launchVisibility({ chosenOption: "removeSos" });
    await setSwitch(VIEWER_SWITCH, false);
    await setSwitch(VIEWER_SWITCH, true);
    expect(screen.getByText("Ana Reyes also gets your SOS again")).toBeOnTheScreen();
  });

  test("says that a viewer switched off while offline may still see the user", async () => {
    const app = await launchVisibility({ chosenOption: "removeSos" });
    await runAction(() => app.setOnline(false));
    await setSwitch(VIEWER_SWITCH, false);
    expect(screen.getByText(/May still see your last location/)).toBeOnTheScreen();
  });

  test("reverts the switch if adding a viewer fails", async () => {
    const app = await launchVisibility({ viewerIds: ["dad"] });
    app.backend.trackingServer.isReachable = false;
    await setSwitch(VIEWER_SWITCH, true);
    expect(getSwitch(VIEWER_SWITCH)).not.toBeChecked();
    expect(screen.getByText(/Couldn’t reach Porchlight/)).toBeOnTheScreen();
  });

  test("lists the places where a person has alerts about the user", async () => {
    const alert = { id: "gym_sam", ownerId: "mom", placeName: "Gym", placeAddress: "9 Oak St" };
    await launchVisibility({ records: { placeAlertsAboutUser: [alert] } });
    expect(screen.getByText(/Has alerts about you at Gym \(9 Oak St\)/)).toBeOnTheScreen();
  });

  test("shows when the last upload succeeded", async () => {
    await launchVisibility();
    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByText(/Last sent: 2 min ago/)).toBeOnTheScreen();
  });

  test("shows the end time of a chosen duration", async () => {
    await launchVisibility();
    await pressButton("Share until");
    await selectRadio("For 1 hour");
    expect(getButton("Share until")).toHaveTextContent(/1:00\sPM/);
  });

  test("shows sharing as paused at the end time, without a snapshot", async () => {
    const { backend } = await launchVisibility();
    await runAction(() => backend.trackingServer.updateShare({ expiresAtMs: NOW_MS + MINUTE_MS }));
    await advanceTime(MINUTE_MS);
    expect(getSwitch(SHARING_SWITCH)).not.toBeChecked();
  });
});
