import { logError } from "../utils/logError.js";
import { createSerialQueue } from "../utils/serialQueue.js";
import { clearUserStorage, createDeviceStorage } from "../utils/jsonStorage.js";
import { watchAuthUser } from "./authUser.js";
import { watchDeviceState } from "./deviceState.js";
import { watchInviteLinks } from "./inviteLinks.js";
import { restoreLanguage } from "./language.js";
import { openSession } from "./session.js";

async function eraseSession({ appStore, device, tracker }) {
  appStore.getState().session?.close();
  appStore.setState({ session: null, pendingDisplayName: null });
  await tracker.stop();
  await clearUserStorage(device.storage);
  await device.shareSheet.deleteSharedFiles();
  await device.pushGateway.dismissNotifications();
}

async function applyAuthUser(runtime, user) {
  const { appStore, device, tracker } = runtime;
  const { session } = appStore.getState();
  if (session?.uid === user?.uid) return;
  if (session) await eraseSession(runtime);
  if (user) {
    tracker.start(user.uid).catch(logError);
    appStore.setState({ session: await openSession(runtime, user) });
  }
  await createDeviceStorage(device.storage).writeJson("lastUser", user);
}

async function handleAuthResult(runtime, user, { isResultTrusted }) {
  const { appStore, device } = runtime;
  // A false sign-out would erase pending withdrawals. A restart makes Auth read its storage again.
  if (!user && !isResultTrusted && appStore.getState().session) {
    await device.locale.restartApp();
    return;
  }
  try {
    await applyAuthUser(runtime, user);
  } finally {
    appStore.setState({ isReady: true });
  }
}

// Auth reports its user only after a network request, which can take 60 s on a stalled connection.
// Until then the app shows the stored data of the last user.
async function restoreStoredState(runtime) {
  await restoreLanguage(runtime);
  const lastUser = await createDeviceStorage(runtime.device.storage).readJson("lastUser");
  if (!lastUser?.uid) return;
  await applyAuthUser(runtime, lastUser);
  runtime.appStore.setState({ isReady: true });
}

function detachSession({ appStore, tracker }) {
  appStore.getState().session?.close();
  appStore.setState({ session: null, isReady: false });
  return tracker.detach();
}

/** Keeps `runtime.appStore` current while the UI is mounted. Returns the stop function. */
export function startAppLifecycle(runtime) {
  // Transitions run in sequence, so a sign-in never overlaps the erasure of the previous account.
  const transitionQueue = createSerialQueue();
  const enqueueTransition = (transition) => transitionQueue.enqueueTask(transition).catch(logError);
  enqueueTransition(() => restoreStoredState(runtime));

  const unsubscribeFunctions = [
    watchDeviceState(runtime),
    watchInviteLinks(runtime),
    watchAuthUser(runtime, (user, options) =>
      enqueueTransition(() => handleAuthResult(runtime, user, options)),
    ),
  ];

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    enqueueTransition(() => detachSession(runtime));
  };
}
