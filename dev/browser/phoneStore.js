import { flushSync } from "react-dom";
import { createJSONStorage, persist, subscribeWithSelector } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import { DEMO_PLACES } from "../demo/geography.js";

export function createInitialPhoneState() {
  return {
    position: { ...DEMO_PLACES.home.coordinate, accuracyM: 12 },
    batteryPct: 82,
    isCharging: false,
    isOnline: true,
    isForeground: true,
    locationPermission: "undetermined",
    isLocationPrecise: true,
    areLocationServicesEnabled: true,
    notificationPermission: "undetermined",
    cameraPermission: "undetermined",
    hasMapsApp: true,
    hasSmsApp: true,
    isRightToLeft: false,
    pushToken: `ios:${crypto.randomUUID()}`,
    backgroundModes: [],
    pendingLogin: null,
    launchUrl: null,
    launchTap: null,
    systemLog: [],
  };
}

/** The simulated phone's hardware and OS settings. Session storage makes each tab its own phone. */
export const phoneStore = createStore(
  subscribeWithSelector(
    persist(createInitialPhoneState, {
      name: "phone",
      storage: createJSONStorage(() => sessionStorage),
    }),
  ),
);

/** Calls `listener` with each new value of `field`. Returns the unsubscribe function. */
export function subscribeToPhoneField(field, listener) {
  return phoneStore.subscribe(
    (state) => state[field],
    (value) => listener(value),
  );
}

/** Applies `changes` as the system settings would: the app leaves the foreground and returns. */
export function changeSystemSettings(changes) {
  const { isForeground } = phoneStore.getState();
  // Without flushSync, React would batch both changes and never see the app in the background.
  flushSync(() => phoneStore.setState({ isForeground: false }));
  phoneStore.setState({ ...changes, isForeground });
}

/** Records that the app passed `{ type, ...details }` to the OS. */
export function appendSystemLog(entry) {
  phoneStore.setState(({ systemLog }) => ({ systemLog: [...systemLog, entry] }));
}

const phoneEvents = new EventTarget();

/** Foregrounds the app and delivers `detail`. `type` is "url", "scan" or "notificationTap". */
export function emitPhoneEvent(type, detail) {
  phoneStore.setState({ isForeground: true });
  phoneEvents.dispatchEvent(new CustomEvent(type, { detail }));
}

export function subscribeToPhoneEvent(type, listener) {
  const handleEvent = (event) => listener(event.detail);
  phoneEvents.addEventListener(type, handleEvent);
  return () => phoneEvents.removeEventListener(type, handleEvent);
}
