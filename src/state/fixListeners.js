import { subscribeToFix } from "../services/fixService.js";
import { getBackoffDelayMs } from "../tracking/backoff.js";
import { isFixVisible } from "../utils/members.js";
import { setMemberFix } from "./sessionStore.js";

// A denied listener never recovers, and a quick pause and resume may leave the Connection
// unchanged. The listener is therefore recreated until the Connection hides the member.
function watchMemberFix(firebase, store, memberId) {
  let failureCount = 0;
  let retryTimer;
  let unsubscribe;

  function handleFix(fix) {
    failureCount = 0;
    setMemberFix(store, memberId, fix);
  }

  function handleError() {
    setMemberFix(store, memberId, null);
    failureCount += 1;
    retryTimer = setTimeout(attachListener, getBackoffDelayMs(failureCount));
  }

  function attachListener() {
    unsubscribe = subscribeToFix(firebase, memberId, handleFix, handleError);
  }

  attachListener();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

/** Holds one listener for each member whose fix is visible. Returns the stop function. */
export function watchVisibleFixes({ appStore, firebase }, store) {
  const stopFunctionsByMemberId = new Map();

  function synchronizeListeners() {
    const { connections, fixes } = store.getState();
    const visibleIds = (connections ?? [])
      .filter((connection) => isFixVisible(connection, appStore.getState().nowMs))
      .map((connection) => connection.memberId);

    for (const [memberId, stopListener] of stopFunctionsByMemberId) {
      if (visibleIds.includes(memberId)) continue;
      stopListener();
      stopFunctionsByMemberId.delete(memberId);
    }
    for (const memberId of Object.keys(fixes)) {
      if (!visibleIds.includes(memberId)) setMemberFix(store, memberId, null);
    }
    for (const memberId of visibleIds) {
      if (stopFunctionsByMemberId.has(memberId)) continue;
      stopFunctionsByMemberId.set(memberId, watchMemberFix(firebase, store, memberId));
    }
  }

  const unsubscribeFromConnections = store.subscribe((state, previousState) => {
    if (state.connections !== previousState.connections) synchronizeListeners();
  });
  // An SOS ends by the clock, with no snapshot.
  const unsubscribeFromClock = appStore.subscribe((state, previousState) => {
    if (state.nowMs !== previousState.nowMs) synchronizeListeners();
  });
  synchronizeListeners();

  return () => {
    unsubscribeFromConnections();
    unsubscribeFromClock();
    stopFunctionsByMemberId.forEach((stopListener) => stopListener());
  };
}
