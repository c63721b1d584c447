import { DAY_MS, HOUR_MS } from "../../functions/domain/time.js";
import {
  canReadFix,
  createFamily,
  deliverShareTrigger,
  deliverSosTrigger,
  getOutcome,
  HOME,
  listAlerts,
  listPushes,
  listRecords,
  readConnection,
  readRecord,
  setUpBackend,
  updateShare,
  writeFix,
} from "../support/backend.js";
import { isAllowed } from "../support/rulesProject.js";

setUpBackend();

let alice, bob, carol;

beforeEach(async () => {
  [alice, bob, carol] = await createFamily();
});

function createFix(fields) {
  return { lat: 52.52, lng: 13.405, accuracyM: 10, recordedAtMs: Date.now(), ...fields };
}

async function startSos(fields) {
  await bob.call("startSos", { sosId: "sos1", deviceId: "phone", fix: createFix(), ...fields });
  await deliverSosTrigger(bob);
}

async function cancelSos() {
  await bob.call("cancelSos");
  await deliverSosTrigger(bob);
}

const readSession = () => readRecord(`sosSessions/${bob.uid}`);
const readFix = () => readRecord(`locationFixes/${bob.uid}`);

describe("while paused", () => {
  beforeEach(() => updateShare(bob, { state: "paused" }));

  test("each recipient gets an inbox event and a push with the location", async () => {
    await startSos();
    for (const recipient of [alice, carol]) {
      expect(await listAlerts(recipient)).toMatchObject([{ type: "sos", sosId: "sos1" }]);
      expect(listPushes(recipient, "sos")).toMatchObject([
        { title: "Bob sent an SOS", data: { memberId: bob.uid, lat: 52.52, lng: 13.405 } },
      ]);
    }
  });

  test("a recipient can read the flagged fix", async () => {
    await startSos();
    expect(await canReadFix(alice, bob)).toBe(true);
    expect(await readFix()).toMatchObject({ lat: 52.52, sos: true });
  });

  test("a recipient's Connection shows a 60-minute session", async () => {
    await startSos();
    const { startedAtMs } = await readSession();
    expect(await readConnection(alice, bob)).toMatchObject({
      memberShareState: "paused",
      memberSosId: "sos1",
      memberSosStartedAtMs: startedAtMs,
      memberSosEndsAtMs: startedAtMs + HOUR_MS,
    });
  });

  test("the Share is unchanged", async () => {
    const expectedShare = await readRecord(`shares/${bob.uid}`);
    await startSos();
    await cancelSos();
    expect(await readRecord(`shares/${bob.uid}`)).toEqual(expectedShare);
  });

  test("cancelling deletes the fix and clears the Connection", async () => {
    await startSos();
    await cancelSos();
    expect(await readFix()).toBeNull();
    expect(await readConnection(alice, bob)).toMatchObject({
      memberSosId: null,
      memberSosEndsAtMs: null,
    });
  });

  test("excluding a recipient during the SOS ends it for them", async () => {
    await startSos();
    await updateShare(bob, { sosExcludedUserIds: [alice.uid] });
    await deliverShareTrigger(bob);
    expect(await listRecords("connections", { memberSosId: "sos1" })).toMatchObject([
      { ownerId: carol.uid },
    ]);
  });
});

describe("a repeated sosId", () => {
  test("sends nothing more", async () => {
    await startSos();
    await startSos();
    expect(listPushes(alice, "sos")).toHaveLength(1);
  });

  test("does not restart a cancelled SOS", async () => {
    await startSos();
    await cancelSos();
    await startSos();
    expect((await readSession()).active).toBe(false);
  });
});

describe("the fix", () => {
  test.each([
    ["missing", undefined],
    ["null", null],
    ["of the wrong type", "here"],
    ["out of range", createFix({ lat: 91 })],
  ])("may be %s", async (title, fix) => {
    await startSos({ fix });
    expect(listPushes(alice, "sos").map(({ data }) => data)).toEqual([
      { type: "sos", memberId: bob.uid },
    ]);
  });

  test("is stored without an invalid battery level", async () => {
    await startSos({ fix: createFix({ batteryPct: -1 }) });
    expect(await readFix()).not.toHaveProperty("batteryPct");
  });

  test("keeps its recordedAt when stale", async () => {
    const recordedAtMs = Date.now() - DAY_MS;
    await startSos({ fix: createFix({ recordedAtMs }) });
    expect(await readFix()).toMatchObject({ recordedAtMs });
  });

  test("does not replace a newer stored fix", async () => {
    await writeFix(bob, 0);
    await startSos({ fix: createFix({ recordedAtMs: Date.now() - HOUR_MS }) });
    expect(await readFix()).toMatchObject({ lat: HOME.lat });
  });

  test("does not block later uploads when dated next year", async () => {
    await startSos({ fix: createFix({ recordedAtMs: Date.now() + 365 * DAY_MS }) });
    expect(await isAllowed(writeFix(bob, 0))).toBe(true);
  });

  test("is not flagged while a viewer is excluded from the SOS", async () => {
    await updateShare(bob, { sosExcludedUserIds: [alice.uid] });
    await startSos();
    expect(await readFix()).toMatchObject({ sos: false });
  });
});

test("an SOS with no recipient is refused", async () => {
  await updateShare(bob, { sosExcludedUserIds: [alice.uid, carol.uid] });
  expect(await getOutcome(startSos())).toBe("not-connected");
});

test("an acknowledgement reaches the sender and that recipient's Connection", async () => {
  await startSos();
  await alice.call("acknowledgeSos", { memberId: bob.uid });
  await deliverSosTrigger(bob);
  expect((await readSession()).acknowledgedByIds).toEqual([alice.uid]);
  expect(await listRecords("connections", { isMemberSosAcknowledged: true })).toMatchObject([
    { ownerId: alice.uid },
  ]);
});

test("the SOS device's fix replaces a newer fix of the reporting device", async () => {
  await writeFix(bob, 0);
  await startSos({ deviceId: "tablet", fix: createFix({ recordedAtMs: Date.now() - 2 * DAY_MS }) });
  expect(await readFix()).toMatchObject({ deviceId: "tablet", lat: 52.52 });
});
