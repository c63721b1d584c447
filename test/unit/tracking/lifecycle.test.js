import {
  advanceTime,
  createPhone,
  killProcess,
  installFakeClockAndServer,
  startPhone,
  startSharingPhone,
} from "./trackerFixture.js";
import { HOUR_MS, MINUTE_MS } from "../../../functions/domain/time.js";
import { clearUserStorage } from "../../../src/utils/jsonStorage.js";
import { UID } from "../../support/fakeServer.js";
import { createPosition, getDistancesFromHomeM } from "../../support/testPositions.js";

let server;
beforeEach(() => {
  server = installFakeClockAndServer();
});

describe("the background task", () => {
  async function relaunchPhoneInBackground(phone, elapsedMs = MINUTE_MS) {
    const deviceOptions = await killProcess(phone, server);
    await advanceTime(elapsedMs);
    return createPhone({ ...deviceOptions, isForeground: false, position: null });
  }

  function runTask(phone, northM) {
    return phone.tracker.handleBackgroundPositions([createPosition(northM, Date.now())]);
  }

  test("has uploaded when it resolves, with no start()", async () => {
    const phone = await relaunchPhoneInBackground(await startSharingPhone());

    await runTask(phone, 500);

    expect(getDistancesFromHomeM(server.fixes)).toEqual([0, 500]);
  });

  test("sends its position instead of an older one that was queued offline", async () => {
    const offlinePhone = await startSharingPhone();
    offlinePhone.setOnline(false);
    await advanceTime(MINUTE_MS);
    await offlinePhone.moveTo(500);
    offlinePhone.state.isOnline = true;
    const phone = await relaunchPhoneInBackground(offlinePhone);

    await runTask(phone, 600);

    expect(getDistancesFromHomeM(server.fixes)).toEqual([0, 600]);
  });

  test("applies the policy across launches", async () => {
    const phone = await relaunchPhoneInBackground(await startSharingPhone());

    await runTask(phone, 20);

    expect(server.fixes).toHaveLength(1);
  });

  test("waits for a throttle interval that is about to end", async () => {
    const phone = await relaunchPhoneInBackground(await startSharingPhone(), 14_500);

    const fixCountOnCompletion = runTask(phone, 500).then(() => server.fixes.length);
    await advanceTime(1000);

    expect(await fixCountOnCompletion).toBe(2);
  });

  test("resolves within 10 s when the upload stalls", async () => {
    const phone = await relaunchPhoneInBackground(await startSharingPhone());
    server.latencyMs = HOUR_MS;
    const onResolved = jest.fn();

    runTask(phone, 500).then(onResolved);
    await advanceTime(10_000);

    expect(onResolved).toHaveBeenCalled();
  });

  test("keeps the fix for the next launch when the sign-in cannot be restored", async () => {
    const phone = await relaunchPhoneInBackground(await startSharingPhone());
    server.signedInUid = null;
    await runTask(phone, 500);
    const relaunchedPhone = await relaunchPhoneInBackground(phone);

    server.signedInUid = UID;
    await relaunchedPhone.tracker.handleBackgroundPositions([]);

    expect(getDistancesFromHomeM(server.fixes)).toEqual([0, 500]);
  });

  test("stops the OS updates when the sign-in has been missing for over an hour", async () => {
    const phone = await relaunchPhoneInBackground(await startSharingPhone());
    server.signedInUid = null;
    await runTask(phone, 500);
    const relaunchedPhone = await relaunchPhoneInBackground(phone, HOUR_MS + 1);

    await runTask(relaunchedPhone, 600);

    expect(relaunchedPhone.getBackgroundModes()).toEqual([]);
  });

  test("stops the OS updates when the share expired with the process dead", async () => {
    const sharingPhone = await startSharingPhone({ expiresAtMs: Date.now() + HOUR_MS });
    const phone = await relaunchPhoneInBackground(sharingPhone, HOUR_MS);

    await runTask(phone, 500);

    expect(phone.getBackgroundModes()).toEqual([]);
  });

  test("stops OS updates that belong to no user", async () => {
    const phone = createPhone({ backgroundUpdates: { sharing: {} } });

    await runTask(phone, 500);

    expect(phone.getBackgroundModes()).toEqual([]);
  });

  test("sets the Share off when it fails for a revoked permission", async () => {
    const phone = await relaunchPhoneInBackground(await startSharingPhone());
    phone.setLocationPermission({ status: "denied" });

    await phone.tracker.handleBackgroundPositions([]);

    expect(server.share.state).toBe("off");
  });
});

