import { encodeRecord } from "../../functions/database/records.js";
import { DAY_MS, MINUTE_MS } from "../../functions/domain/time.js";
import { countFirestoreOperations } from "../support/countFirestoreOperations.js";
import {
  createFamily,
  deliverFixTrigger,
  HOME,
  listAlerts,
  listAlertTypes,
  listPushes,
  readRecord,
  reportFix,
  setUpBackend,
  updateDocument,
  watchPlace,
  writeFix,
} from "../support/backend.js";
import { getDateInMinutes } from "../support/rulesProject.js";

setUpBackend();

let alice, bob, carol;

beforeEach(async () => {
  [alice, bob, carol] = await createFamily();
});

const START_MS = getDateInMinutes(-30).getTime();

function reportFixAtMinute(minute, distanceM, fields) {
  return reportFix(bob, distanceM, {
    recordedAt: new Date(START_MS + minute * MINUTE_MS),
    ...fields,
  });
}

async function reportDistances(...distancesM) {
  for (const distanceM of distancesM) await reportFix(bob, distanceM);
}

describe("with an alert set", () => {
  beforeEach(() => watchPlace(alice, bob));

  test("moving from 500 m to 50 m gives one event without coordinates, and one push", async () => {
    await reportFixAtMinute(-1, 500);
    await reportFixAtMinute(0, 50);
    const alerts = await listAlerts(alice);
    expect(alerts).toEqual([
      {
        id: expect.any(String),
        type: "arrive",
        recipientId: alice.uid,
        memberId: bob.uid,
        placeId: "home",
        placeName: "Home",
        sosId: null,
        read: false,
        occurredAtMs: START_MS,
        createdAtMs: expect.any(Number),
        expiresAtMs: alerts[0].createdAtMs + 30 * DAY_MS,
      },
    ]);
    expect(listPushes(alice, "arrive").map(({ data }) => data)).toEqual([
      { type: "arrive", memberId: bob.uid },
    ]);
  });

  test("a viewer who set no alert gets none", async () => {
    await reportDistances(500, 50);
    expect(await listAlertTypes(carol)).toEqual([]);
  });

  test("accuracyM 201 is ignored and 200 gives the arrival", async () => {
    await reportFix(bob, 500);
    await reportFix(bob, 50, { accuracyM: 201 });
    expect(await listAlertTypes(alice)).toEqual([]);
    await reportFix(bob, 50, { accuracyM: 200 });
    expect(await listAlertTypes(alice)).toEqual(["arrive"]);
  });

  test.each([0, null])("accuracyM %s gives no departure", async (accuracyM) => {
    await reportFix(bob, 50);
    await reportFix(bob, 900, { accuracyM });
    expect(await listAlertTypes(alice)).toEqual([]);
  });

  test("jitter across the boundary gives one arrival and no deferred alert", async () => {
    for (const [index, distanceM] of [500, 50, 190, 140, 260, 50].entries())
      await reportFixAtMinute(index / 10, distanceM);
    await reportFixAtMinute(15, 50);
    expect(await listAlertTypes(alice)).toEqual(["arrive"]);
  });

  test("a suppressed departure is sent after the window, with the crossing's occurredAt", async () => {
    await reportFixAtMinute(-1, 500);
    await reportFixAtMinute(0, 50);
    await reportFixAtMinute(4, 500);
    expect(await listAlertTypes(alice)).toEqual(["arrive"]);
    await reportFixAtMinute(11, 900);
    expect(await listAlerts(alice)).toMatchObject([
      { type: "arrive" },
      { type: "leave", occurredAtMs: START_MS + 4 * MINUTE_MS },
    ]);
  });

  test("a jump to (40, 0) and back gives no departure", async () => {
    await reportFixAtMinute(0, 50);
    await reportFixAtMinute(1, 0, { lng: 0 });
    await reportFixAtMinute(2, 50);
    expect(await listAlertTypes(alice)).toEqual([]);
  });

  test("one trigger delivered three times at once gives one event and one push", async () => {
    await reportFix(bob, 500);
    const change = await writeFix(bob, 50);
    await Promise.all([change, change, change].map(deliverFixTrigger));
    expect(await listAlertTypes(alice)).toEqual(["arrive"]);
    expect(listPushes(alice, "arrive")).toHaveLength(1);
  });

  test("reordered triggers give both alerts of a visit", async () => {
    await reportFixAtMinute(0, 500);
    const arrival = await writeFix(bob, 50, { recordedAt: new Date(START_MS + MINUTE_MS) });
    await reportFixAtMinute(20, 500);
    await deliverFixTrigger(arrival);
    expect(await listAlertTypes(alice)).toEqual(["arrive", "leave"]);
  });

  test("moving the place away from the member gives no departure", async () => {
    await reportFix(bob, 50);
    await alice.call("savePlace", { ...HOME, lat: 40.5 });
    await reportFix(bob, 50);
    expect(await listAlertTypes(alice)).toEqual([]);
  });

  test("a renamed place alerts under its new name", async () => {
    await reportFix(bob, 50);
    await alice.call("savePlace", { ...HOME, name: "Cabin" });
    await reportFix(bob, 500);
    expect(await listAlerts(alice)).toMatchObject([{ type: "leave", placeName: "Cabin" }]);
  });

  test.each([1, 1000])(
    "an ordinary fix costs one read and no write with %i watched places",
    async (placeCount) => {
      await reportFix(bob, 500);
      const path = `presence/${bob.uid}`;
      const { home } = (await readRecord(path)).places;
      const entries = Array.from({ length: placeCount }, (_, index) => [`place${index}`, home]);
      await updateDocument(path, encodeRecord({ places: Object.fromEntries(entries) }));

      const change = await writeFix(bob, 600, { batteryPct: 80 });
      expect(await countFirestoreOperations(() => deliverFixTrigger(change))).toEqual({
        readCount: 1,
        writeCount: 0,
      });
    },
  );

  test("a crossing fix costs seven reads and two writes", async () => {
    await reportFix(bob, 500);
    const change = await writeFix(bob, 50);
    expect(await countFirestoreOperations(() => deliverFixTrigger(change))).toEqual({
      readCount: 7,
      writeCount: 2,
    });
  });
});

describe("an alert created after a fix", () => {
  test("gives no arrival while the member stays inside", async () => {
    await reportFix(bob, 50);
    await watchPlace(alice, bob);
    await reportFix(bob, 40);
    expect(await listAlertTypes(alice)).toEqual([]);
  });

  test("gives no arrival when that fix's trigger runs late", async () => {
    await reportFix(bob, 500);
    const change = await writeFix(bob, 50);
    await watchPlace(alice, bob);
    await deliverFixTrigger(change);
    expect(await listAlertTypes(alice)).toEqual([]);
  });

  test("reports a crossing by the very next fix", async () => {
    await reportFix(bob, 500);
    await watchPlace(alice, bob);
    await reportFix(bob, 50);
    expect(await listAlertTypes(alice)).toEqual(["arrive"]);
  });
});
