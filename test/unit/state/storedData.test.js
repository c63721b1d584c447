import { advanceTime, startAppState } from "./stateFixture.js";
import { createUserStorage } from "../../../src/utils/jsonStorage.js";
import {
  MOM,
  MOM_WITH_SOS,
  USER,
  buildError,
  buildEvent,
  buildFix,
  buildPlace,
  buildProfile,
} from "../../support/records.js";

const STORED_RECORDS = {
  profile: buildProfile(),
  connections: [MOM],
  fixes: { mom: buildFix() },
  places: [buildPlace()],
  newestEvents: [buildEvent("a")],
};
const NO_SNAPSHOTS = Object.fromEntries(
  Object.keys(STORED_RECORDS).map((name) => [name, undefined]),
);
const OTHER_USER = { uid: "kim", email: "kim@example.com" };

const startAppOnline = (records) => startAppState({ records: { ...STORED_RECORDS, ...records } });

/** Ends `app` and starts it again offline. By default Auth has not reported a user yet. */
async function restartAppOffline(app, { user, nowMs } = {}) {
  app.stopLifecycle();
  await advanceTime();
  const records = { ...NO_SNAPSHOTS, user };
  return startAppState({ storage: app.storage, isOnline: false, records, nowMs });
}

async function getUserKeys({ storage }) {
  return (await storage.getAllKeys()).filter((key) => key.includes(USER.uid));
}

describe("offline cold start", () => {
  test("shows the stored data before Auth responds", async () => {
    const app = await restartAppOffline(await startAppOnline());
    expect(app.getAppState().isReady).toBe(true);
    expect(app.getSessionState()).toMatchObject(STORED_RECORDS);
  });

  test("has no fix whose listener was denied", async () => {
    const firstApp = await startAppOnline();
    firstApp.backend.setRecords({ fixes: { mom: buildError("permission-denied") } });
    const app = await restartAppOffline(firstApp);
    expect(app.getSessionState().fixes).toEqual({});
  });

  test("has no fix of an SOS that ended while the app was closed", async () => {
    const firstApp = await startAppOnline({ connections: [MOM_WITH_SOS] });
    const app = await restartAppOffline(firstApp, { nowMs: MOM_WITH_SOS.memberSosEndsAtMs });
    expect(app.getSessionState().fixes).toEqual({});
  });
});

describe("corrupt stored data", () => {
  test.each([
    ["connections", { not: "a list" }, null],
    ["connections", [null], null],
    ["connections", [{ ...MOM, memberDisplayName: null }], null],
    ["places", [{ name: "Home" }], null],
    ["fixes", { mom: { lat: 40 } }, {}],
    ["fixes", { mom: buildFix({ lat: null }) }, {}],
    ["profile", "Sam", null],
  ])("ignores only the slice %s with the value %j", async (sliceName, value, expectedValue) => {
    const firstApp = await startAppOnline();
    await createUserStorage(firstApp.storage, USER.uid).writeJson(`session.${sliceName}`, value);
    const state = (await restartAppOffline(firstApp)).getSessionState();
    expect(state[sliceName]).toEqual(expectedValue);
    expect(state.newestEvents).toEqual(STORED_RECORDS.newestEvents);
  });

  test("does not prevent a start if every value is truncated JSON", async () => {
    const { storage, stopLifecycle } = await startAppOnline();
    stopLifecycle();
    await advanceTime();
    for (const key of await storage.getAllKeys()) await storage.setItem(key, '{"id":');
    const app = await startAppState({ storage, records: STORED_RECORDS });
    expect(app.getSessionState()).toMatchObject(STORED_RECORDS);
  });
});

describe("stored data of a user", () => {
  test("is not shown to another uid", async () => {
    const app = await restartAppOffline(await startAppOnline(), { user: OTHER_USER });
    expect(app.getSessionState()).toMatchObject({ profile: null, connections: null, places: null });
    expect(app.getSessionState().fixes).toEqual({});
  });

  test.each([
    ["on sign-out", null],
    ["when another user signs in", OTHER_USER],
  ])("is erased %s", async (title, user) => {
    const app = await startAppOnline();
    expect(await getUserKeys(app)).not.toEqual([]);
    app.backend.setRecords({ user });
    await advanceTime();
    expect(await getUserKeys(app)).toEqual([]);
  });

  test("is erased if the sign-in was revoked while the app was closed", async () => {
    const app = await restartAppOffline(await startAppOnline(), { user: null });
    expect(await getUserKeys(app)).toEqual([]);
  });

  test("opens no session at the next start after sign-out", async () => {
    const firstApp = await startAppOnline();
    firstApp.backend.setRecords({ user: null });
    const app = await restartAppOffline(firstApp);
    expect(app.getAppState().session).toBeNull();
  });
});

describe("background launch", () => {
  async function restartAppInBackground(user) {
    const { storage, stopLifecycle } = await startAppOnline();
    stopLifecycle();
    await advanceTime();
    const app = await startAppState({ storage, isForeground: false, records: { user } });
    app.setForeground(true);
    await advanceTime();
    return app;
  }

  test("restarts the app, and keeps the stored data, if Auth finds no user", async () => {
    const app = await restartAppInBackground(null);
    expect(app.getCalls("restartApp")).toHaveLength(1);
    expect(await getUserKeys(app)).not.toEqual([]);
  });

  test("erases the stored data on a later sign-out", async () => {
    const app = await restartAppInBackground(USER);
    app.backend.setRecords({ user: null });
    await advanceTime();
    expect(await getUserKeys(app)).toEqual([]);
  });
});
