import { HOUR_MS } from "../../functions/domain/time.js";
import { getBackoffDelayMs } from "./backoff.js";

// setTimeout fires at once for a delay beyond 32 bits, so long waits are made in steps.
const MAX_TIMER_DELAY_MS = HOUR_MS;

/**
 * Returns a job that calls `runAttempt` when `getDueAtMs(nowMs)` is reached, one attempt at a time.
 * `getDueAtMs` returns null while there is nothing to do. A rejected attempt is retried with
 * backoff for as long as the job is due, so `runAttempt` records whatever the user must see.
 */
export function createJob({ getDueAtMs, runAttempt }) {
  let timer;
  let attempt = null;
  let failure = null;
  let isStopped = false;

  function getDelayMs() {
    const nowMs = Date.now();
    const dueAtMs = isStopped ? null : getDueAtMs(nowMs);
    if (dueAtMs === null) return Infinity;
    // A failure time in the future means that the clock was set back.
    const isBackingOff = failure !== null && failure.atMs <= nowMs;
    const retryAtMs = isBackingOff ? failure.atMs + getBackoffDelayMs(failure.count) : nowMs;
    return Math.max(dueAtMs, retryAtMs, nowMs) - nowMs;
  }

  async function runIfDue() {
    try {
      if (getDelayMs() === 0) await runAttempt();
      failure = null;
    } catch {
      failure = { count: (failure?.count ?? 0) + 1, atMs: Date.now() };
    }
    attempt = null;
    scheduleAttempt();
  }

  /** Call after any change to the inputs of `getDueAtMs`. */
  function scheduleAttempt() {
    clearTimeout(timer);
    if (attempt) return;
    const delayMs = getDelayMs();
    if (delayMs === Infinity) failure = null;
    else if (delayMs > 0)
      timer = setTimeout(scheduleAttempt, Math.min(delayMs, MAX_TIMER_DELAY_MS));
    // The microtask keeps `runAttempt` from changing state inside the caller's state listener.
    else attempt = Promise.resolve().then(runIfDue);
  }

  return {
    scheduleAttempt,

    resetBackoff() {
      failure = null;
      scheduleAttempt();
    },

    /** Resolves once no attempt is running, including one that is due within `lookaheadMs`. */
    async waitUntilIdle(lookaheadMs = 0) {
      const delayMs = getDelayMs();
      if (delayMs > 0 && delayMs <= lookaheadMs) {
        // A timer can fire 1 ms early by the wall clock.
        await new Promise((resolve) => setTimeout(resolve, delayMs + 1));
      }
      scheduleAttempt();
      while (attempt) await attempt;
    },

    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
