import {
  advanceTime,
  killProcess,
  installFakeClockAndServer,
  startPhone,
  startSharingPhone,
} from "./trackerFixture.js";
import { HOUR_MS, MINUTE_MS } from "../../../functions/domain/time.js";
import { pauseShare } from "../../../src/services/shareService.js";
import { fetchSosSession, startSos } from "../../../src/services/sosService.js";
import { createPosition, START_MS } from "../../support/testPositions.js";

let server;
beforeEach(() => {
  server = installFakeClockAndServer();
});

async function sendSos(phone) {
  await phone.tracker.startSos();
  await advanceTime();
  return phone;
}

describe("sending", () => {
  test("the store shows the session once the server has it", async () => {
    const phone = await sendSos(await startPhone());

    expect(phone.getStoreState().sos).toEqual({
      status: "active",
      endsAtMs: START_MS + HOUR_MS,
      recipientIds: ["mom", "dad"],
      acknowledgedByIds: [],
      hasFailedAttempt: false,
    });
  });

  test("an accepted SOS shows as sent although the following read stalls", async () => {
    const phone = await startPhone();
    fetchSosSession.mockReturnValue(new Promise(() => {}));

    await sendSos(phone);

    expect(phone.getStoreState().sos.status).toBe("active");
  });

  test("a recipient who is excluded during the SOS is no longer listed", async () => {
    const phone = await sendSos(await startPhone());

    await phone.tracker.removeSosRecipient("dad");
    await advanceTime();

    expect(phone.getStoreState().sos.recipientIds).toEqual(["mom"]);
  });

  test("does not wait for a position", async () => {
    const phone = await startPhone({ position: null });
    jest.spyOn(phone.device.location, "getCurrentPosition").mockReturnValue(new Promise(() => {}));

    await sendSos(phone);

    expect(server.sosSession.active).toBe(true);
  });

  test("works without location permission", async () => {
    await sendSos(await startPhone({ locationPermission: { status: "denied" } }));

    expect(server.sosSession.active).toBe(true);
  });

  test("carries a stale position if there is no other", async () => {
    const lastKnownPosition = createPosition(300, START_MS - HOUR_MS);

    await sendSos(await startPhone({ position: null, lastKnownPosition }));

    expect(startSos.mock.lastCall[1].fix).toMatchObject(lastKnownPosition);
  });

  test("a second startSos sends nothing", async () => {
    await sendSos(await sendSos(await startPhone()));

    expect(startSos).toHaveBeenCalledTimes(1);
  });

  test("offline, the store shows that it is not sent yet", async () => {
    const phone = await sendSos(await startPhone({ isOnline: false }));

    expect(phone.getStoreState().sos).toMatchObject({ status: "sending", hasFailedAttempt: true });
  });

  test("offline, it survives a restart", async () => {
    const phone = await sendSos(await startPhone({ isOnline: false }));

    await startPhone({ ...(await killProcess(phone, server)), isOnline: true });

    expect(server.sosSession.active).toBe(true);
  });

  test("retries keep the sosId", async () => {
    const phone = await startPhone();
    server.isReachable = false;

    await sendSos(phone);
    await advanceTime(1000);

    const [firstId, secondId] = startSos.mock.calls.map(([, { sosId }]) => sosId);
    expect(startSos).toHaveBeenCalledTimes(2);
    expect(secondId).toBe(firstId);
  });

  test("a recipient removed offline beforehand does not get it", async () => {
    const phone = await startPhone();
    phone.setOnline(false);
    await phone.tracker.removeSosRecipient("dad");
    await sendSos(phone);

    phone.setOnline(true);
    await advanceTime();

    expect(server.sosSession.recipientIds).toEqual(["mom"]);
  });

  test("with no recipient, it ends as failed", async () => {
    server.updateShare({ sosExcludedUserIds: ["mom", "dad"] });

    const phone = await sendSos(await startPhone());

    expect(phone.getStoreState().sos).toMatchObject({ status: "idle", hasFailedAttempt: true });
  });
});

