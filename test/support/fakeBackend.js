/** Replaces every service module. Import this before any module that imports a service. */
import { randomUUID } from "node:crypto";
import { createStore } from "zustand/vanilla";
import { installFakeServer } from "./fakeServer.js";
import * as alertEventService from "../../src/services/alertEventService.js";
import * as authService from "../../src/services/authService.js";
import * as connectionService from "../../src/services/connectionService.js";
import { subscribeToFix } from "../../src/services/fixService.js";
import * as inviteService from "../../src/services/inviteService.js";
import * as networkService from "../../src/services/networkService.js";
import * as placeService from "../../src/services/placeService.js";
import * as profileService from "../../src/services/profileService.js";
import * as pushTokenService from "../../src/services/pushTokenService.js";
import { acknowledgeSos } from "../../src/services/sosService.js";
import { DAD, MOM, USER, buildInvite, buildProfile } from "./records.js";

jest.mock("../../src/services/alertEventService.js");
jest.mock("../../src/services/authService.js");
jest.mock("../../src/services/connectionService.js");
jest.mock("../../src/services/inviteService.js");
jest.mock("../../src/services/networkService.js");
jest.mock("../../src/services/placeService.js");
jest.mock("../../src/services/profileService.js");
jest.mock("../../src/services/pushTokenService.js");
// Jest would otherwise load the Firebase SDK once for each service that it mocks.
jest.mock("firebase/auth", () => ({}));
jest.mock("firebase/firestore", () => ({ documentId() {}, orderBy() {}, where() {} }));
jest.mock("firebase/firestore/lite", () => ({}));
jest.mock("firebase/functions", () => ({}));

const services = {
  ...alertEventService,
  ...authService,
  ...connectionService,
  ...inviteService,
  ...networkService,
  ...placeService,
  ...profileService,
  ...pushTokenService,
  acknowledgeSos,
  subscribeToFix,
};

const SELECTORS_BY_SUBSCRIPTION = {
  subscribeToProfile: (records) => records.profile,
  subscribeToConnections: (records) => records.connections,
  subscribeToOpenInvites: (records) => records.invites,
  subscribeToPlaces: (records) => records.places,
  subscribeToOwnPlaceAlerts: (records) => records.placeAlerts,
  subscribeToPlaceAlertsAboutUser: (records) => records.placeAlertsAboutUser,
  subscribeToNewestEvents: (records) => records.newestEvents,
  subscribeToUnreadCount: (records) => records.unreadCount,
  subscribeToFix: (records, memberId) => records.fixes?.[memberId],
};

const DEFAULT_RECORDS = {
  user: USER,
  profile: buildProfile(),
  connections: [MOM, DAD],
  invites: [buildInvite("PERS2345", { channel: "code" })],
  places: [],
  placeAlerts: [],
  placeAlertsAboutUser: [],
  newestEvents: [],
  unreadCount: 0,
  fixes: {},
};

/**
 * Makes each request resolve to undefined, and each subscription follow a value of the records.
 * A value of undefined sends no snapshot, and an Error fails the listener.
 */
export function installFakeBackend(initialRecords) {
  const store = createStore(() => ({ ...DEFAULT_RECORDS, ...initialRecords }));
  const listeners = new Set();

  function addListener(name, selectValue, onChange, onError) {
    const listener = { name, sendSnapshot };
    let lastValue;

    function sendSnapshot() {
      const value = selectValue(store.getState());
      if (!listeners.has(listener) || value === undefined || value === lastValue) return;
      lastValue = value;
      if (value instanceof Error) {
        listeners.delete(listener);
        onError(value);
      } else {
        onChange(value);
      }
    }

    listeners.add(listener);
    Promise.resolve().then(sendSnapshot);
    return () => void listeners.delete(listener);
  }

  store.subscribe(() => [...listeners].forEach(({ sendSnapshot }) => sendSnapshot()));
  for (const service of Object.values(services).filter(jest.isMockFunction)) {
    service.mockReset().mockResolvedValue();
  }
  for (const [name, selectValue] of Object.entries(SELECTORS_BY_SUBSCRIPTION)) {
    services[name].mockImplementation((firebase, id, onChange, onError) =>
      addListener(name, (records) => selectValue(records, id), onChange, onError),
    );
  }
  services.subscribeToAuthUser.mockImplementation((firebase, onChange) =>
    addListener("subscribeToAuthUser", (records) => records.user, onChange),
  );
  services.signInUser.mockImplementation(async () => store.setState({ user: USER }));
  services.createAuthUser.mockImplementation(async () => store.setState({ user: USER }));
  services.signOutUser.mockImplementation(async () => store.setState({ user: null }));
  services.createProfile.mockImplementation(async (firebase, fields) =>
    store.setState({ profile: buildProfile(fields) }),
  );
  services.fetchProfile.mockImplementation(async () => store.getState().profile);
  services.createPlaceId.mockImplementation(() => randomUUID());
  services.previewInvite.mockResolvedValue({ inviterId: "kim", inviterDisplayName: "Kim Lee" });

  return {
    services,
    /** Holds the user's own Share, SosSession and uploads. */
    trackingServer: installFakeServer(),
    setRecords: store.setState,
    getListenerNames: () => [...listeners].map(({ name }) => name),
    /** Returns the arguments, after `firebase`, of each call to the service function `name`. */
    getRequests: (name) => services[name].mock.calls.map((args) => args.slice(1)),
    /** Makes the next call to `name` stay pending. Returns its `resolve` and `reject`. */
    deferRequest(name) {
      const deferred = {};
      const promise = new Promise((resolve, reject) =>
        Object.assign(deferred, { resolve, reject }),
      );
      services[name].mockReturnValueOnce(promise);
      return deferred;
    },
  };
}
