import { endOfDay } from "date-fns/endOfDay";
import { HOUR_MS } from "../../functions/domain/time.js";

const EXPIRY_FUNCTIONS = {
  untilPaused: () => null,
  oneHour: (nowMs) => nowMs + HOUR_MS,
  eightHours: (nowMs) => nowMs + 8 * HOUR_MS,
  endOfToday: (nowMs) => endOfDay(nowMs).getTime(),
};

export const SHARE_DURATIONS = Object.keys(EXPIRY_FUNCTIONS);

/** Returns when a Share of `duration` that starts at `nowMs` expires, or null for never. */
export function getShareExpiryMs(duration, nowMs) {
  return EXPIRY_FUNCTIONS[duration](nowMs);
}
