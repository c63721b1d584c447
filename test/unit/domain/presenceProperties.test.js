import * as fc from "fast-check";
import { getDistanceM, offsetCoordinate } from "../../../functions/domain/geometry.js";
import {
  ALERT_SUPPRESSION_MS,
  UNKNOWN_PLACE_STATE,
} from "../../../functions/domain/placeTransition.js";
import { EMPTY_PRESENCE, evaluateFix } from "../../../functions/domain/presence.js";
import { MINUTE_MS } from "../../../functions/domain/time.js";

const HOME = {
  ...UNKNOWN_PLACE_STATE,
  lat: 40,
  lng: -75,
  radiusM: 150,
  onArrive: true,
  onLeave: true,
  configuredAtMs: 0,
};

/** Returns one `{ previousFix, fix }` for each step, as the fix trigger receives them. */
function buildWrites(steps) {
  let fix = null;
  return steps.map(({ minuteCount, distanceM, accuracyM }) => {
    const previousFix = fix;
    const recordedAtMs = (previousFix?.recordedAtMs ?? 0) + minuteCount * MINUTE_MS;
    fix = {
      ...offsetCoordinate(HOME, { northM: distanceM }),
      accuracyM,
      recordedAtMs,
      writtenAtMs: recordedAtMs,
    };
    return { previousFix, fix };
  });
}

function deliverWrites(writes) {
  let presence = { ...EMPTY_PRESENCE, places: { home: HOME } };
  const alerts = writes.flatMap((write) => {
    const result = evaluateFix(presence, { ...write, shareWrittenAtMs: 0 });
    presence = result.presence;
    return result.alerts.map((alert) => ({ ...alert, sentAtMs: write.fix.recordedAtMs }));
  });
  return { alerts, entry: presence.places.home };
}

const stepsArbitrary = fc.array(
  fc.record({
    minuteCount: fc.integer({ min: 1, max: 12 }),
    distanceM: fc.constantFrom(0, 140, 160, 190, 210, 900),
    accuracyM: fc.constantFrom(10, 10, 200, 201, null),
  }),
  { minLength: 10, maxLength: 40 },
);
const orderedWrites = stepsArbitrary.map(buildWrites);
const shuffledWrites = orderedWrites.chain((writes) =>
  fc.shuffledSubarray([...writes, ...writes], { minLength: writes.length }),
);

function assertProperty(arbitrary, predicate) {
  fc.assert(fc.property(arbitrary, predicate), { seed: 20270108, numRuns: 300 });
}

describe("fixes in order", () => {
  test("give alternating arrivals and departures, unless a deferred alert was superseded", () => {
    assertProperty(orderedWrites, (writes) => {
      const { alerts } = deliverWrites(writes);
      const repeats = alerts.filter((alert, index) => alert.type === alerts[index - 1]?.type);
      for (const { sentAtMs } of repeats) {
        const earlierWrites = writes.filter(({ fix }) => fix.recordedAtMs < sentAtMs);
        expect(deliverWrites(earlierWrites).entry.isAlertDeferred).toBe(true);
      }
    });
  });

  test("never end on an arrival once the member has stayed away", () => {
    assertProperty(stepsArbitrary, (steps) => {
      const outsideStep = { minuteCount: 10, distanceM: 900, accuracyM: 10 };
      const { alerts } = deliverWrites(
        buildWrites([...steps, { ...outsideStep, minuteCount: 1 }, outsideStep]),
      );
      expect(alerts.at(-1)?.type).not.toBe("arrive");
    });
  });

  test("give the same result when each is delivered twice", () => {
    assertProperty(orderedWrites, (writes) => {
      expect(deliverWrites(writes.flatMap((write) => [write, write]))).toEqual(
        deliverWrites(writes),
      );
    });
  });

  test("give the same result when all are redelivered in reverse", () => {
    assertProperty(orderedWrites, (writes) => {
      expect(deliverWrites([...writes, ...writes.toReversed()])).toEqual(deliverWrites(writes));
    });
  });
});

describe("repeated and reordered fixes", () => {
  test("give alerts at least 10 minutes apart, each for a later change", () => {
    assertProperty(shuffledWrites, (writes) => {
      const { alerts } = deliverWrites(writes);
      alerts.slice(1).forEach((alert, index) => {
        expect(alert.sentAtMs - alerts[index].sentAtMs).toBeGreaterThanOrEqual(
          ALERT_SUPPRESSION_MS,
        );
        expect(alert.occurredAtMs).toBeGreaterThan(alerts[index].occurredAtMs);
      });
    });
  });

  test("give only alerts that an accurate fix at occurredAt supports", () => {
    assertProperty(shuffledWrites, (writes) => {
      for (const { type, occurredAtMs } of deliverWrites(writes).alerts) {
        const { fix } = writes.find((write) => write.fix.recordedAtMs === occurredAtMs);
        const distanceM = getDistanceM(HOME, fix);
        expect([10, 200]).toContain(fix.accuracyM);
        expect(type === "arrive" ? distanceM <= 150 : distanceM > 200).toBe(true);
      }
    });
  });
});
