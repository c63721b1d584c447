import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../functions/domain/time.js";
import { planUpload } from "../../../src/tracking/uploadPolicy.js";
import { createPosition, START_MS } from "../../support/testPositions.js";

const lastUpload = { position: createPosition(0, START_MS), sentAtMs: START_MS };

/** Plans for a position that arrives `elapsedMs` after an upload from 0 m. */
function planPosition({
  northM = 0,
  accuracyM,
  elapsedMs = MINUTE_MS,
  recordedAtMs,
  ...overrides
}) {
  const nowMs = START_MS + elapsedMs;
  const position = createPosition(northM, recordedAtMs ?? nowMs, accuracyM);
  const defaults = { position, queuedPosition: null, lastUpload, mode: "background", nowMs };
  return planUpload({ ...defaults, ...overrides });
}

test.each([
  ["the first position", { lastUpload: null }, true],
  ["49.9 m in the background", { northM: 49.9 }, false],
  ["50.1 m in the background", { northM: 50.1 }, true],
  ["50.1 m with unknown accuracy", { northM: 50.1, accuracyM: null }, true],
  ["no movement 1 ms before 5 minutes", { elapsedMs: 5 * MINUTE_MS - 1 }, false],
  ["no movement at 5 minutes", { elapsedMs: 5 * MINUTE_MS }, true],
  ["a 20 m walk in the foreground", { northM: 20, mode: "foreground" }, true],
  ["20 m of jitter in the foreground", { northM: 20, accuracyM: 35, mode: "foreground" }, false],
  ["no movement during SOS", { mode: "sos" }, true],
  ["100 m at accuracy 200", { northM: 100, accuracyM: 200 }, true],
  ["100 m at accuracy 201", { northM: 100, accuracyM: 201 }, false],
  ["202 m at accuracy 201", { northM: 202, accuracyM: 201 }, true],
  ["a repeat of the uploaded position", { recordedAtMs: START_MS, mode: "sos" }, false],
  [
    "3 km, recorded 11 minutes before the upload",
    { northM: 3000, recordedAtMs: START_MS - 11 * MINUTE_MS },
    false,
  ],
  ["a position recorded next year", { northM: 500, recordedAtMs: START_MS + 365 * DAY_MS }, false],
  ["a position after the clock was set back an hour", { elapsedMs: -HOUR_MS }, true],
])("%s, as %j, gives isQueued=%s", (description, input, expectedIsQueued) => {
  expect(planPosition(input).queuedPosition !== null).toBe(expectedIsQueued);
});

test("a due position inside the throttle interval is sent when the interval ends", () => {
  expect(planPosition({ northM: 100, elapsedMs: 4000 }).uploadAtMs).toBe(START_MS + 15_000);
});

test("a newer position replaces the queued one even if it is not due by itself", () => {
  const plan = planPosition({ northM: 5, queuedPosition: createPosition(500, START_MS + 1000) });

  expect(plan.queuedPosition).toEqual(createPosition(5, START_MS + MINUTE_MS));
});

test.each([
  ["background", 5 * MINUTE_MS],
  ["foreground", 5 * MINUTE_MS],
  ["sos", 15_000],
])("the heartbeat in %s mode is %i ms after the upload", (mode, expectedDelayMs) => {
  const plan = planUpload({ queuedPosition: null, lastUpload, mode, nowMs: START_MS });

  expect(plan.heartbeatAtMs).toBe(START_MS + expectedDelayMs);
});
