import { SECOND_MS } from "../../functions/domain/time.js";
import { isLocationGranted } from "../utils/locationPermission.js";
import { withTimeout } from "../utils/withTimeout.js";
import { isRecordedBefore, isValidPosition } from "./positions.js";
import { offerPosition } from "./uploadQueue.js";

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

/** Brings the location permission, and positions from every source, into the session state. */
export function createLocationReader({ device, getState, updateState }, serverSync) {
  function handlePosition(position) {
    if (!isValidPosition(position)) return;
    const state = getState();
    const nowMs = Date.now();
    const isOutdated =
      state.ownPosition && isRecordedBefore(position, state.ownPosition.recordedAtMs, nowMs);
    if (isOutdated) return;
    updateState({ ownPosition: position, ...offerPosition(state, position, nowMs) });
  }

  async function handlePermission(permission) {
    if (isLocationGranted(permission)) {
      updateState({ permission });
      return;
    }
    updateState({ permission, ownPosition: null });
    const { hasSharingConsent, deviceId } = getState();
    if (hasSharingConsent) await serverSync.submitWithdrawal({ type: "off", deviceId });
  }

  async function refreshPermission() {
    const permission = await device.location.getPermission();
    await handlePermission(permission);
    return permission;
  }

  /** Passes the result of a one-time `read` on. Having no position, as indoors, is not an error. */
  async function readPosition(read) {
    handlePosition(await withTimeout(read, POSITION_TIMEOUT_MS).catch(() => null));
  }

  /** Returns a fresh position if the OS provides one, else the last known position or null. */
  async function refreshOwnPosition() {
    if (!isLocationGranted(await refreshPermission())) return null;
    await Promise.all([
      getState().ownPosition ?? readPosition(device.location.getLastKnownPosition()),
      readPosition(device.location.getCurrentPosition()),
    ]);
    return getState().ownPosition;
  }

  return { handlePosition, handlePermission, refreshPermission, refreshOwnPosition };
}
