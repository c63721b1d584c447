import * as fc from "fast-check";
import { getDistanceM } from "../../../functions/domain/geometry.js";
import { planUpload } from "../../../src/tracking/uploadPolicy.js";
import { createPosition, START_MS } from "../../support/testPositions.js";

/** Callbacks `{ nowMs, position }`. A delivery delay reorders the positions' recording times. */
const callbacksArbitrary = fc
  .array(
    fc.record({
      intervalMs: fc.oneof(
        fc.integer({ min: 1, max: 20_000 }),
        fc.integer({ min: 1, max: 400_000 }),
      ),
      deliveryDelayMs: fc.oneof(fc.constant(0), fc.nat(600_000)),
      northM: fc.oneof(fc.nat(60), fc.nat(3000)),
      accuracyM: fc.option(fc.integer({ min: 1, max: 400 })),
    }),
    { minLength: 1, maxLength: 60, size: "max" },
  )
  .map((steps) => {
    let nowMs = START_MS;
    return steps.map(({ intervalMs, deliveryDelayMs, northM, accuracyM }) => {
      nowMs += intervalMs;
      return { nowMs, position: createPosition(northM, nowMs - deliveryDelayMs, accuracyM) };
    });
  });

function replayCallbacks(callbacks, mode) {
  const uploads = [];
  let plan = null;
  function uploadIfDue(nowMs) {
    if (!plan?.queuedPosition || plan.uploadAtMs > nowMs) return;
    uploads.push({ position: plan.queuedPosition, sentAtMs: plan.uploadAtMs });
    plan = null;
  }
  for (const { nowMs, position } of callbacks) {
    uploadIfDue(nowMs);
    const queuedPosition = plan?.queuedPosition ?? null;
    plan = planUpload({ position, queuedPosition, lastUpload: uploads.at(-1), mode, nowMs });
    uploadIfDue(nowMs);
  }
  uploadIfDue(Infinity);
  return uploads;
}

function assertProperty(checkUploads) {
  const modeArbitrary = fc.constantFrom("background", "foreground", "sos");
  const property = fc.property(callbacksArbitrary, modeArbitrary, (callbacks, mode) => {
    checkUploads(replayCallbacks(callbacks, mode), callbacks, mode);
  });
  fc.assert(property, { seed: 20270108, numRuns: 200 });
}

function getMinimumDelta(values) {
  return Math.min(...values.slice(1).map((value, index) => value - values[index]));
}

test("uploads are at least 15 s apart", () => {
  assertProperty((uploads) => {
    expect(getMinimumDelta(uploads.map(({ sentAtMs }) => sentAtMs))).toBeGreaterThanOrEqual(15_000);
  });
});

test("each upload was recorded after the previous one", () => {
  assertProperty((uploads) => {
    expect(getMinimumDelta(uploads.map(({ position }) => position.recordedAtMs))).toBeGreaterThan(
      0,
    );
  });
});

test("repeating every callback changes no upload", () => {
  assertProperty((uploads, callbacks, mode) => {
    const repeatedCallbacks = callbacks.flatMap((callback) => [callback, callback]);

    expect(replayCallbacks(repeatedCallbacks, mode)).toEqual(uploads);
  });
});

test("the last upload is within 50 m of the newest position, or within its coarse accuracy", () => {
  assertProperty((uploads, callbacks) => {
    const [newest, secondNewest] = callbacks
      .map(({ position }) => position)
      .sort((first, second) => second.recordedAtMs - first.recordedAtMs);
    fc.pre(newest.recordedAtMs !== secondNewest?.recordedAtMs);
    const toleranceM = newest.accuracyM > 200 ? newest.accuracyM : 50;

    expect(getDistanceM(uploads.at(-1).position, newest)).toBeLessThanOrEqual(toleranceM);
  });
});
