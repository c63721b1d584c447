import { advanceTime, startAppState } from "./stateFixture.js";
import { MINUTE_MS, SECOND_MS } from "../../../functions/domain/time.js";
import {
  DAD,
  MOM,
  MOM_WITH_SOS,
  PAUSED_MOM,
  buildConnection,
  buildError,
  buildFix,
  buildList,
} from "../../support/records.js";

const FIX = buildFix();
const DENIED_FIXES = { mom: buildError("permission-denied") };

const startWithFix = (connection = MOM) =>
  startAppState({ records: { connections: [connection], fixes: { mom: FIX } } });
const getSubscriptionCount = ({ backend }) => backend.getRequests("subscribeToFix").length;

/** Counts the Firestore listeners of the session and the tracker. */
function getListenerCount({ backend }) {
  const names = backend.getListenerNames().filter((name) => name !== "subscribeToAuthUser");
  return names.length + backend.trackingServer.listeners.size;
}

describe("fix listener", () => {
  test("exists only for accepted members who are sharing", async () => {
    const connections = [PAUSED_MOM, DAD, buildConnection("kim", "Kim", { status: "pending" })];
    const { backend } = await startAppState({ records: { connections } });
    expect(backend.getRequests("subscribeToFix").map(([memberId]) => memberId)).toEqual(["dad"]);
  });

  test("is kept when another field of the connection changes", async () => {
    const app = await startWithFix();
    app.backend.setRecords({ connections: [{ ...MOM, nickname: "Mom" }] });
    expect(getSubscriptionCount(app)).toBe(1);
  });

  test.each([
    ["pauses", [PAUSED_MOM]],
    ["is removed", []],
  ])("is detached, and its fix cleared, when the member %s", async (title, connections) => {
    const app = await startWithFix();
    app.backend.setRecords({ connections });
    expect(app.getSessionState().fixes).toEqual({});
    expect(app.backend.getListenerNames()).not.toContain("subscribeToFix");
  });

  test("is detached by the clock when the SOS of a paused member ends", async () => {
    const app = await startWithFix(MOM_WITH_SOS);
    await advanceTime(MOM_WITH_SOS.memberSosEndsAtMs - Date.now() - 1);
    expect(app.getSessionState().fixes).toEqual({ mom: FIX });
    await advanceTime(1);
    expect(app.getSessionState().fixes).toEqual({});
    expect(app.backend.getListenerNames()).not.toContain("subscribeToFix");
  });
});

describe("denied fix listener", () => {
  let app;

  beforeEach(async () => {
    app = await startWithFix();
    app.backend.setRecords({ fixes: DENIED_FIXES });
  });

  test("clears the fix at once", () => {
    expect(app.getSessionState().fixes).toEqual({});
  });

  test("resubscribes after a delay that doubles up to one minute", async () => {
    for (const delaySeconds of [1, 2, 4, 8, 16, 32, 60, 60]) {
      const previousCount = getSubscriptionCount(app);
      await advanceTime(delaySeconds * SECOND_MS - 1);
      expect(getSubscriptionCount(app)).toBe(previousCount);
      await advanceTime(1);
      expect(getSubscriptionCount(app)).toBe(previousCount + 1);
    }
  });

  test("recovers from a pause that never changed the connection", async () => {
    app.backend.setRecords({ fixes: { mom: FIX } });
    await advanceTime(SECOND_MS);
    expect(app.getSessionState().fixes).toEqual({ mom: FIX });
  });

  test("resets its delay after a snapshot", async () => {
    app.backend.setRecords({ fixes: { mom: FIX } });
    await advanceTime(SECOND_MS);
    app.backend.setRecords({ fixes: DENIED_FIXES });
    await advanceTime(SECOND_MS);
    expect(getSubscriptionCount(app)).toBe(3);
  });

  test("stops resubscribing once the connection is paused", async () => {
    app.backend.setRecords({ connections: [PAUSED_MOM] });
    await advanceTime(MINUTE_MS);
    expect(getSubscriptionCount(app)).toBe(1);
  });

  test("does not resubscribe in the background", async () => {
    app.setForeground(false);
    await advanceTime(MINUTE_MS);
    expect(getSubscriptionCount(app)).toBe(1);
  });
});

describe("listener count with 50 sharing members", () => {
  let app;

  beforeEach(async () => {
    const connections = buildList(50, (index) => buildConnection(`m${index}`, `Member ${index}`));
    app = await startAppState({ records: { connections } });
  });

  test("is 60 in the foreground", () => {
    expect(getListenerCount(app)).toBe(60);
  });

  test("is 0 in the background", () => {
    app.setForeground(false);
    expect(getListenerCount(app)).toBe(0);
  });

  test("is restored on resume", () => {
    const expectedCount = getListenerCount(app);
    app.setForeground(false);
    app.setForeground(true);
    expect(getListenerCount(app)).toBe(expectedCount);
  });

  test("is 0 after sign-out", async () => {
    app.backend.setRecords({ user: null });
    await advanceTime();
    expect(getListenerCount(app)).toBe(0);
  });

  test("is 0 after the UI unmounts", async () => {
    app.stopLifecycle();
    await advanceTime();
    expect(getListenerCount(app)).toBe(0);
  });
});

test.each(["setForeground", "setOnline"])("%s(true) reconnects Firestore", async (controlName) => {
  const app = await startAppState();
  app[controlName](false);
  app[controlName](true);
  await advanceTime();
  expect(app.backend.getRequests("reconnectFirestore")).toHaveLength(1);
});
