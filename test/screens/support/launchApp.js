import { render, screen } from "@testing-library/react-native";
import App from "../../../App.js";
import { createRuntime } from "../../../src/createRuntime.js";
import * as backButton from "../../../src/device/backButton.js";
import { createUserStorage } from "../../../src/utils/jsonStorage.js";
import { createFakeDevice } from "../../support/fakeDevice.js";
import { createFakePlacesIndex } from "../../support/fakePlacesIndex.js";
import { installFakeBackend } from "../../support/fakeBackend.js";
import { INVITE_CODE, NOW_MS, USER } from "../../support/records.js";
import { advanceTime, pressControl, runAction } from "./actions.js";
import { fakeViews } from "./fakeViews.js";

const LINK_BASE_URL = "https://porchlight.example";
export const INVITE_LINK = `${LINK_BASE_URL}/i/${INVITE_CODE}`;

/**
 * Renders the real App, tracker included, with the fake clock at NOW_MS. `records` overrides the
 * backend's initial records, and the remaining options the state of the fake device.
 */
export async function launchApp({ records, points, hasSeenPrimer = true, ...deviceState } = {}) {
  jest.useFakeTimers({ now: NOW_MS });
  jest.clearAllMocks();
  const backend = installFakeBackend(records);
  // The back button's real adapter shares BackHandler with React Navigation.
  const device = { ...createFakeDevice(deviceState), ...fakeViews, backButton };
  const userStorage = createUserStorage(device.storage, USER.uid);
  await userStorage.writeJson("session.hasSeenPrimer", hasSeenPrimer);
  const runtime = createRuntime({
    config: { linkBaseUrl: LINK_BASE_URL, appVersion: "1.2.3" },
    device,
    firebase: {},
    placesIndex: createFakePlacesIndex(points),
  });
  render(<App runtime={runtime} />);
  await advanceTime();
  const getLastDialog = () => device.controls.getCalls("confirmAction").at(-1)[0];
  return { ...device.controls, backend, device, runtime, getLastDialog };
}

/** Ends `app`, and launches a new instance with the same storage and a new backend. */
export async function relaunchApp(app, options) {
  await runAction(screen.unmount);
  return launchApp({ ...options, storage: app.device.storage });
}

/** Like `launchApp`, with this device sharing to `viewerIds`. */
export async function launchSharingApp({ viewerIds = ["mom", "dad"], ...options } = {}) {
  const app = await launchApp(options);
  await runAction(() => app.runtime.tracker.activateSharing({ viewerIds }));
  return app;
}

/** Presses the buttons and tabs named in `path`, starting from the first screen. */
export async function openScreen(path, options) {
  const app = await launchApp(options);
  for (const name of path) await pressControl(name);
  return app;
}