describe("when the UI is hidden", () => {
  test.each([
    ["the background", (phone) => phone.setForeground(false)],
    ["detach()", (phone) => phone.tracker.detach()],
  ])("%s ends listeners and the watch, but not sharing", async (description, hideUi) => {
    const phone = await startSharingPhone();

    await hideUi(phone);
    await advanceTime();

    expect(server.listeners.size).toBe(0);
    expect(phone.isWatchingPosition()).toBe(false);
    expect(phone.getBackgroundModes()).toEqual(["sharing"]);
  });
});

describe("starting", () => {
  test("offline, the stored Share is shown", async () => {
    const deviceOptions = await killProcess(await startSharingPhone(), server);

    const phone = await startPhone({ ...deviceOptions, isOnline: false });

    expect(phone.getStoreState()).toMatchObject({
      sharingStatus: "active",
      share: { viewerIds: ["mom", "dad"] },
    });
  });

  test("a failed listener is attached again", async () => {
    const phone = await startSharingPhone();
    [...server.listeners][0].onError(new Error("The listener failed"));
    server.updateShare({ state: "paused" });

    await advanceTime(1000);

    expect(phone.getStoreState().sharingStatus).toBe("paused");
  });

  describe.each(['{"deviceId":', "[]", '{"withdrawals":[null],"queuedPosition":{"lat":"x"}}'])(
    "with stored data %s",
    (corruptJson) => {
      async function restartWithCorruptRecord(recordName) {
        const deviceOptions = await killProcess(await startSharingPhone(), server);
        await deviceOptions.storage.setItem(`user:${UID}:${recordName}`, corruptJson);
        await advanceTime(MINUTE_MS);
        return startPhone(deviceOptions);
      }

      test("in the consent record, tracking stops and a takeover is offered", async () => {
        const phone = await restartWithCorruptRecord("trackerConsent");

        expect(phone.getBackgroundModes()).toEqual([]);
        expect(phone.getStoreState().sharingStatus).toBe("otherDevice");
      });

      test("in the upload record, sharing continues", async () => {
        await restartWithCorruptRecord("trackerUploads");

        expect(server.fixes).toHaveLength(2);
      });
    },
  );
});

describe("signing out", () => {
  test("prepareSignOut ends this device's share and SOS", async () => {
    const { tracker } = await startSharingPhone();
    await tracker.startSos();
    await advanceTime();

    await tracker.prepareSignOut();

    expect(server).toMatchObject({ share: { state: "paused" }, sosSession: { active: false } });
  });

  test("prepareSignOut leaves another device's share active", async () => {
    await startSharingPhone();
    const tablet = await startPhone();

    await tablet.tracker.prepareSignOut();

    expect(server.share.state).toBe("active");
  });

  test("prepareSignOut rejects offline", async () => {
    const { tracker } = await startPhone({ isOnline: false });

    await expect(tracker.prepareSignOut()).rejects.toMatchObject({ code: "offline" });
  });

  test("stop ends every timer, listener and OS update", async () => {
    const phone = await startSharingPhone();

    await phone.tracker.stop();

    expect(jest.getTimerCount()).toBe(0);
    expect(server.listeners.size).toBe(0);
    expect(phone.getBackgroundModes()).toEqual([]);
  });

  test("stop resets the store", async () => {
    const { tracker } = await startSharingPhone();

    await tracker.stop();

    expect(tracker.store.getState()).toEqual(tracker.store.getInitialState());
  });

  test("an upload that completes after stop writes nothing to storage", async () => {
    const phone = await startSharingPhone();
    server.latencyMs = 1000;
    await advanceTime(MINUTE_MS);
    await phone.moveTo(500);

    await phone.tracker.stop();
    await clearUserStorage(phone.device.storage);
    await advanceTime(MINUTE_MS);

    expect(await phone.device.storage.getAllKeys()).toEqual(["device:trackedUid"]);
  });
});

test("refreshNotificationText applies a new language to running updates", async () => {
  const phone = await startSharingPhone();
  phone.getNotificationText.mockReturnValue({ title: "Standort wird geteilt", body: "" });

  await phone.tracker.refreshNotificationText();

  expect(phone.state.backgroundUpdates.sharing.title).toBe("Standort wird geteilt");
});
