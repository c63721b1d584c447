import { setLogLevel } from "firebase/firestore/lite";
import { SECOND_MS } from "../../../functions/domain/time.js";
import { fetchServerTimeMs } from "../../../src/services/authStateService.js";
import { getDistancesFromHomeM } from "../../support/testPositions.js";
import {
  createConnectedUsers,
  disposePhones,
  hasUploaded,
  readFixAsViewer,
  startPhone,
  startSharingPhone,
} from "./trackedPhone.js";

let users;
let phone;

// The SDK logs each failed request, and these tests cause them on purpose.
beforeAll(() => setLogLevel("silent"));
beforeEach(async () => {
  users = await createConnectedUsers();
  phone = await startSharingPhone(users);
});
afterEach(disposePhones);

test("a viewer reads the uploaded position and battery status", async () => {
  await phone.uploadFirstPosition(0);

  expect(await readFixAsViewer(users)).toMatchObject({
    lat: 40,
    lng: -75,
    batteryPct: 80,
    charging: false,
    sos: false,
  });
});

test("an unavailable battery status is omitted", async () => {
  phone.state.batteryStatus = {};

  await phone.uploadFirstPosition(0);

  expect(await readFixAsViewer(users)).not.toHaveProperty("batteryPct");
});

test("fetchServerTimeMs returns the Auth server's time to the second", async () => {
  const startedAtMs = Date.now();

  const serverTimeMs = await fetchServerTimeMs(phone.firebase);

  expect(serverTimeMs).toBeGreaterThan(startedAtMs - SECOND_MS);
  expect(serverTimeMs).toBeLessThanOrEqual(Date.now());
});

test("acceptance check 11: after moving offline, only the newest fix is uploaded", async () => {
  phone.setOnline(false);
  for (const northM of [500, 50, 600]) await phone.moveTo(northM);

  phone.setOnline(true);
  await phone.waitForStore(hasUploaded);
  // A further task run would send anything that is still queued.
  await phone.tracker.handleBackgroundPositions([]);

  expect(getDistancesFromHomeM(phone.proxy.committedFixes)).toEqual([600]);
  expect(getDistancesFromHomeM([await readFixAsViewer(users)])).toEqual([600]);
});

test("a write that failed on the network is replaced, not replayed", async () => {
  phone.proxy.pendingFaults.push(...Array(100).fill("abortRequest"));
  for (const northM of [500, 50, 600]) await phone.moveTo(northM);

  phone.proxy.pendingFaults.length = 0;
  await phone.waitForStore(hasUploaded);

  expect(getDistancesFromHomeM(phone.proxy.committedFixes)).toEqual([600]);
});

test("a connection aborted after the commit is retried without a refusal", async () => {
  phone.proxy.pendingFaults.push("abortResponse");

  await phone.uploadFirstPosition(500);

  expect(getDistancesFromHomeM(phone.proxy.committedFixes)).toEqual([500, 500]);
});

test("an upload on a stalled socket times out and is retried", async () => {
  phone.proxy.pendingFaults.push("stall");

  await phone.uploadFirstPosition(500);

  expect(getDistancesFromHomeM(phone.proxy.committedFixes)).toEqual([500]);
});

test("a queued fix is uploaded after a restart", async () => {
  phone.setOnline(false);
  await phone.moveTo(500);
  await phone.tracker.stop();

  const restartedPhone = await startPhone(users.sharer, { storage: phone.storage });
  await restartedPhone.waitForStore(hasUploaded);

  expect(getDistancesFromHomeM(restartedPhone.proxy.committedFixes)).toEqual([500]);
});
