import { randomUUID } from "node:crypto";

/** Returns an in-memory AsyncStorage. Pass it to a second device to simulate a restart. */
export function createFakeStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: (value) => [...listeners].forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}

function createInitialState({ locationPermission, ...overrides }) {
  return {
    isForeground: true,
    isOnline: true,
    locationPermission: {
      status: "always",
      canAskAgain: true,
      isPrecise: true,
      areServicesEnabled: true,
      ...locationPermission,
    },
    pushPermission: { status: "granted", canAskAgain: true },
    cameraPermission: { status: "granted", canAskAgain: true },
    shouldGrantRequests: true,
    // `{ lat, lng, accuracyM }`, or null to make `getCurrentPosition` reject.
    position: { lat: 40, lng: -75, accuracyM: 10 },
    lastKnownPosition: null,
    // The notification text of each running mode.
    backgroundUpdates: {},
    batteryStatus: { batteryPct: 80, charging: false },
    address: "1563 Page St",
    addressResults: [],
    pushToken: `ios:${randomUUID().replaceAll("-", "")}`,
    initialUrl: null,
    hasMapsApp: true,
    shareResult: "sent",
    smsResult: "sent",
    confirmResult: true,
    chosenOption: null,
    locale: { languageTags: ["en-US"], regionCode: "US", usesMiles: true, uses24HourClock: false },
    isRightToLeft: false,
    ...overrides,
  };
}

/**
 * Returns a `device` with every adapter, and `device.controls` for the test:
 *
 * - `state`: what the adapters return. `overrides` sets its initial values; it may be mutated.
 * - `getCalls(name)`: the argument lists of a method with a side effect, such as "openDirections".
 * - `setOnline`, `setForeground` and the `emit...` functions: events from the OS.
 *
 * It has no components, so that it runs in plain Node. Screen tests add their own.
 */
export function createFakeDevice({ storage = createFakeStorage(), ...overrides } = {}) {
  const state = createInitialState(overrides);
  const calls = [];
  const foregroundEmitter = createEmitter();
  const connectivityEmitter = createEmitter();
  const positionEmitter = createEmitter();
  const watchErrorEmitter = createEmitter();
  const tokenEmitter = createEmitter();
  const tapEmitter = createEmitter();
  const urlEmitter = createEmitter();

  function recordCalls(name, getResult = () => undefined) {
    return async (...args) => {
      calls.push({ name, args });
      return getResult(...args);
    };
  }

  async function requestPermission(field, grantedStatus, refusedStatus = "denied") {
    const status = state.shouldGrantRequests ? grantedStatus : refusedStatus;
    state[field] = { ...state[field], status };
    return state[field];
  }

  const location = {
    getPermission: async () => state.locationPermission,
    requestForegroundPermission: async () =>
      state.locationPermission.status === "always"
        ? state.locationPermission
        : requestPermission("locationPermission", "whileInUse"),
    requestBackgroundPermission: () =>
      requestPermission("locationPermission", "always", state.locationPermission.status),
    getCurrentPosition: recordCalls("getCurrentPosition", () => {
      if (state.position === null) throw new Error("No position is available");
      return { accuracyM: 10, ...state.position, recordedAtMs: Date.now() };
    }),
    getLastKnownPosition: async () => state.lastKnownPosition,
    async watchPosition(onPosition, onError) {
      const removers = [
        positionEmitter.addListener(onPosition),
        watchErrorEmitter.addListener(onError),
      ];
      return () => removers.forEach((removeListener) => removeListener());
    },
    startBackgroundUpdates: recordCalls("startBackgroundUpdates", (mode, notificationText) => {
      state.backgroundUpdates[mode] = notificationText;
    }),
    stopBackgroundUpdates: async (mode) => void delete state.backgroundUpdates[mode],
  };

  const controls = {
    state,
    getCalls: (name) => calls.filter((call) => call.name === name).map(({ args }) => args),
    isWatchingPosition: positionEmitter.hasListeners,
    setOnline(isOnline) {
      state.isOnline = isOnline;
      connectivityEmitter.emitEvent(isOnline);
    },
    setForeground(isForeground) {
      state.isForeground = isForeground;
      foregroundEmitter.emitEvent(isForeground);
    },
    setLocationPermission(changes) {
      state.locationPermission = { ...state.locationPermission, ...changes };
    },
    /** Moves the device and calls the foreground watch, if there is one. */
    emitPosition({ lat, lng, accuracyM = 10, recordedAtMs = Date.now() }) {
      state.position = { lat, lng, accuracyM };
      positionEmitter.emitEvent({ ...state.position, recordedAtMs });
    },
    emitWatchError: watchErrorEmitter.emitEvent,
    emitPushToken: tokenEmitter.emitEvent,
    emitPushTap: tapEmitter.emitEvent,
    emitUrl: urlEmitter.emitEvent,
  };

  return {
    controls,
    storage,
    location,
    random: { createId: () => randomUUID() },
    appState: {
      isForeground: () => state.isForeground,
      subscribeToForeground: foregroundEmitter.addListener,
    },
    network: {
      getIsOnline: async () => state.isOnline,
      subscribeToConnectivity: connectivityEmitter.addListener,
    },
    battery: { getBatteryStatus: async () => state.batteryStatus },
    geocoder: {
      getAddress: recordCalls("getAddress", () => state.address),
      searchAddress: recordCalls("searchAddress", () => state.addressResults),
    },
    pushGateway: {
      getPermission: async () => state.pushPermission,
      requestPermission: () => requestPermission("pushPermission", "granted"),
      configureNotifications: recordCalls("configureNotifications"),
      register: recordCalls("register", () => state.pushToken),
      subscribeToTokenChanges: tokenEmitter.addListener,
      subscribeToTaps: tapEmitter.addListener,
      dismissNotifications: recordCalls("dismissNotifications"),
    },
    camera: {
      getPermission: async () => state.cameraPermission,
      requestPermission: () => requestPermission("cameraPermission", "granted"),
    },
    links: {
      getInitialUrl: async () => state.initialUrl,
      subscribeToUrls: urlEmitter.addListener,
      openUrl: recordCalls("openUrl"),
      openLocationSettings: recordCalls("openLocationSettings"),
      openSystemSettings: recordCalls("openSystemSettings"),
    },
    mapsApp: {
      openDirections: recordCalls("openDirections", () => state.hasMapsApp),
      openSearch: recordCalls("openSearch", () => state.hasMapsApp),
    },
    shareSheet: {
      shareText: recordCalls("shareText", () => state.shareResult),
      deleteSharedFiles: recordCalls("deleteSharedFiles"),
      shareJsonFile: recordCalls("shareJsonFile"),
    },
    sms: { composeMessage: recordCalls("composeMessage", () => state.smsResult) },
    clipboard: { copyText: recordCalls("copyText") },
    haptics: {
      playSelection: recordCalls("playSelection"),
      playImpact: recordCalls("playImpact"),
      playSuccess: recordCalls("playSuccess"),
    },
    dialogs: {
      confirmAction: recordCalls("confirmAction", () => state.confirmResult),
      chooseOption: recordCalls("chooseOption", () => state.chosenOption),
    },
    locale: {
      getLocale: () => state.locale,
      isRightToLeft: () => state.isRightToLeft,
      setRightToLeft: recordCalls("setRightToLeft"),
      restartApp: recordCalls("restartApp"),
    },
    splashScreen: { hideSplashScreen: recordCalls("hideSplashScreen") },
  };
}
