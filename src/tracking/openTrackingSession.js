import { SECOND_MS } from "../../functions/domain/time.js";
import { logError } from "../utils/logError.js";
import { getNextExpiryMs } from "./consent.js";
import { createDocumentListeners } from "./documentListeners.js";
import { createHeartbeatJob } from "./heartbeat.js";
import { createJob } from "./job.js";
import { createLocationReader } from "./locationReader.js";
import { createLocationUpdates } from "./locationUpdates.js";
import { createServerSync } from "./serverSync.js";
import { loadTrackingState } from "./trackingState.js";
import { createShareActions } from "./shareActions.js";
import { createSosActions } from "./sosActions.js";
import { createUploadJob } from "./uploader.js";

// Android runs background timers only while a task is pending. Without this wait, an SOS callback
// that arrives just before the throttle interval ends would be sent a whole interval late.
const TRAILING_UPLOAD_WAIT_MS = 2 * SECOND_MS;

/** Loads the state of `uid` and connects the modules that act on it, with or without a UI. */
export async function openTrackingSession({
  firebase,
  device,
  getNotificationText,
  uid,
  onStateChange,
}) {
  const trackingState = await loadTrackingState(device, uid);
  const isInitiallyOnline = await device.network.getIsOnline();
  const { getState, updateState, subscribeToState, waitUntilPersisted } = trackingState;
  const session = { firebase, device, getNotificationText, uid, ...trackingState };

  const serverSync = createServerSync(session);
  const locationReader = createLocationReader(session, serverSync);
  const locationUpdates = createLocationUpdates(session, locationReader);
  const documentListeners = createDocumentListeners(session);
  const uploadJob = createUploadJob(session, serverSync);
  const expiryJob = createJob({
    getDueAtMs: () => getNextExpiryMs(getState(), getState().updatedAtMs),
    // Any update discards a consent that has ended.
    runAttempt: () => updateState({}),
  });
  const jobs = [serverSync.job, uploadJob, createHeartbeatJob(session, locationReader), expiryJob];

  subscribeToState(() => {
    for (const job of jobs) job.scheduleAttempt();
    locationUpdates.applyState();
    documentListeners.applyState();
    onStateChange(getState());
  });

  function handleConnectivity(isOnline) {
    updateState({ isOnline });
    if (isOnline) for (const job of jobs) job.resetBackoff();
  }

  function handleVisibility(isUiVisible) {
    updateState({ isUiVisible });
    if (!isUiVisible) return;
    for (const job of jobs) job.resetBackoff();
    locationReader.refreshOwnPosition().catch(logError);
  }

  handleConnectivity(isInitiallyOnline);
  const unsubscribeFromConnectivity = device.network.subscribeToConnectivity(handleConnectivity);
  let unsubscribeFromForeground = null;

  async function attachUi() {
    unsubscribeFromForeground ??= device.appState.subscribeToForeground(handleVisibility);
    await locationReader.refreshPermission();
    handleVisibility(device.appState.isForeground());
  }

  function detachUi() {
    unsubscribeFromForeground?.();
    unsubscribeFromForeground = null;
    handleVisibility(false);
  }

  /** Resolves when the requests, OS calls and storage writes that are due have finished. */
  async function waitUntilIdle() {
    await serverSync.job.waitUntilIdle();
    await uploadJob.waitUntilIdle(TRAILING_UPLOAD_WAIT_MS);
    await locationUpdates.waitUntilIdle();
    await waitUntilPersisted();
  }

  async function close() {
    for (const job of jobs) job.stop();
    unsubscribeFromConnectivity();
    detachUi();
    updateState({ isClosed: true });
    await locationUpdates.waitUntilIdle();
    await waitUntilPersisted();
  }

  return {
    ...session,
    ...locationReader,
    ...createShareActions(session, serverSync, locationReader),
    ...createSosActions(session, serverSync),
    refreshNotificationText: locationUpdates.refreshNotificationText,
    attachUi,
    detachUi,
    waitUntilIdle,
    close,
  };
}
