import { isLocationGranted } from "./locationPermission.js";

/** Returns the tracker's `sharingStatus`, or "permissionNeeded" if this device cannot share. */
export function getDisplayedSharingStatus({ sharingStatus, permission }, isSharingEnabled) {
  if (sharingStatus !== "off" && sharingStatus !== "paused") return sharingStatus;
  // iOS resets "Allow once" to undetermined, which stops sharing without a denial.
  const hasPermissionExpired = isSharingEnabled && permission?.status === "undetermined";
  return permission?.status === "denied" || hasPermissionExpired
    ? "permissionNeeded"
    : sharingStatus;
}

/** Returns the ids of the conditions that limit this device's sharing, most severe first. */
export function getSharingNoticeIds(trackerState, { isSharingEnabled, isOnline }) {
  const { permission, pendingWithdrawals, uploadError, sos } = trackerState;
  const status = getDisplayedSharingStatus(trackerState, isSharingEnabled);
  const isReporting = status === "active" || sos.status === "active";
  const hasPendingWithdrawal =
    pendingWithdrawals.isPausePending ||
    pendingWithdrawals.viewerIds.length > 0 ||
    pendingWithdrawals.sosRecipientIds.length > 0;

  const conditionsById = {
    withdrawalPending: hasPendingWithdrawal && !isOnline,
    // iOS reports a denied permission while location services are off.
    servicesOff:
      (isReporting || status === "permissionNeeded") && permission?.areServicesEnabled === false,
    permissionNeeded: status === "permissionNeeded",
    interrupted: status === "off" && isSharingEnabled,
    wrongClock: isReporting && uploadError === "clock",
    uploadRefused: isReporting && uploadError === "refused",
    unreachable: isReporting && isOnline && uploadError === "offline",
    approximate: isReporting && isLocationGranted(permission) && !permission.isPrecise,
    whileInUse: isReporting && permission?.status === "whileInUse",
    otherDevice: status === "otherDevice",
  };
  return Object.keys(conditionsById).filter((id) => conditionsById[id]);
}
