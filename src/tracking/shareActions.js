import { isShareActive } from "../../functions/domain/visibility.js";
import { activateShare, addShareMembers, setShareExpiry } from "../services/shareService.js";
import { deliverWithdrawal, refreshDocuments } from "./deliveries.js";
import { createCodedError } from "../utils/errors.js";
import { isLocationGranted } from "../utils/locationPermission.js";
import { addMembers } from "./withdrawals.js";

/**
 * The user's changes to their Share. One that widens access needs the network and is never retried;
 * one that narrows it is a withdrawal, which is stored and retried until it is delivered.
 */
export function createShareActions(session, serverSync, locationReader) {
  const { firebase, uid, getState, updateState, waitUntilPersisted } = session;

  async function enqueueShareWrite(writeShare) {
    await serverSync.enqueueRequest(async () => {
      if (getState().share === null) await refreshDocuments(session);
      await writeShare();
    });
    await waitUntilPersisted();
  }

  async function writeActivation({ viewerIds, expiresAtMs = null }) {
    const permission = await locationReader.refreshPermission();
    if (!isLocationGranted(permission)) {
      const message = `activateSharing needs location permission; status=${permission.status}`;
      throw createCodedError("location-permission-required", message);
    }
    const { deviceId } = getState();
    try {
      await activateShare(firebase, uid, { deviceId, viewerIds, expiresAtMs });
    } catch (error) {
      // The user is told that sharing did not start, but only the response may have been lost.
      await serverSync.submitWithdrawal({ type: "activation", deviceId });
      throw error;
    }
    updateState({
      share: {
        state: "active",
        viewerIds,
        sosExcludedUserIds: getState().share.sosExcludedUserIds,
        reportingDeviceId: deviceId,
        expiresAtMs,
      },
      hasSharingConsent: true,
      consentedAtMs: Date.now(),
      // A pause deletes the fix, so the first position is due whether or not the device moved.
      lastUpload: null,
    });
  }

  async function writeExpiry(expiresAtMs) {
    // Extending an expired Share would restart it without the confirmation of its viewers.
    if (!isShareActive(getState().share, Date.now())) return;
    await setShareExpiry(firebase, uid, expiresAtMs);
    updateState({ share: { ...getState().share, expiresAtMs } });
  }

  function grantAccess(members) {
    return enqueueShareWrite(async () => {
      await addShareMembers(firebase, uid, members);
      updateState({ share: addMembers(getState().share, members) });
    });
  }

  function withdrawAccess(members) {
    return serverSync.submitWithdrawal({ type: "members", ...members });
  }

  async function endReporting() {
    await refreshDocuments(session);
    const { share, sosSession, deviceId } = getState();
    if (sosSession?.deviceId === deviceId) {
      await deliverWithdrawal(session, { type: "sos", sosId: sosSession.sosId });
    }
    if (share?.state === "active" && share.reportingDeviceId === deviceId) {
      await deliverWithdrawal(session, { type: "pause" });
    }
    updateState({ sosRequest: null });
  }

  return {
    activateSharing: (settings) => enqueueShareWrite(() => writeActivation(settings)),
    setShareExpiry: (expiresAtMs) => enqueueShareWrite(() => writeExpiry(expiresAtMs)),
    addViewer: (memberId) => grantAccess({ viewerIds: [memberId], sosRecipientIds: [memberId] }),
    addSosRecipient: (memberId) => grantAccess({ viewerIds: [], sosRecipientIds: [memberId] }),
    prepareSignOut: () => serverSync.enqueueRequest(endReporting),

    pauseSharing: () => serverSync.submitWithdrawal({ type: "pause" }),
    removeViewer: (memberId, { shouldKeepSos = false } = {}) =>
      withdrawAccess({ viewerIds: [memberId], sosRecipientIds: shouldKeepSos ? [] : [memberId] }),
    removeSosRecipient: (memberId) =>
      withdrawAccess({ viewerIds: [], sosRecipientIds: [memberId] }),
  };
}
