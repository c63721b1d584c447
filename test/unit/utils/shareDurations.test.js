import { getShareExpiryMs } from "../../../src/utils/shareDurations.js";

const toLocalTimeMs = (...timeParts) => new Date(2027, 0, 8, ...timeParts).getTime();

test.each([
  ["untilPaused", null],
  ["oneHour", toLocalTimeMs(10, 30)],
  ["eightHours", toLocalTimeMs(17, 30)],
  ["endOfToday", toLocalTimeMs(23, 59, 59, 999)],
])("getShareExpiryMs computes %s from 09:30 local time", (duration, expected) => {
  expect(getShareExpiryMs(duration, toLocalTimeMs(9, 30))).toBe(expected);
});
