import { createStore } from "zustand/vanilla";
import { SECOND_MS } from "../../functions/domain/time.js";
import { logError } from "../utils/logError.js";
import { withTimeout } from "../utils/withTimeout.js";
import { getPublicState, publishChangedSlices } from "./publicState.js";
import { createSessionManager } from "./sessionManager.js";
import { INITIAL_TRACKING_STATE } from "./trackingState.js";

// Android releases the job that delivers a background position after 15 s.
const BACKGROUND_TASK_TIMEOUT_MS = 10 * SECOND_MS;

/** Owns the own Share and SosSession, the location permission and all uploads. */
export function createTracker({ firebase, device, getNotificationText }) {
  const store = createStore(() => getPublicState(INITIAL_TRACKING_STATE, Date.now()));
  const onStateChange = (state) => publishChangedSlices(store, getPublicState(state, Date.now()));
  const sessions = createSessionManager({ firebase, device, getNotificationText, onStateChange });
  const { runInSession } = sessions;

  async function processBackgroundPositions(positions) {
    const session = await sessions.restoreSession();
    if (!session) return;
    for (const position of positions) session.handlePosition(position);
    // The OS delivers no position when the task fails, as it does after a permission is revoked.
    if (positions.length === 0) await session.refreshPermission();
    await session.waitUntilIdle();
    if (session.getState().isSignInLost) await sessions.stopSession();
  }

  async function recordPermission(permission) {
    const session = sessions.getOpenSession();
    if (session) await session.handlePermission(permission);
    else publishChangedSlices(store, { permission });
    return permission;
  }

  async function requestForegroundPermission() {
    const permission = await recordPermission(await device.location.requestForegroundPermission());
    // Not awaited, because the first position can take many seconds.
    sessions.getOpenSession()?.refreshOwnPosition().catch(logError);
    return permission;
  }

  return {
    store,
    start: sessions.startSession,
    stop: sessions.stopSession,
    detach: sessions.detachUi,

    /** Needs no `start()`, and never rejects: an unsent position stays queued for the next call. */
    handleBackgroundPositions: (positions) =>
      withTimeout(processBackgroundPositions(positions), BACKGROUND_TASK_TIMEOUT_MS).catch(
        logError,
      ),

    refreshPermission: () => device.location.getPermission().then(recordPermission),
    requestForegroundPermission,
    requestBackgroundPermission: () =>
      device.location.requestBackgroundPermission().then(recordPermission),
    refreshOwnPosition: async () => (await sessions.waitForSession())?.refreshOwnPosition() ?? null,
    refreshNotificationText: async () => sessions.getOpenSession()?.refreshNotificationText(),

    // These need the network, and reject on failure.
    activateSharing: (settings) => runInSession((session) => session.activateSharing(settings)),
    setShareExpiry: (expiresAtMs) => runInSession((session) => session.setShareExpiry(expiresAtMs)),
    addViewer: (memberId) => runInSession((session) => session.addViewer(memberId)),
    addSosRecipient: (memberId) => runInSession((session) => session.addSosRecipient(memberId)),
    prepareSignOut: () => runInSession((session) => session.prepareSignOut()),

    // These resolve once stored, and are delivered when the network allows.
    pauseSharing: () => runInSession((session) => session.pauseSharing()),
    removeViewer: (memberId, options) =>
      runInSession((session) => session.removeViewer(memberId, options)),
    removeSosRecipient: (memberId) =>
      runInSession((session) => session.removeSosRecipient(memberId)),
    startSos: () => runInSession((session) => session.startSos()),
    cancelSos: () => runInSession((session) => session.cancelSos()),
  };
}
