import { createStore } from "zustand/vanilla";
import { logError } from "../utils/logError.js";
import { createSerialQueue } from "../utils/serialQueue.js";
import { createUserStorage } from "../utils/jsonStorage.js";
import { discardEndedConsent } from "./consent.js";
import { readStoredState, writeChangedRecords } from "./storedState.js";

export const INITIAL_TRACKING_STATE = {
  // Persisted: the last known server documents.
  share: null,
  sosSession: null,

  // Persisted: what the user chose on this device.
  deviceId: null,
  hasSharingConsent: false,
  consentedSosId: null,
  consentedAtMs: 0,
  sosRequest: null, // `{ sosId, position }` until the server has it.
  withdrawals: [],

  // Persisted: the progress of uploads.
  queuedPosition: null,
  lastUpload: null,
  signedOutAtMs: null, // Since when requests have found no sign-in.

  // In memory only.
  isUiVisible: false,
  isOnline: true,
  isSignInLost: false,
  permission: null,
  ownPosition: null,
  areDocumentsStale: false,
  hasSosAttemptFailed: false,
  uploadFailure: null, // "offline" or "refused".
  isClockWrong: null, // null until it is checked.
  updatedAtMs: 0,
  isClosed: false,
};

function hasNewViewer(previousShare, share) {
  if (share === previousShare || !share || !previousShare) return false;
  return share.viewerIds.some((viewerId) => !previousShare.viewerIds.includes(viewerId));
}

/** Loads the tracking state of `uid`. Every update is checked for ended consent and persisted. */
export async function loadTrackingState(device, uid) {
  const userStorage = createUserStorage(device.storage, uid);
  const storedState = await readStoredState(userStorage);
  const store = createStore(() => ({
    ...INITIAL_TRACKING_STATE,
    deviceId: device.random.createId(),
    ...storedState,
  }));

  const writeQueue = createSerialQueue();
  store.subscribe((state, previousState) => {
    writeQueue
      .enqueueTask(() => writeChangedRecords(userStorage, state, previousState))
      .catch(logError);
  });

  function updateState(changes) {
    const state = store.getState();
    if (state.isClosed) return;
    const nowMs = Date.now();
    const nextState = discardEndedConsent({ ...state, ...changes, updatedAtMs: nowMs }, nowMs);
    // The server deletes a fix that nobody may read. Forgetting the last upload makes one due, so
    // that a new viewer does not wait for the heartbeat.
    const isUploadDue = hasNewViewer(state.share, nextState.share);
    store.setState(isUploadDue ? { ...nextState, lastUpload: null } : nextState);
  }

  return {
    getState: store.getState,
    updateState,
    subscribeToState: store.subscribe,
    waitUntilPersisted: writeQueue.waitUntilIdle,
  };
}
