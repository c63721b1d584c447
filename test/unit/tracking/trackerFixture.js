import { installFakeServer, UID } from "../../support/fakeServer.js";
import { createTracker } from "../../../src/tracking/createTracker.js";
import { createFakeDevice, createFakeStorage } from "../../support/fakeDevice.js";
import { createPosition, START_MS } from "../../support/testPositions.js";

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts the fake clock at START_MS and returns a new fake server. Call it in `beforeEach`. */
export function installFakeClockAndServer() {
  jest.useFakeTimers({ now: START_MS });
  return installFakeServer();
}

/** Returns a tracker that has not been started, as in a background launch, and its device. */
export function createPhone(deviceOptions) {
  const device = createFakeDevice(deviceOptions);
  const getNotificationText = jest.fn((mode) => ({ title: mode, body: "" }));
  const tracker = createTracker({ firebase: {}, device, getNotificationText });
  return {
    ...device.controls,
    device,
    tracker,
    getNotificationText,
    getStoreState: tracker.store.getState,
    getBackgroundModes: () => Object.keys(device.controls.state.backgroundUpdates),
    /** Delivers a position to both the foreground watch and the background task. */
    async moveTo(northM) {
      const position = createPosition(northM, Date.now());
      device.controls.emitPosition(position);
      tracker.handleBackgroundPositions([position]);
      await advanceTime();
    },
  };
}

export async function startPhone(deviceOptions) {
  const phone = createPhone(deviceOptions);
  await phone.tracker.start(UID);
  await advanceTime();
  return phone;
}

/** Returns a phone that shares with "mom" and "dad", and has uploaded its first fix. */
export async function startSharingPhone(settings) {
  const phone = await startPhone();
  await phone.tracker.activateSharing({ viewerIds: ["mom", "dad"], ...settings });
  await advanceTime();
  return phone;
}

/** Ends the process without `stop()`. Returns the device options for its next launch. */
export async function killProcess(phone, server) {
  await advanceTime();
  // A new fake clock has none of the old one's timers.
  jest.useFakeTimers({ now: Date.now() });
  server.listeners.clear();
  const storage = createFakeStorage();
  for (const key of await phone.device.storage.getAllKeys()) {
    await storage.setItem(key, await phone.device.storage.getItem(key));
  }
  return { ...phone.state, storage };
}
