import { SECOND_MS } from "../../../functions/domain/time.js";
import { phoneStore, subscribeToPhoneField } from "../phoneStore.js";
import { promptForPermission } from "./permissions.js";

const UPDATE_INTERVAL_MS = 15 * SECOND_MS;

function readPosition() {
  const { position, locationPermission, areLocationServicesEnabled } = phoneStore.getState();
  const isGranted = ["whileInUse", "always"].includes(locationPermission);
  return isGranted && areLocationServicesEnabled ? { ...position, recordedAtMs: Date.now() } : null;
}

function subscribeToPositions(onPosition) {
  function deliverPosition() {
    const position = readPosition();
    if (position) onPosition(position);
  }
  const timer = setInterval(deliverPosition, UPDATE_INTERVAL_MS);
  const unsubscribe = subscribeToPhoneField("position", deliverPosition);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

async function getPermission() {
  const state = phoneStore.getState();
  return {
    status: state.locationPermission,
    canAskAgain: state.locationPermission !== "denied",
    isPrecise: state.isLocationPrecise,
    areServicesEnabled: state.areLocationServicesEnabled,
  };
}

function getOtherModes(mode) {
  return phoneStore.getState().backgroundModes.filter((activeMode) => activeMode !== mode);
}

export const location = {
  getPermission,
  async requestForegroundPermission() {
    await promptForPermission({
      field: "locationPermission",
      title: "Allow Porchlight to use your location?",
      allowedStatus: "whileInUse",
    });
    return getPermission();
  },
  async requestBackgroundPermission() {
    await promptForPermission({
      field: "locationPermission",
      title: "Allow Porchlight to use your location even when you are not using it?",
      promptStatus: "whileInUse",
      allowedStatus: "always",
      deniedStatus: "whileInUse",
    });
    return getPermission();
  },
  async getCurrentPosition() {
    const position = readPosition();
    if (!position) throw new Error("Location permission is missing or location services are off");
    return position;
  },
  getLastKnownPosition: async () => readPosition(),
  async watchPosition(onPosition) {
    // The OS starts a watch with the current position.
    onPosition(await location.getCurrentPosition());
    return subscribeToPositions((position) => {
      if (phoneStore.getState().isForeground) onPosition(position);
    });
  },
  async startBackgroundUpdates(mode) {
    phoneStore.setState({ backgroundModes: [...getOtherModes(mode), mode] });
  },
  async stopBackgroundUpdates(mode) {
    phoneStore.setState({ backgroundModes: getOtherModes(mode) });
  },
};

/** Simulates the OS: calls `handlePositions` while any background updates are started. */
export function runBackgroundLocationTask(handlePositions) {
  subscribeToPositions((position) => {
    if (phoneStore.getState().backgroundModes.length > 0) handlePositions([position]);
  });
}
