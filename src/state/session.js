import { subscribeToNewestEvents, subscribeToUnreadCount } from "../services/alertEventService.js";
import { subscribeToConnections } from "../services/connectionService.js";
import { subscribeToOpenInvites } from "../services/inviteService.js";
import {
  subscribeToOwnPlaceAlerts,
  subscribeToPlaceAlertsAboutUser,
  subscribeToPlaces,
} from "../services/placeService.js";
import { createUserStorage } from "../utils/jsonStorage.js";
import { createAddressCache } from "./addressCache.js";
import { watchVisibleFixes } from "./fixListeners.js";
import { watchProfile } from "./profileListener.js";
import { persistSlices, readStoredSlices } from "./sessionPersistence.js";
import { createSessionStore, setLoadError, setSlice } from "./sessionStore.js";

const SLICE_SUBSCRIPTIONS = {
  connections: subscribeToConnections,
  invites: subscribeToOpenInvites,
  places: subscribeToPlaces,
  placeAlerts: subscribeToOwnPlaceAlerts,
  placeAlertsAboutUser: subscribeToPlaceAlertsAboutUser,
  newestEvents: subscribeToNewestEvents,
  unreadCount: subscribeToUnreadCount,
};

function attachListeners(runtime, user, store) {
  // All listeners share one stream. These go first, so that pins do not wait for long lists.
  const stopWatchingFixes = watchVisibleFixes(runtime, store);
  const sliceUnsubscribeFunctions = Object.entries(SLICE_SUBSCRIPTIONS).map(
    ([sliceName, subscribeToSlice]) =>
      subscribeToSlice(
        runtime.firebase,
        user.uid,
        (value) => setSlice(store, sliceName, value),
        (error) => setLoadError(store, sliceName, error),
      ),
  );
  return [...sliceUnsubscribeFunctions, watchProfile(runtime, user, store), stopWatchingFixes];
}

/** Loads the stored data of `user`, and keeps it current while the app is in the foreground. */
export async function openSession(runtime, user) {
  const { appStore, device } = runtime;
  const userStorage = createUserStorage(device.storage, user.uid);
  const store = createSessionStore(await readStoredSlices(userStorage));
  let unsubscribeFunctions = [];

  function detachListeners() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    unsubscribeFunctions = [];
  }

  function restartListeners() {
    detachListeners();
    if (!appStore.getState().isForeground) return;
    store.setState({ loadErrors: {} });
    unsubscribeFunctions = attachListeners(runtime, user, store);
  }

  const stopPersisting = persistSlices(store, userStorage);
  const unsubscribeFromAppStore = appStore.subscribe((state, previousState) => {
    if (state.isForeground !== previousState.isForeground) restartListeners();
  });
  restartListeners();

  return {
    ...user,
    store,
    addressCache: createAddressCache(device.geocoder),
    restartListeners,
    close() {
      unsubscribeFromAppStore();
      stopPersisting();
      detachListeners();
    },
  };
}
