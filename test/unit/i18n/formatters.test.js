import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../functions/domain/time.js";
import { createFormatters } from "../../../src/i18n/createFormatters.js";
import { createI18n } from "../../../src/i18n/createI18n.js";

// A date-time without an offset is local, so the expected texts hold in every time zone.
const parseLocalTimeMs = (dateTime) => new Date(dateTime).getTime();

const NOW_MS = parseLocalTimeMs("2027-01-08T12:00");

function createTestFormatters(language = "en", localeOverrides = {}) {
  return createFormatters(createI18n(language).t, language, {
    languageTags: ["en-US"],
    usesMiles: false,
    uses24HourClock: true,
    ...localeOverrides,
  });
}

describe("formatAge", () => {
  const { formatAge } = createTestFormatters();

  test.each([
    [0, "Now"],
    [MINUTE_MS - 1, "Now"],
    [MINUTE_MS, "1 min ago"],
    [HOUR_MS - 1, "59 min ago"],
    [HOUR_MS, "1 hr ago"],
    [DAY_MS - 1, "23 hr ago"],
    [DAY_MS, "1 day ago"],
    [2 * DAY_MS - 1, "1 day ago"],
    [2 * DAY_MS, "2 days ago"],
  ])("formats an age of %i ms as %j", (ageMs, expected) => {
    expect(formatAge(NOW_MS - ageMs, NOW_MS)).toBe(expected);
  });

  test.each([1, 5 * MINUTE_MS, 2 * DAY_MS])(
    "shows no negative age for a time %i ms in the future",
    (offsetMs) => {
      expect(formatAge(NOW_MS + offsetMs, NOW_MS)).toBe("Now");
    },
  );
});

describe("formatExpiry", () => {
  const { formatExpiry } = createTestFormatters();

  test.each([
    [HOUR_MS - 1, "Expires within an hour"],
    [HOUR_MS, "Expires in 1 hour"],
    [DAY_MS - 1, "Expires in 23 hours"],
    [DAY_MS, "Expires in 1 day"],
    [7 * DAY_MS - MINUTE_MS, "Expires in 7 days"],
  ])("formats a remaining time of %i ms as %j", (remainingMs, expected) => {
    expect(formatExpiry(NOW_MS + remainingMs, NOW_MS)).toBe(expected);
  });
});

describe("formatDay", () => {
  test.each([
    ["2027-01-09T00:00", "Today"],
    ["2027-01-08T00:00", "Today"],
    ["2027-01-07T23:59:59.999", "Yesterday"],
    ["2027-01-07T00:00", "Yesterday"],
    ["2027-01-06T23:59:59.999", "Wednesday, January 6"],
  ])("formats %s as %j on 8 January", (dateTime, expected) => {
    expect(createTestFormatters().formatDay(parseLocalTimeMs(dateTime), NOW_MS)).toBe(expected);
  });

  test("uses the app's language when the device has another", () => {
    const { formatDay } = createTestFormatters("de", { languageTags: ["en-US"] });

    expect(formatDay(NOW_MS - 2 * DAY_MS, NOW_MS)).toBe("Mittwoch, 6. Januar");
  });

  test("uses the date order of the device's region", () => {
    const { formatDay } = createTestFormatters("en", { languageTags: ["de-DE", "en-GB"] });

    expect(formatDay(NOW_MS - 2 * DAY_MS, NOW_MS)).toContain("6 January");
  });
});

describe("formatTime", () => {
  test.each([
    ["00:05", "00:05"],
    ["15:30", "15:30"],
  ])("formats %s as %j on a 24-hour clock", (time, expected) => {
    const { formatTime } = createTestFormatters("en", { uses24HourClock: true });

    expect(formatTime(parseLocalTimeMs(`2027-01-08T${time}`))).toBe(expected);
  });

  // The kind of space before the day period differs between ICU versions.
  test.each([
    ["00:05", /^12:05\sAM$/],
    ["12:00", /^12:00\sPM$/],
    ["15:30", /^3:30\sPM$/],
  ])("formats %s as %p on a 12-hour clock", (time, expected) => {
    const { formatTime } = createTestFormatters("en", { uses24HourClock: false });

    expect(formatTime(parseLocalTimeMs(`2027-01-08T${time}`))).toMatch(expected);
  });

  test.each(["ar-EG", "ar-EG-u-nu-arab"])("uses Latin digits for the tag %s", (languageTag) => {
    const { formatTime } = createTestFormatters("ar", { languageTags: [languageTag] });

    expect(formatTime(NOW_MS)).toBe("12:00");
  });
});

describe("formatDistance", () => {
  test.each([
    [0, "0 m"],
    [4.4, "4 m"],
    [99, "99 m"],
    [104, "100 m"],
    [994, "990 m"],
    [995, "1 km"],
    [1540, "1.5 km"],
    [9940, "9.9 km"],
    [12_400, "12 km"],
  ])("formats %d m as %j in metric units", (distanceM, expected) => {
    expect(createTestFormatters().formatDistance(distanceM)).toBe(expected);
  });

  test.each([
    [10, "33 ft"],
    [150, "490 ft"],
    [303, "990 ft"],
    [304, "0.2 mi"],
    [1609.344, "1 mi"],
    [4000, "2.5 mi"],
    [50_000, "31 mi"],
  ])("formats %d m as %j in imperial units", (distanceM, expected) => {
    const { formatDistance } = createTestFormatters("en", { usesMiles: true });

    expect(formatDistance(distanceM)).toBe(expected);
  });

  test("uses a decimal comma in German", () => {
    expect(createTestFormatters("de").formatDistance(1540)).toBe("1,5 km");
  });
});

test("formatMeters keeps meters on a device that uses miles", () => {
  expect(createTestFormatters("en", { usesMiles: true }).formatMeters(2000)).toBe("2,000 m");
});

test("formatCoordinate uses a decimal point in German", () => {
  const { formatCoordinate } = createTestFormatters("de");

  expect(formatCoordinate({ lat: 52.520008, lng: -13.4 })).toBe("52.52001, -13.40000");
});

test.each([
  [false, "Battery 80%"],
  [true, "Battery 80%, charging"],
])("formatBattery formats charging=%s as %j", (charging, expected) => {
  expect(createTestFormatters().formatBattery({ batteryPct: 80, charging })).toBe(expected);
});

test.each([
  ["en", "1563 Page St"],
  ["ar", "\u20681563 Page St\u2069"],
])("isolateText in %s gives %j", (language, expectedText) => {
  expect(createTestFormatters(language).isolateText("1563 Page St")).toBe(expectedText);
});

test.each([
  ["ABCDEF", "A, B, C, D, E, F"],
  ["ABCDEFG", "A, B, C, D, E, +2"],
])("formatShortList of %s is %j", (letters, expectedText) => {
  expect(createTestFormatters().formatShortList([...letters])).toBe(expectedText);
});
