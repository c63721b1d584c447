import { SECOND_MS } from "../../functions/domain/time.js";
import { reconnectFirestore } from "../services/networkService.js";
import { logError } from "../utils/logError.js";

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

/** Mirrors connectivity, foreground state and time into `appStore`. Returns the stop function. */
export function watchDeviceState({ appStore, device, firebase }) {
  function handleConnectivityChange(isOnline) {
    if (isOnline && !appStore.getState().isOnline) reconnectFirestore(firebase).catch(logError);
    appStore.setState({ isOnline });
  }

  function readConnectivity() {
    device.network.getIsOnline().then(handleConnectivityChange, logError);
  }

  function handleForegroundChange(isForeground) {
    if (isForeground && !appStore.getState().isForeground) {
      reconnectFirestore(firebase).catch(logError);
      readConnectivity();
    }
    appStore.setState({ isForeground, nowMs: Date.now() });
  }

  function advanceClock() {
    if (appStore.getState().isForeground) appStore.setState({ nowMs: Date.now() });
  }

  appStore.setState({ isForeground: device.appState.isForeground(), nowMs: Date.now() });
  readConnectivity();
  const unsubscribeFromNetwork = device.network.subscribeToConnectivity(handleConnectivityChange);
  const unsubscribeFromAppState = device.appState.subscribeToForeground(handleForegroundChange);
  const clockTimer = setInterval(advanceClock, CLOCK_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromAppState();
    clearInterval(clockTimer);
  };
}
