import { getDistanceM } from "../../functions/domain/geometry.js";
import { MINUTE_MS, SECOND_MS } from "../../functions/domain/time.js";
import { isFutureTime, isRecordedBefore } from "./positions.js";

export const THROTTLE_INTERVAL_MS = 15 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 5 * MINUTE_MS;

const MOVEMENT_THRESHOLD_M = 50;
const FOREGROUND_MOVEMENT_THRESHOLD_M = 10;
const COARSE_ACCURACY_M = 200;

function hasMoved(origin, position, mode) {
  const distanceM = getDistanceM(origin, position);
  const accuracyM = position.accuracyM ?? 0;
  if (accuracyM > COARSE_ACCURACY_M) return distanceM > accuracyM;
  if (distanceM >= MOVEMENT_THRESHOLD_M) return true;
  return mode === "foreground" && distanceM > Math.max(FOREGROUND_MOVEMENT_THRESHOLD_M, accuracyM);
}

function isInOrder(position, { queuedPosition, lastUpload, nowMs }) {
  if (isFutureTime(position.recordedAtMs, nowMs)) return false;
  if (position.recordedAtMs === lastUpload?.position.recordedAtMs) return false;
  return [queuedPosition, lastUpload?.position].every(
    (earlier) => !earlier || !isRecordedBefore(position, earlier.recordedAtMs, nowMs),
  );
}

function isDue(position, { queuedPosition, lastUpload, mode, nowMs }) {
  // A queued position means that an upload is already due; it should carry the newest position.
  if (queuedPosition || !lastUpload || mode === "sos") return true;
  if (nowMs - lastUpload.sentAtMs >= HEARTBEAT_INTERVAL_MS) return true;
  return hasMoved(lastUpload.position, position, mode);
}

// After the clock is set back, these are in the future and would suspend uploads until then.
function discardFutureHistory({ queuedPosition, lastUpload }, nowMs) {
  const isQueueUsable = queuedPosition && !isFutureTime(queuedPosition.recordedAtMs, nowMs);
  return {
    queuedPosition: isQueueUsable ? queuedPosition : null,
    lastUpload: lastUpload && lastUpload.sentAtMs <= nowMs ? lastUpload : null,
  };
}

/**
 * The upload cadence, for `mode` "background", "foreground" or "sos".
 *
 * `position` is a newly arrived position, if any. `queuedPosition` is the one awaiting upload or
 * null. `lastUpload` is `{ position, sentAtMs }` or null. Returns the next `queuedPosition`, the
 * time to send it (`uploadAtMs`, null if there is none) and the time to request a fresh position
 * if the OS delivers none (`heartbeatAtMs`).
 */
export function planUpload({ position, mode, nowMs, ...history }) {
  const { queuedPosition, lastUpload } = discardFutureHistory(history, nowMs);
  const context = { queuedPosition, lastUpload, mode, nowMs };
  const shouldQueue = position && isInOrder(position, context) && isDue(position, context);
  const nextPosition = shouldQueue ? position : queuedPosition;

  const sentAtMs = lastUpload?.sentAtMs ?? -Infinity;
  const refreshedAtMs = Math.max(sentAtMs, nextPosition?.recordedAtMs ?? -Infinity);
  const heartbeatIntervalMs = mode === "sos" ? THROTTLE_INTERVAL_MS : HEARTBEAT_INTERVAL_MS;
  return {
    queuedPosition: nextPosition,
    uploadAtMs: nextPosition ? Math.max(nowMs, sentAtMs + THROTTLE_INTERVAL_MS) : null,
    heartbeatAtMs: Math.max(nowMs, refreshedAtMs + heartbeatIntervalMs),
  };
}
