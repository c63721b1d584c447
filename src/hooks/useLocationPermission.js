import { isLocationGranted } from "../utils/locationPermission.js";
import { useConfirmation } from "./useConfirmation.js";
import { useRuntime } from "./useRuntime.js";

export function useLocationPermission() {
  const { device, tracker } = useRuntime();
  const confirmAction = useConfirmation();

  /** Resolves to whether location is granted, after a system prompt or an offer of Settings. */
  async function ensureLocationPermission() {
    const permission = await tracker.refreshPermission();
    if (isLocationGranted(permission)) return true;
    if (permission.canAskAgain)
      return isLocationGranted(await tracker.requestForegroundPermission());
    if (await confirmAction("dialogs.locationDenied")) await device.links.openSystemSettings();
    return false;
  }

  /** The dialog is the disclosure that Google Play requires before the system prompt. */
  async function requestBackgroundPermission() {
    if (!(await confirmAction("dialogs.backgroundLocation"))) return;
    const permission = await tracker.requestBackgroundPermission();
    // After "Allow once", or a previous refusal, the OS denies the request without a prompt.
    if (permission.status !== "always" && (await confirmAction("dialogs.backgroundDenied"))) {
      await device.links.openSystemSettings();
    }
  }

  return { ensureLocationPermission, requestBackgroundPermission };
}
