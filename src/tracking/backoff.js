import { MINUTE_MS, SECOND_MS } from "../../functions/domain/time.js";

/** Returns 1 s after the first failure, doubling to at most one minute. */
export function getBackoffDelayMs(failureCount) {
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), MINUTE_MS);
}
