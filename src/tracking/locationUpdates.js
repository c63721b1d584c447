import { logError } from "../utils/logError.js";
import { createSerialQueue } from "../utils/serialQueue.js";
import { isReportingShare, isTrackingSos } from "./consent.js";
import { isLocationGranted } from "../utils/locationPermission.js";

const BACKGROUND_MODES = ["sharing", "sos"];

export async function stopAllBackgroundUpdates(device) {
  for (const mode of BACKGROUND_MODES) await device.location.stopBackgroundUpdates(mode);
}

/** Returns the background `modes` that `state` requires, and whether they can be started now. */
function getRequiredUpdates(state, nowMs) {
  const { isClosed, isUiVisible, permission } = state;
  const isRequired = { sharing: isReportingShare(state, nowMs), sos: isTrackingSos(state, nowMs) };
  return {
    modes: isClosed ? [] : BACKGROUND_MODES.filter((mode) => isRequired[mode]),
    // Android refuses to start a foreground service from the background.
    canStart: isUiVisible && isLocationGranted(permission) && permission.areServicesEnabled,
  };
}

/** Keeps the OS's background updates and foreground watch synchronized with the session state. */
export function createLocationUpdates({ device, getState, getNotificationText }, locationReader) {
  const { location } = device;
  const callQueue = createSerialQueue();
  const enqueueCall = (callDevice) => callQueue.enqueueTask(callDevice).catch(logError);
  let appliedUpdates = null;
  let unsubscribeFromWatch = null;

  async function applyBackgroundUpdates({ modes, canStart }) {
    // Stopping one mode would end a shared service that the other needs and cannot restart. The
    // redundant mode then runs until the app is opened; the upload policy ignores it.
    const canStop = canStart || modes.length === 0 || !location.hasSharedForegroundService;
    for (const mode of BACKGROUND_MODES) {
      if (canStop && !modes.includes(mode)) await location.stopBackgroundUpdates(mode);
    }
    if (!canStart) return;
    // Starting a running mode restores the options and the service that Android loses with the
    // process. Both modes show one notification; the sharing text stays true after the SOS ends.
    for (const mode of modes) {
      await location.startBackgroundUpdates(mode, getNotificationText(modes[0]));
    }
  }

  async function applyWatch({ modes, canStart }) {
    if (modes.length > 0 && canStart) {
      const handleError = () => locationReader.refreshPermission().catch(logError);
      unsubscribeFromWatch ??= await location.watchPosition(
        locationReader.handlePosition,
        handleError,
      );
    } else {
      unsubscribeFromWatch?.();
      unsubscribeFromWatch = null;
    }
  }

  return {
    applyState() {
      const updates = getRequiredUpdates(getState(), Date.now());
      if (JSON.stringify(updates) === JSON.stringify(appliedUpdates)) return;
      appliedUpdates = updates;
      enqueueCall(() => applyBackgroundUpdates(updates));
      enqueueCall(() => applyWatch(updates));
    },
    refreshNotificationText: () => enqueueCall(() => applyBackgroundUpdates(appliedUpdates)),
    waitUntilIdle: callQueue.waitUntilIdle,
  };
}
