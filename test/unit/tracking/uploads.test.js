import {
  advanceTime,
  killProcess,
  installFakeClockAndServer,
  startPhone,
  startSharingPhone,
} from "./trackerFixture.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../functions/domain/time.js";
import { uploadFix } from "../../../src/services/fixService.js";
import { createPosition, getDistancesFromHomeM, START_MS } from "../../support/testPositions.js";

let server;
beforeEach(() => {
  server = installFakeClockAndServer();
});

const getUploadSeconds = () =>
  server.fixes.map(({ receivedAtMs }) => (receivedAtMs - START_MS) / 1000);

describe("cadence", () => {
  test("turning sharing on uploads a fix with the battery status", async () => {
    await startSharingPhone();

    expect(server.fixes).toMatchObject([
      { lat: 40, lng: -75, batteryPct: 80, charging: false, sos: false },
    ]);
  });

  test.each([
    ["foreground", true],
    ["background", false],
  ])("an hour at 100 km/h in the %s makes 241 uploads", async (description, isForeground) => {
    const phone = await startSharingPhone();
    phone.setForeground(isForeground);

    for (let second = 1; second <= 3600; second += 1) {
      await advanceTime(1000);
      await phone.moveTo((second * 100_000) / 3600);
    }

    expect(server.fixes).toHaveLength(241);
  });

  test("stationary background callbacks every second upload at 0 and 300 s only", async () => {
    const phone = await startSharingPhone();
    phone.setForeground(false);

    for (let second = 1; second <= 330; second += 1) {
      await advanceTime(1000);
      await phone.moveTo(0);
    }

    expect(getUploadSeconds()).toEqual([0, 300]);
  });

  test("the newest throttled position is sent without a further callback", async () => {
    const phone = await startSharingPhone();
    for (const northM of [100, 200]) {
      await advanceTime(1000);
      await phone.moveTo(northM);
    }

    await advanceTime(13_000);

    expect(getDistancesFromHomeM(server.fixes)).toEqual([0, 200]);
  });

  test("with no callback, the heartbeat uploads a fresh position", async () => {
    await startSharingPhone();

    await advanceTime(5 * MINUTE_MS);

    expect(server.fixes.at(-1).recordedAtMs).toBe(START_MS + 5 * MINUTE_MS);
  });

  test("a new viewer gets a fix without waiting for the heartbeat", async () => {
    const phone = await startSharingPhone({ viewerIds: [] });
    await advanceTime(MINUTE_MS);

    await phone.tracker.addViewer("mom");
    await advanceTime();

    expect(server.fixes.at(-1).viewerIds).toEqual(["mom"]);
  });

  test("only one upload is in flight", async () => {
    const phone = await startSharingPhone();
    server.latencyMs = 5000;
    await advanceTime(15_000);
    uploadFix.mockClear();

    for (const northM of [100, 200, 300]) {
      await phone.moveTo(northM);
      await advanceTime(1000);
    }

    expect(uploadFix).toHaveBeenCalledTimes(1);
  });

  test("a failing battery read does not block the fix", async () => {
    const phone = await startSharingPhone();
    jest
      .spyOn(phone.device.battery, "getBatteryStatus")
      .mockRejectedValue(new Error("Unavailable"));

    await advanceTime(5 * MINUTE_MS);

    expect(server.fixes.map(({ batteryPct }) => batteryPct)).toEqual([80, undefined]);
  });

  test("a position changes only the ownPosition slice of the store", async () => {
    const phone = await startSharingPhone();
    const previousStore = phone.getStoreState();
    await advanceTime(1000);

    await phone.moveTo(100);

    const changedSlices = Object.keys(previousStore).filter(
      (name) => phone.getStoreState()[name] !== previousStore[name],
    );
    expect(changedSlices).toEqual(["ownPosition"]);
  });
});

describe("offline", () => {
  async function queuePositionsOffline() {
    const phone = await startSharingPhone();
    phone.setOnline(false);
    for (const northM of [500, 50, 600]) {
      await advanceTime(20_000);
      await phone.moveTo(northM);
    }
    return phone;
  }

  test('uploadError is "offline"', async () => {
    const phone = await queuePositionsOffline();

    expect(phone.getStoreState()).toMatchObject({
      uploadError: "offline",
      lastUploadAtMs: START_MS,
    });
  });

  test("reconnecting uploads only the newest position, at once", async () => {
    const phone = await queuePositionsOffline();

    phone.setOnline(true);
    await advanceTime();

    expect(getDistancesFromHomeM(server.fixes)).toEqual([0, 600]);
  });

  test("a missed connectivity event delays the upload by at most a minute", async () => {
    const phone = await queuePositionsOffline();

    phone.state.isOnline = true;
    await advanceTime(MINUTE_MS);

    expect(getDistancesFromHomeM(server.fixes)).toEqual([0, 600]);
  });

  test("the queued position survives a restart", async () => {
    const deviceOptions = await killProcess(await queuePositionsOffline(), server);

    await startPhone({ ...deviceOptions, isOnline: true, position: null });

    expect(getDistancesFromHomeM(server.fixes)).toEqual([0, 600]);
  });
});

describe("a refused upload", () => {
  beforeEach(() => {
    server.isRefusingFixes = true;
  });

  test("stays reported through its retries, so the app shows one toast", async () => {
    const phone = await startSharingPhone();
    const uploadErrors = new Set([phone.getStoreState().uploadError]);
    phone.tracker.store.subscribe(({ uploadError }) => uploadErrors.add(uploadError));

    await advanceTime(10 * MINUTE_MS);

    expect([...uploadErrors]).toEqual(["refused"]);
  });

  test("is retried once a minute when the backoff reaches its cap", async () => {
    await startSharingPhone();
    await advanceTime(5 * MINUTE_MS);
    uploadFix.mockClear();

    await advanceTime(10 * MINUTE_MS);

    expect(uploadFix).toHaveBeenCalledTimes(10);
  });

  test("is no longer reported once a retry succeeds", async () => {
    const phone = await startSharingPhone();

    server.isRefusingFixes = false;
    await advanceTime(1000);

    expect(phone.getStoreState()).toMatchObject({ uploadError: null, lastUploadAtMs: Date.now() });
  });
});

describe("a wrong clock", () => {
  test.each([
    ["fast", -HOUR_MS],
    ["slow", HOUR_MS],
  ])("is reported when it is an hour %s", async (description, serverOffsetMs) => {
    server.clockOffsetMs = serverOffsetMs;

    const phone = await startSharingPhone();

    expect(phone.getStoreState().uploadError).toBe("clock");
  });

  test("stops blocking uploads once it is set back", async () => {
    server.clockOffsetMs = -HOUR_MS;
    const phone = await startSharingPhone();

    jest.setSystemTime(Date.now() - HOUR_MS);
    server.clockOffsetMs = 0;
    await phone.moveTo(0);

    expect(server.fixes).toHaveLength(1);
    expect(phone.getStoreState().uploadError).toBeNull();
  });

  test("a position recorded next year does not hide the next one", async () => {
    const phone = await startSharingPhone();
    await advanceTime(15_000);

    phone.emitPosition(createPosition(900, Date.now() + 365 * DAY_MS));
    await phone.moveTo(100);

    expect(getDistancesFromHomeM(server.fixes)).toEqual([0, 100]);
  });
});
