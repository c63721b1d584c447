import {
  advanceTime,
  installFakeClockAndServer,
  startPhone,
  startSharingPhone,
} from "./trackerFixture.js";
import { HOUR_MS, MINUTE_MS } from "../../../functions/domain/time.js";
import { activateShare } from "../../../src/services/shareService.js";
import { UID } from "../../support/fakeServer.js";
import { createPosition, START_MS } from "../../support/testPositions.js";

let server;
beforeEach(() => {
  server = installFakeClockAndServer();
});

describe("a remote write", () => {
  test("that names this device does not start tracking", async () => {
    const phone = await startSharingPhone();
    server.updateShare({ state: "paused" });
    await advanceTime();

    server.updateShare({ state: "active" });
    await advanceTime(10 * MINUTE_MS);

    expect(phone.getBackgroundModes()).toEqual([]);
    expect(server.fixes).toHaveLength(1);
  });

  test("that pauses reaches a backgrounded phone through its denied upload", async () => {
    const phone = await startSharingPhone();
    phone.setForeground(false);
    server.updateShare({ state: "paused" });

    await advanceTime(MINUTE_MS);
    await phone.moveTo(500);

    expect(phone.getBackgroundModes()).toEqual([]);
    expect(phone.getStoreState()).toMatchObject({ sharingStatus: "paused", uploadError: null });
  });
});

describe("while not sharing", () => {
  test("the own position is known with no OS updates running", async () => {
    const phone = await startPhone();

    expect(phone.getStoreState().ownPosition).toMatchObject({ lat: 40, lng: -75 });
    expect(phone.isWatchingPosition()).toBe(false);
    expect(phone.getBackgroundModes()).toEqual([]);
  });

  test("a position that the OS cached is not uploaded after activation", async () => {
    const phone = await startPhone({ position: null });
    await phone.tracker.activateSharing({ viewerIds: ["mom"] });

    await phone.tracker.handleBackgroundPositions([createPosition(900, START_MS - MINUTE_MS)]);

    expect(server.fixes).toEqual([]);
  });
});

describe("two devices", () => {
  test("the second one shows that another device shares, and uploads nothing", async () => {
    await startSharingPhone();

    const tablet = await startPhone();
    await tablet.moveTo(5000);

    expect(tablet.getStoreState().sharingStatus).toBe("otherDevice");
    expect(server.fixes).toHaveLength(1);
  });

  test("a takeover stops the first one", async () => {
    const phone = await startSharingPhone();

    const tablet = await startSharingPhone();

    expect(phone.getBackgroundModes()).toEqual([]);
    expect(tablet.getBackgroundModes()).toEqual(["sharing"]);
  });

  test("denied permission on the second one leaves the Share active", async () => {
    await startSharingPhone();

    await startPhone({ locationPermission: { status: "denied" } });

    expect(server.share.state).toBe("active");
  });

  test("a revocation delivered after a takeover leaves the Share active", async () => {
    const phone = await startSharingPhone();
    phone.setOnline(false);
    phone.setLocationPermission({ status: "denied" });
    await phone.tracker.refreshPermission();
    await startSharingPhone();

    phone.setOnline(true);
    await advanceTime();

    expect(server.share.state).toBe("active");
  });
});

describe("permission", () => {
  test.each(["denied", "undetermined"])("found %s on resume sets the Share off", async (status) => {
    const phone = await startSharingPhone();
    phone.setForeground(false);

    phone.setLocationPermission({ status });
    phone.setForeground(true);
    await advanceTime();

    expect(server.share.state).toBe("off");
    expect(phone.getStoreState()).toMatchObject({ sharingStatus: "off", ownPosition: null });
  });

  test("is rechecked when the foreground watch fails", async () => {
    const phone = await startSharingPhone();

    phone.setLocationPermission({ status: "denied" });
    phone.emitWatchError("Not authorized");
    await advanceTime();

    expect(server.share.state).toBe("off");
  });

  test("granted again does not turn sharing back on", async () => {
    const phone = await startSharingPhone();
    phone.setLocationPermission({ status: "denied" });
    await phone.tracker.refreshPermission();

    await phone.tracker.requestForegroundPermission();
    await advanceTime(MINUTE_MS);

    expect(phone.getStoreState().sharingStatus).toBe("off");
  });

  test("is required for activation", async () => {
    const { tracker } = await startPhone({ locationPermission: { status: "denied" } });

    const activation = tracker.activateSharing({ viewerIds: ["mom"] });

    await expect(activation).rejects.toMatchObject({ code: "location-permission-required" });
  });

  test("location services turned off leave the Share active", async () => {
    const phone = await startSharingPhone();

    phone.setLocationPermission({ areServicesEnabled: false });
    await phone.tracker.refreshPermission();

    expect(phone.getStoreState()).toMatchObject({
      sharingStatus: "active",
      permission: { areServicesEnabled: false },
    });
  });
});

describe("expiry", () => {
  test.each([
    [HOUR_MS - 1, "active", ["sharing"]],
    [HOUR_MS, "paused", []],
  ])(
    "after %i ms offline, a 1-hour share is %s",
    async (elapsedMs, expectedStatus, expectedModes) => {
      const phone = await startSharingPhone({ expiresAtMs: START_MS + HOUR_MS });
      phone.setOnline(false);

      await advanceTime(elapsedMs);

      expect(phone.getStoreState().sharingStatus).toBe(expectedStatus);
      expect(phone.getBackgroundModes()).toEqual(expectedModes);
    },
  );

  test("removing it keeps the share active", async () => {
    const phone = await startSharingPhone({ expiresAtMs: START_MS + HOUR_MS });

    await phone.tracker.setShareExpiry(null);
    await advanceTime(2 * HOUR_MS);

    expect(phone.getStoreState().sharingStatus).toBe("active");
  });
});

test("an activation whose response is lost is paused again", async () => {
  const phone = await startPhone();
  const applyActivation = activateShare.getMockImplementation();
  activateShare.mockImplementation(async (...args) => {
    await applyActivation(...args);
    throw new Error("Response timeout");
  });

  await expect(phone.tracker.activateSharing({ viewerIds: ["mom"] })).rejects.toThrow();
  await advanceTime();

  expect(server.share.state).toBe("paused");
});

test("a pause erases the stored copy of the last uploaded position", async () => {
  const phone = await startSharingPhone();

  await phone.tracker.pauseSharing();

  const storedUploads = await phone.device.storage.getItem(`user:${UID}:trackerUploads`);
  expect(JSON.parse(storedUploads)).toMatchObject({ lastUpload: null, queuedPosition: null });
});

test("setShareExpiry does not restart an expired Share", async () => {
  const expiresAtMs = START_MS + MINUTE_MS;
  const phone = await startSharingPhone({ expiresAtMs });
  await advanceTime(MINUTE_MS);

  await phone.tracker.setShareExpiry(null);

  expect(server.share.expiresAtMs).toBe(expiresAtMs);
});
