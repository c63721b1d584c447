import { isReportingShare, isTracking, isTrackingSos } from "./consent.js";
import { logFailure } from "./errors.js";
import { isLocationGranted } from "./locationReader.js";
import { createSerialQueue } from "./serialQueue.js";

const BACKGROUND_MODES = ["sharing", "sos"];

export async function stopAllBackgroundUpdates(device) {
  for (const mode of BACKGROUND_MODES) await device.location.stopBackgroundUpdates(mode);
}

// Android refuses to start a foreground service from the background.
function canStartUpdates({ isUiVisible, permission }) {
  return isUiVisible && isLocationGranted(permission) && permission.areServicesEnabled;
}

/**
 * Returns "start", "stop" or "keep". Every return to the foreground goes from "keep" to "start",
 * which restores the options and the service that Android loses when it kills the process.
 */
function getBackgroundCommand(state, mode, nowMs) {
  const isRequired = mode === "sos" ? isTrackingSos(state, nowMs) : isReportingShare(state, nowMs);
  if (!isRequired || state.isClosed) return "stop";
  return canStartUpdates(state) ? "start" : "keep";
}

/** Keeps the OS's background updates and foreground watch in step with the session state. */
export function createLocationUpdates({ device, getState, getNotificationText }, locationReader) {
  const callQueue = createSerialQueue();
  const lastCommands = {};
  let isWatchRequested = false;
  let unsubscribeFromWatch = null;

  function enqueueCall(callDevice) {
    callQueue.enqueueTask(callDevice).catch((error) => logFailure("device.location", error));
  }

  function runBackgroundCommand(mode, command) {
    if (command === "stop") enqueueCall(() => device.location.stopBackgroundUpdates(mode));
    if (command === "start") {
      enqueueCall(() => device.location.startBackgroundUpdates(mode, getNotificationText(mode)));
    }
  }

  async function startWatch() {
    const handleError = () => enqueueCall(locationReader.refreshPermission);
    unsubscribeFromWatch = await device.location.watchPosition(
      locationReader.handlePosition,
      handleError,
    );
  }

  function stopWatch() {
    unsubscribeFromWatch?.();
    unsubscribeFromWatch = null;
  }

  return {
    applyState() {
      const state = getState();
      const nowMs = Date.now();
      for (const mode of BACKGROUND_MODES) {
        const command = getBackgroundCommand(state, mode, nowMs);
        if (command !== lastCommands[mode]) runBackgroundCommand(mode, command);
        lastCommands[mode] = command;
      }
      const shouldWatch = isTracking(state, nowMs) && canStartUpdates(state);
      if (shouldWatch !== isWatchRequested) enqueueCall(shouldWatch ? startWatch : stopWatch);
      isWatchRequested = shouldWatch;
    },

    async refreshNotificationText() {
      for (const mode of BACKGROUND_MODES) runBackgroundCommand(mode, lastCommands[mode]);
      await callQueue.waitUntilIdle();
    },

    waitUntilIdle: callQueue.waitUntilIdle,
  };
}
