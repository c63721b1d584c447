import { offsetCoordinate } from "../../../functions/domain/geometry.js";
import {
  getPlaceTransition,
  isFixUsableForAlerts,
  UNKNOWN_PLACE_STATE,
} from "../../../functions/domain/placeTransition.js";
import { MINUTE_MS } from "../../../functions/domain/time.js";

const HOME = { lat: 40, lng: -75, radiusM: 150, onArrive: true, onLeave: true };

function createFix(minute, distanceM) {
  return {
    ...offsetCoordinate(HOME, { northM: distanceM }),
    accuracyM: 10,
    recordedAtMs: minute * MINUTE_MS,
  };
}

/** Applies each `[minute, distanceM]` of `track`. Returns the alerts as "<type>@<minute>". */
function listAlerts(track, entryFields) {
  let entry = { ...HOME, ...UNKNOWN_PLACE_STATE, ...entryFields };
  return track.flatMap(([minute, distanceM]) => {
    const transition = getPlaceTransition(entry, createFix(minute, distanceM));
    entry = transition.entry;
    const { alert } = transition;
    return alert ? [`${alert.type}@${alert.occurredAtMs / MINUTE_MS}`] : [];
  });
}

const OUTSIDE = { inside: false, changedAtMs: 0 };
const INSIDE = { inside: true, changedAtMs: 0 };
const JUST_ARRIVED = { ...INSIDE, lastAlertType: "arrive", lastAlertAtMs: 0 };

describe("getPlaceTransition", () => {
  test.each([
    [149.9, true],
    [150.1, false],
  ])("a first fix at %d m sets inside=%s without an alert", (distanceM, inside) => {
    const transition = getPlaceTransition(
      { ...HOME, ...UNKNOWN_PLACE_STATE },
      createFix(0, distanceM),
    );
    expect(transition).toMatchObject({ entry: { inside }, alert: null });
  });

  test.each([
    ["arrives within the radius", OUTSIDE, [1, 149.9], ["arrive@1"]],
    ["does not arrive beyond the radius", OUTSIDE, [1, 150.1], []],
    ["does not leave within the hysteresis", INSIDE, [1, 199.9], []],
    ["leaves beyond the hysteresis", INSIDE, [1, 200.1], ["leave@1"]],
    ["ignores a fix no newer than changedAt", INSIDE, [0, 900], []],
    ["suppresses just before 10 minutes", JUST_ARRIVED, [9.999, 900], []],
    ["alerts at exactly 10 minutes", JUST_ARRIVED, [10, 900], ["leave@10"]],
    ["respects onArrive=false", { ...OUTSIDE, onArrive: false }, [1, 0], []],
    ["respects onLeave=false", { ...INSIDE, onLeave: false }, [1, 900], []],
  ])("%s", (title, entryFields, point, expectedAlerts) => {
    expect(listAlerts([point], entryFields)).toEqual(expectedAlerts);
  });

  const trackOutside = [4, 9, 11, 30].map((minute) => [minute, 900]);

  test("sends a deferred alert once, with the crossing's occurredAt", () => {
    expect(listAlerts(trackOutside, JUST_ARRIVED)).toEqual(["leave@4"]);
  });

  test("defers nothing in a disabled direction", () => {
    expect(listAlerts(trackOutside, { ...JUST_ARRIVED, onLeave: false })).toEqual([]);
  });

  test("drops a deferred alert whose change was undone", () => {
    expect(
      listAlerts(
        [
          [4, 900],
          [6, 0],
          [11, 0],
        ],
        JUST_ARRIVED,
      ),
    ).toEqual([]);
  });
});

describe("isFixUsableForAlerts", () => {
  test.each([
    [null, false],
    [0, false],
    [0.1, true],
    [200, true],
    [201, false],
  ])("accuracyM %s gives %s", (accuracyM, isUsable) => {
    expect(isFixUsableForAlerts({ ...createFix(0, 0), accuracyM }, null)).toBe(isUsable);
  });

  test.each([
    [99, 1, true],
    [101, 1, false],
    [209, 10, true],
    [211, 10, false],
  ])("%d km in %d minutes gives %s", (distanceKm, minute, isUsable) => {
    expect(isFixUsableForAlerts(createFix(minute, distanceKm * 1000), createFix(0, 0))).toBe(
      isUsable,
    );
  });

  test("longitude 0 alone is valid", () => {
    expect(isFixUsableForAlerts({ ...createFix(0, 0), lat: 51.48, lng: 0 }, null)).toBe(true);
  });
});
