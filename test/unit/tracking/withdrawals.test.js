import {
  advanceTime,
  killProcess,
  installFakeClockAndServer,
  startPhone,
  startSharingPhone,
} from "./trackerFixture.js";
import { MINUTE_MS } from "../../../functions/domain/time.js";
import { createPosition } from "../../support/testPositions.js";

let server;
beforeEach(() => {
  server = installFakeClockAndServer();
});

async function startOfflinePhoneWithQueuedPosition() {
  const phone = await startSharingPhone();
  phone.setOnline(false);
  await advanceTime(MINUTE_MS);
  await phone.moveTo(500);
  return phone;
}

async function restartPhoneOnline(phone) {
  return startPhone({ ...(await killProcess(phone, server)), isOnline: true });
}

describe("pausing", () => {
  test("changes the store before any request or storage write", async () => {
    const phone = await startSharingPhone();

    const pausePromise = phone.tracker.pauseSharing();

    expect(phone.getStoreState()).toMatchObject({
      sharingStatus: "paused",
      pendingWithdrawals: { isPausePending: true },
    });
    await pausePromise;
  });

  test("stops the OS location updates, also while offline", async () => {
    const phone = await startOfflinePhoneWithQueuedPosition();

    await phone.tracker.pauseSharing();
    await advanceTime();

    expect(phone.getBackgroundModes()).toEqual([]);
    expect(phone.isWatchingPosition()).toBe(false);
  });

  test("a location callback after it uploads nothing", async () => {
    const phone = await startSharingPhone();
    await phone.tracker.pauseSharing();
    await advanceTime(MINUTE_MS);
    server.updateShare({ state: "active" });

    await phone.moveTo(500);

    expect(server.fixes).toHaveLength(1);
  });

  test("cancels an upload that is about to be sent", async () => {
    const phone = await startSharingPhone();
    await advanceTime(MINUTE_MS);

    phone.emitPosition(createPosition(500, Date.now()));
    await phone.tracker.pauseSharing();
    await advanceTime(MINUTE_MS);

    expect(server.fixes).toHaveLength(1);
  });

  test("offline, it is delivered after a restart and the queued fix is discarded", async () => {
    const phone = await startOfflinePhoneWithQueuedPosition();
    await phone.tracker.pauseSharing();

    await restartPhoneOnline(phone);

    expect(server.share.state).toBe("paused");
    expect(server.fixes).toHaveLength(1);
  });

  test("is delivered even if storage is full", async () => {
    const phone = await startSharingPhone();
    jest.spyOn(phone.device.storage, "setItem").mockRejectedValue(new Error("Disk is full"));

    await phone.tracker.pauseSharing();
    await advanceTime();

    expect(server.share.state).toBe("paused");
  });
});

describe("switching a viewer off", () => {
  test("offline, it is shown as pending", async () => {
    const phone = await startOfflinePhoneWithQueuedPosition();

    await phone.tracker.removeViewer("dad");

    expect(phone.getStoreState()).toMatchObject({
      share: { viewerIds: ["mom"], sosExcludedUserIds: ["dad"] },
      pendingWithdrawals: { viewerIds: ["dad"], sosRecipientIds: ["dad"] },
    });
  });

  test("offline, the viewer receives no further fix after a restart", async () => {
    const phone = await startOfflinePhoneWithQueuedPosition();
    await phone.tracker.removeViewer("dad");

    await restartPhoneOnline(phone);

    expect(server.fixes.map(({ viewerIds }) => viewerIds)).toEqual([["mom", "dad"], ["mom"]]);
  });

  test("with shouldKeepSos, the viewer remains an SOS recipient", async () => {
    const phone = await startSharingPhone();

    await phone.tracker.removeViewer("dad", { shouldKeepSos: true });
    await advanceTime();

    expect(server.share).toMatchObject({ viewerIds: ["mom"], sosExcludedUserIds: [] });
  });
});

describe("the user's last choice takes precedence", () => {
  async function failWithdrawal(submitWithdrawal) {
    server.isReachable = false;
    await submitWithdrawal();
    await advanceTime();
    server.isReachable = true;
  }

  test("an activation after an undelivered pause", async () => {
    const { tracker, getStoreState } = await startSharingPhone();
    await failWithdrawal(tracker.pauseSharing);

    await tracker.activateSharing({ viewerIds: ["mom"] });
    await advanceTime(MINUTE_MS);

    expect(server.share.state).toBe("active");
    expect(getStoreState().sharingStatus).toBe("active");
  });

  test("addViewer after an undelivered removeViewer", async () => {
    const { tracker } = await startSharingPhone();
    await failWithdrawal(() => tracker.removeViewer("dad"));

    await tracker.addViewer("dad");
    await advanceTime(MINUTE_MS);

    expect(server.share).toMatchObject({ viewerIds: ["mom", "dad"], sosExcludedUserIds: [] });
  });

  test("removeViewer after an addViewer that is still waiting", async () => {
    const { tracker } = await startSharingPhone();
    server.latencyMs = 1000;

    tracker.removeViewer("dad");
    tracker.addViewer("dad");
    tracker.removeViewer("dad");
    await advanceTime(MINUTE_MS);

    expect(server.share.viewerIds).toEqual(["mom"]);
  });

  test("a pause during an activation", async () => {
    const { tracker } = await startPhone();
    server.latencyMs = 1000;

    tracker.activateSharing({ viewerIds: ["mom"] });
    tracker.pauseSharing();
    await advanceTime(MINUTE_MS);

    expect(server.share.state).toBe("paused");
    expect(server.fixes).toEqual([]);
  });

  test("a withdrawal, when the addViewer after it failed", async () => {
    const phone = await startOfflinePhoneWithQueuedPosition();
    await phone.tracker.removeViewer("dad");

    await expect(phone.tracker.addViewer("dad")).rejects.toMatchObject({ code: "offline" });
    phone.setOnline(true);
    await advanceTime(MINUTE_MS);

    expect(server.share.viewerIds).toEqual(["mom"]);
  });
});
