import { createSerialQueue } from "../utils/serialQueue.js";
import { createDeviceStorage } from "../utils/jsonStorage.js";
import { stopAllBackgroundUpdates } from "./locationUpdates.js";
import { openTrackingSession } from "./openTrackingSession.js";
import { INITIAL_TRACKING_STATE } from "./trackingState.js";

// Lets a background launch queue a position before Auth has restored the sign-in.
const TRACKED_UID_KEY = "trackedUid";

/** Holds the one open session, which the UI and the background task share. */
export function createSessionManager(dependencies) {
  const { device, onStateChange } = dependencies;
  const deviceStorage = createDeviceStorage(device.storage);
  const lifecycleQueue = createSerialQueue();
  let session = null;

  async function closeSession() {
    const closingSession = session;
    session = null;
    // The OS keeps location updates registered across launches, so they can run with no session.
    await (closingSession ? closingSession.close() : stopAllBackgroundUpdates(device));
    onStateChange(INITIAL_TRACKING_STATE);
    await deviceStorage.writeJson(TRACKED_UID_KEY, null);
  }

  async function openUiSession(uid) {
    if (session && session.uid !== uid) await closeSession();
    session ??= await openTrackingSession({ ...dependencies, uid });
    await session.attachUi();
    await deviceStorage.writeJson(TRACKED_UID_KEY, uid);
  }

  async function openStoredSession() {
    if (session) return session;
    const uid = await deviceStorage.readJson(TRACKED_UID_KEY);
    if (uid) session = await openTrackingSession({ ...dependencies, uid });
    else await stopAllBackgroundUpdates(device);
    return session;
  }

  async function waitForSession() {
    await lifecycleQueue.waitUntilIdle();
    return session;
  }

  /** Calls `action` synchronously if the session is open, so that the store changes at once. */
  async function runInSession(action) {
    const currentSession = session ?? (await waitForSession());
    if (!currentSession) throw new Error("No tracking session is open; call start(uid) first");
    return action(currentSession);
  }

  return {
    startSession: (uid) => lifecycleQueue.enqueueTask(() => openUiSession(uid)),
    restoreSession: () => lifecycleQueue.enqueueTask(openStoredSession),
    detachUi: () => lifecycleQueue.enqueueTask(() => session?.detachUi()),
    stopSession: () => lifecycleQueue.enqueueTask(closeSession),
    getOpenSession: () => session,
    waitForSession,
    runInSession,
  };
}
