import { subscribeToShare } from "../services/shareService.js";
import { subscribeToSosSession } from "../services/sosService.js";
import { getBackoffDelayMs } from "./backoff.js";

/**
 * Listens to the own Share and SosSession while the UI is visible. A snapshot only marks the stored
 * documents stale, and serverSync.js reads them again: snapshots arrive on another connection than
 * writes, so one that predates an activation could otherwise end the consent just given.
 */
export function createDocumentListeners({ firebase, uid, getState, updateState }) {
  let unsubscribeFunctions = [];
  let isEnabled = false;
  let failureCount = 0;
  let retryTimer;

  function detachListeners() {
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    unsubscribeFunctions = [];
  }

  function handleError() {
    detachListeners();
    failureCount += 1;
    retryTimer = setTimeout(attachListeners, getBackoffDelayMs(failureCount));
  }

  function attachListeners() {
    const markStale = () => updateState({ areDocumentsStale: true });
    unsubscribeFunctions = [
      subscribeToShare(firebase, uid, markStale, handleError),
      subscribeToSosSession(firebase, uid, markStale, handleError),
    ];
  }

  return {
    applyState() {
      if (getState().isUiVisible === isEnabled) return;
      isEnabled = getState().isUiVisible;
      failureCount = 0;
      if (isEnabled) attachListeners();
      else detachListeners();
    },
  };
}
