import { offsetCoordinate } from "../../../functions/domain/geometry.js";
import { MINUTE_MS } from "../../../functions/domain/time.js";
import { findContainingPlace, getMemberStatus } from "../../../src/utils/members.js";

const NOW_MS = Date.UTC(2027, 0, 8, 12);
const SHARING = { status: "accepted", memberShareState: "active", memberSosEndsAtMs: null };
const PAUSED = { ...SHARING, memberShareState: "paused" };

const createFix = (ageMs) => ({ recordedAtMs: NOW_MS - ageMs });

describe("getMemberStatus", () => {
  test.each([
    ["a fix exactly 30 minutes old", "sharing", SHARING, createFix(30 * MINUTE_MS)],
    ["a fix older than 30 minutes", "stale", SHARING, createFix(30 * MINUTE_MS + 1)],
    ["no fix", "locating", SHARING, undefined],
    ["a paused member with a cached fix", "paused", PAUSED, createFix(0)],
    ["a pending connection", "paused", { ...SHARING, status: "pending" }, createFix(0)],
    ["an SOS just before endsAt", "sos", { ...PAUSED, memberSosEndsAtMs: NOW_MS + 1 }, undefined],
    ["an SOS at endsAt", "paused", { ...PAUSED, memberSosEndsAtMs: NOW_MS }, createFix(0)],
  ])("%s gives %s", (description, expected, connection, fix) => {
    expect(getMemberStatus(connection, fix, NOW_MS)).toBe(expected);
  });
});

describe("findContainingPlace", () => {
  const home = { lat: 40, lng: -75, radiusM: 150 };
  const createFixAt = (northM, accuracyM = 10) => ({
    ...offsetCoordinate(home, { northM }),
    accuracyM,
  });

  test("returns the smallest of nested places", () => {
    expect(findContainingPlace([{ ...home, radiusM: 2000 }, home], createFixAt(149))).toBe(home);
  });

  test("returns nothing just outside the radius", () => {
    expect(findContainingPlace([home], createFixAt(151))).toBeUndefined();
  });

  test("returns nothing for a fix with accuracyM over 200", () => {
    expect(findContainingPlace([home], createFixAt(0, 201))).toBeUndefined();
  });
});
