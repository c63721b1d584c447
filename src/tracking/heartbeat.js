import { isTracking } from "./consent.js";
import { createJob } from "./job.js";
import { getUploadPlan } from "./uploadQueue.js";

/** Returns the job that requests a position when none arrives, as on a stationary iPhone. */
export function createHeartbeatJob({ getState }, locationReader) {
  function getDueAtMs(nowMs) {
    return isTracking(getState(), nowMs) ? getUploadPlan(getState(), nowMs).heartbeatAtMs : null;
  }

  async function requestFreshPosition() {
    await locationReader.refreshOwnPosition();
    const nowMs = Date.now();
    if (getDueAtMs(nowMs) === nowMs)
      throw new Error("refreshOwnPosition returned no position newer than lastUpload");
  }

  return createJob({ getDueAtMs, runAttempt: requestFreshPosition });
}
