/** The requests that serverSync.js runs in order. Each records its result in the session state. */
import { isSosActive } from "../../functions/domain/visibility.js";
import { SOS_DURATION_MS } from "../../functions/domain/limits.js";
import {
  fetchShare,
  pauseShare,
  removeShareMembers,
  turnShareOff,
} from "../services/shareService.js";
import { cancelSos, fetchSosSession, startSos } from "../services/sosService.js";
import { readBatteryStatus } from "./batteryStatus.js";
import { toStoredDocuments } from "./storedState.js";
import { applyWithdrawal, isWithdrawalApplicable } from "./withdrawals.js";

/** Reads the Share and the SosSession from the server. */
export async function refreshDocuments({ firebase, uid, getState, updateState }) {
  // Cleared first, so that a change signalled during the read causes another read.
  updateState({ areDocumentsStale: false });
  try {
    const [share, sosSession] = await Promise.all([
      fetchShare(firebase, uid),
      fetchSosSession(firebase, uid),
    ]);
    const isSosConfirmed = sosSession !== null && sosSession.sosId === getState().sosRequest?.sosId;
    updateState({
      ...toStoredDocuments(share, sosSession),
      ...(isSosConfirmed && { sosRequest: null, hasSosAttemptFailed: false }),
    });
  } catch (error) {
    updateState({ areDocumentsStale: true });
    throw error;
  }
}

function sendWithdrawal({ firebase, uid, getState }, withdrawal) {
  const shouldKeepFix = isSosActive(getState().sosSession, Date.now());
  switch (withdrawal.type) {
    case "sos":
      return cancelSos(firebase);
    case "members":
      return removeShareMembers(firebase, uid, withdrawal);
    case "off":
      return turnShareOff(firebase, uid, { shouldKeepFix });
    default:
      return pauseShare(firebase, uid, { shouldKeepFix });
  }
}

/** Call `refreshDocuments` first: current documents decide whether `withdrawal` still applies. */
export async function deliverWithdrawal(session, withdrawal) {
  const { getState, updateState } = session;
  if (isWithdrawalApplicable(getState(), withdrawal)) await sendWithdrawal(session, withdrawal);
  updateState({
    ...applyWithdrawal(getState(), withdrawal),
    withdrawals: getState().withdrawals.filter((pending) => pending !== withdrawal),
    ...(withdrawal.type === "sos" && { hasSosAttemptFailed: false }),
  });
}

/** Sends `sosRequest` with the newest position already known. It never waits for a position. */
export async function deliverSosRequest(session, sosRequest) {
  const { firebase, device, getState, updateState } = session;
  const isStillPending = () => getState().sosRequest === sosRequest;
  const batteryStatus = await readBatteryStatus(device);
  if (!isStillPending()) return;

  const { deviceId, ownPosition } = getState();
  const position = ownPosition ?? sosRequest.position;
  try {
    await startSos(firebase, {
      sosId: sosRequest.sosId,
      deviceId,
      ...(position && { fix: { ...position, ...batteryStatus } }),
    });
  } catch (error) {
    // With no recipient, a retry cannot succeed.
    if (error.details?.reason !== "not-connected") throw error;
    if (isStillPending()) updateState({ sosRequest: null, hasSosAttemptFailed: true });
    return;
  }
  if (!isStillPending()) return;
  // The SOS is sent even if the next read fails, so this copy stands in until that read succeeds.
  updateState({
    sosSession: {
      sosId: sosRequest.sosId,
      deviceId,
      active: true,
      endsAtMs: Date.now() + SOS_DURATION_MS,
      recipientIds: [],
      acknowledgedByIds: [],
    },
    sosRequest: null,
    hasSosAttemptFailed: false,
    areDocumentsStale: true,
  });
}
