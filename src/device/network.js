import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from "expo-network";
import { skipRepeatedValues } from "./skipRepeatedValues.js";

// Android reports `isConnected: false` for a network of unknown type, which may well work.
function hasNetwork({ type }) {
  return type !== NetworkStateType.NONE;
}

export async function getIsOnline() {
  return hasNetwork(await getNetworkStateAsync());
}

export function subscribeToConnectivity(onChange) {
  // Android also emits on every change of signal strength or bandwidth.
  const handleValue = skipRepeatedValues(onChange);
  const subscription = addNetworkStateListener((state) => handleValue(hasNetwork(state)));
  return () => subscription.remove();
}