describe("while active", () => {
  test("a stationary phone uploads an SOS fix every 15 s", async () => {
    await sendSos(await startPhone());

    await advanceTime(45_000);

    expect(server.fixes).toMatchObject(
      [0, 15_000, 30_000, 45_000].map((offsetMs) => ({
        sos: true,
        receivedAtMs: START_MS + offsetMs,
      })),
    );
  });

  test("fixes do not reveal it to a viewer who is not a recipient", async () => {
    server.updateShare({ sosExcludedUserIds: ["dad"] });
    await sendSos(await startSharingPhone());

    await advanceTime(15_000);

    expect(server.fixes.map(({ sos }) => sos)).toEqual([false, false]);
  });

  test("an acknowledgement reaches the store", async () => {
    const phone = await sendSos(await startPhone());

    server.updateSosSession({ acknowledgedByIds: ["dad"] });
    await advanceTime();

    expect(phone.getStoreState().sos.acknowledgedByIds).toEqual(["dad"]);
  });

  test("a pause keeps the fix", async () => {
    const phone = await sendSos(await startSharingPhone());

    await phone.tracker.pauseSharing();
    await advanceTime();

    expect(pauseShare.mock.lastCall[2]).toEqual({ shouldKeepFix: true });
  });
});

describe("ending", () => {
  test.each([
    ["not sharing", startPhone, []],
    ["sharing", startSharingPhone, ["sharing"]],
  ])(
    "after 60 minutes, a phone is %s as before",
    async (description, createPhone, expectedModes) => {
      const phone = await sendSos(await createPhone());

      await advanceTime(HOUR_MS);

      expect(phone.getStoreState().sos.status).toBe("idle");
      expect(phone.getBackgroundModes()).toEqual(expectedModes);
    },
  );

  test("offline, a cancellation is shown as pending", async () => {
    const phone = await sendSos(await startPhone());
    phone.setOnline(false);

    await phone.tracker.cancelSos();

    expect(phone.getStoreState().sos.status).toBe("cancelling");
  });

  test("offline, a cancellation survives a restart", async () => {
    const phone = await sendSos(await startPhone());
    phone.setOnline(false);
    await phone.tracker.cancelSos();

    await startPhone({ ...(await killProcess(phone, server)), isOnline: true });

    expect(server.sosSession.active).toBe(false);
  });

  test("an SOS cancelled before it was sent never reaches the server", async () => {
    const phone = await sendSos(await startPhone({ isOnline: false }));

    await phone.tracker.cancelSos();
    phone.setOnline(true);
    await advanceTime(MINUTE_MS);

    expect(server.sosSession).toBeNull();
  });

  test("an SOS cancelled while its request is in flight ends", async () => {
    const phone = await startPhone();
    server.latencyMs = 1000;
    await sendSos(phone);

    await phone.tracker.cancelSos();
    await advanceTime(MINUTE_MS);

    expect(server.sosSession.active).toBe(false);
  });

  test("a late cancellation does not end a newer SOS from another device", async () => {
    const phone = await sendSos(await startPhone());
    phone.setOnline(false);
    await phone.tracker.cancelSos();
    await sendSos(await startPhone());

    phone.setOnline(true);
    await advanceTime();

    expect(server.sosSession.active).toBe(true);
  });
});

describe("ending with Android's shared foreground service", () => {
  async function expireSosInBackground() {
    const phone = await sendSos(await startSharingPhone());
    phone.device.location.hasSharedForegroundService = true;
    phone.setForeground(false);
    await advanceTime(HOUR_MS);
    return phone;
  }

  test("in the background, the SOS task is kept so that sharing keeps the service", async () => {
    const phone = await expireSosInBackground();

    expect(phone.getBackgroundModes()).toEqual(["sharing", "sos"]);
  });

  test("in the foreground, the SOS task is stopped and sharing is restarted", async () => {
    const phone = await expireSosInBackground();
    const startUpdates = jest.spyOn(phone.device.location, "startBackgroundUpdates");

    phone.setForeground(true);
    await advanceTime();

    expect(phone.getBackgroundModes()).toEqual(["sharing"]);
    expect(startUpdates).toHaveBeenCalledWith("sharing", expect.anything());
  });
});
