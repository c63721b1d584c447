import { countFirestoreOperations } from "../support/countFirestoreOperations.js";
import {
  activateShare,
  createFamily,
  createUser,
  deliverFixTrigger,
  deliverShareTrigger,
  listAlertTypes,
  listPushes,
  listRecords,
  reportFix,
  setUpBackend,
  updateShare,
  watchPlace,
  writeFix,
} from "../support/backend.js";
import { seedDocuments } from "../support/rulesProject.js";

setUpBackend();

let alice, bob, carol;

beforeEach(async () => {
  [alice, bob, carol] = await createFamily();
});

beforeEach(async () => {
  await watchPlace(alice, bob);
  await reportFix(bob, 50);
});

const excludeAlice = () => updateShare(bob, { viewerIds: [carol.uid] });
const includeAlice = () => updateShare(bob, { viewerIds: [alice.uid, carol.uid] });

describe("leaving while the owner is excluded", () => {
  async function reportDepartureWhileExcluded() {
    await excludeAlice();
    await deliverShareTrigger(bob);
    await reportFix(bob, 900);
    await includeAlice();
    await deliverShareTrigger(bob);
    await reportFix(bob, 900);
  }

  test("gives no departure", async () => {
    await reportDepartureWhileExcluded();
    expect(await listAlertTypes(alice)).toEqual([]);
  });

  test("does not stop later alerts", async () => {
    await reportDepartureWhileExcluded();
    await reportFix(bob, 50);
    expect(await listAlertTypes(alice)).toEqual(["arrive"]);
  });

  test("gives no departure before the Share's trigger has run", async () => {
    await excludeAlice();
    await reportFix(bob, 900);
    expect(await listAlertTypes(alice)).toEqual([]);
  });

  test("gives no departure when every trigger runs after the exclusion has ended", async () => {
    await excludeAlice();
    const change = await writeFix(bob, 900);
    await includeAlice();
    await deliverShareTrigger(bob);
    await deliverFixTrigger(change);
    await reportFix(bob, 900);
    expect(await listAlertTypes(alice)).toEqual([]);
  });

  test("gives no departure when no fix and no trigger falls within the exclusion", async () => {
    await excludeAlice();
    await includeAlice();
    await deliverShareTrigger(bob);
    await reportFix(bob, 900);
    expect(await listAlertTypes(alice)).toEqual([]);
  });

  test("gives no departure from a previous fix that the owner could not see", async () => {
    await excludeAlice();
    await deliverShareTrigger(bob);
    await reportFix(bob, 50);
    await includeAlice();
    await deliverShareTrigger(bob);
    await reportFix(bob, 900);
    expect(await listAlertTypes(alice)).toEqual([]);
  });
});

test("an ordinary fix still costs one read while an owner is excluded", async () => {
  await excludeAlice();
  await deliverShareTrigger(bob);
  await reportFix(bob, 50);
  const change = await writeFix(bob, 900);
  expect(await countFirestoreOperations(() => deliverFixTrigger(change))).toEqual({
    readCount: 1,
    writeCount: 0,
  });
});

test("leaving while paused gives no departure, even if the pause trigger is late", async () => {
  await updateShare(bob, { state: "paused" });
  await seedDocuments({ [`locationFixes/${bob.uid}`]: null });
  await activateShare(bob);
  await reportFix(bob, 900);
  expect(await listAlertTypes(alice)).toEqual([]);
});

test("leaving while paused gives no departure if the first fix after it is imprecise", async () => {
  await updateShare(bob, { state: "paused" });
  await seedDocuments({ [`locationFixes/${bob.uid}`]: null });
  await activateShare(bob);
  await reportFix(bob, 900, { accuracyM: 500 });
  await reportFix(bob, 900);
  expect(await listAlertTypes(alice)).toEqual([]);
});

test("leaving after the Share expired gives no departure, even if expireRecords is late", async () => {
  await updateShare(bob, { expiresAt: new Date() });
  await activateShare(bob);
  await reportFix(bob, 900);
  expect(await listAlertTypes(alice)).toEqual([]);
});

test("an SOS while paused gives no place alert", async () => {
  await updateShare(bob, { state: "paused" });
  await bob.call("startSos", { sosId: "sos1", deviceId: "phone" });
  await reportFix(bob, 900, { sos: true });
  expect(await listAlertTypes(alice)).toEqual(["sos"]);
});

test("a takeover by a device 5 km away gives no departure", async () => {
  await activateShare(bob, { reportingDeviceId: "tablet" });
  await reportFix(bob, 5000, { deviceId: "tablet" });
  await reportFix(bob, 5000, { deviceId: "tablet" });
  expect(await listAlertTypes(alice)).toEqual([]);
});

test("SOS fixes of a device that does not report give no departure", async () => {
  await bob.call("startSos", { sosId: "sos1", deviceId: "tablet" });
  await reportFix(bob, 5000, { deviceId: "tablet", sos: true });
  await reportFix(bob, 5000, { deviceId: "tablet", sos: true });
  expect(await listAlertTypes(alice)).toEqual(["sos"]);
});

describe("low battery", () => {
  async function reportBatteryLevels(...levels) {
    for (const batteryPct of levels) await reportFix(bob, 50, { batteryPct, charging: false });
  }

  test("alerts each viewer once", async () => {
    await reportBatteryLevels(11, 10, 9, 12, 8);
    expect(await listAlertTypes(alice)).toEqual(["lowBattery"]);
    expect(await listAlertTypes(carol)).toEqual(["lowBattery"]);
  });

  test("alerts again after the battery has recovered", async () => {
    await reportBatteryLevels(10, 20, 10);
    expect(await listAlertTypes(carol)).toEqual(["lowBattery", "lowBattery"]);
  });

  test("alerts for a member whom no place watches", async () => {
    await activateShare(carol);
    await reportFix(carol, 0, { batteryPct: 10 });
    expect(listPushes(bob, "lowBattery")).toMatchObject([{ title: "Carol’s battery is low" }]);
  });

  test("does not alert a stranger listed in viewerIds", async () => {
    const stranger = await createUser();
    await updateShare(bob, { viewerIds: [stranger.uid] });
    await reportBatteryLevels(5);
    expect(await listRecords("alertEvents", { type: "lowBattery" })).toEqual([]);
  });
});
