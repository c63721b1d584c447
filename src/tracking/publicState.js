import { isShareActive, isSosActive } from "../../functions/domain/visibility.js";
import { isReportingShare, isTracking } from "./consent.js";
import { getEffectiveDocuments } from "./withdrawals.js";

function getSharingStatus(state, share, nowMs) {
  if (share === null) return "loading";
  if (isReportingShare(state, nowMs)) return "active";
  if (isShareActive(share, nowMs)) return "otherDevice";
  return share.state === "off" ? "off" : "paused";
}

function summarizeWithdrawals(withdrawals) {
  return {
    isPausePending: withdrawals.some(({ type }) => type === "pause" || type === "off"),
    viewerIds: withdrawals.flatMap(({ viewerIds = [] }) => viewerIds),
    sosRecipientIds: withdrawals.flatMap(({ sosRecipientIds = [] }) => sosRecipientIds),
  };
}

function getSosStatus(state, nowMs) {
  if (state.sosRequest) return "sending";
  if (state.withdrawals.some(({ type }) => type === "sos")) return "cancelling";
  return isSosActive(state.sosSession, nowMs) ? "active" : "idle";
}

function summarizeSos(state, nowMs) {
  const sosSession = isSosActive(state.sosSession, nowMs) ? state.sosSession : null;
  return {
    status: getSosStatus(state, nowMs),
    endsAtMs: sosSession?.endsAtMs ?? null,
    recipientIds:
      sosSession?.recipientIds.filter((id) => !state.share?.sosExcludedUserIds.includes(id)) ?? [],
    acknowledgedByIds: sosSession?.acknowledgedByIds ?? [],
    hasFailedAttempt: state.hasSosAttemptFailed,
  };
}

function getUploadError(state, nowMs) {
  if (!isTracking(state, nowMs)) return null;
  if (!state.isOnline) return "offline";
  return state.isClockWrong ? "clock" : state.uploadFailure;
}

/** Returns the contents of `tracker.store` for a session's `state`. */
export function getPublicState(state, nowMs) {
  const { share } = getEffectiveDocuments(state);
  return {
    share,
    sharingStatus: getSharingStatus(state, share, nowMs),
    pendingWithdrawals: summarizeWithdrawals(state.withdrawals),
    sos: summarizeSos(state, nowMs),
    permission: state.permission,
    ownPosition: state.ownPosition,
    lastUploadAtMs: state.lastUpload?.sentAtMs ?? null,
    uploadError: getUploadError(state, nowMs),
  };
}

/** Sets only the `slices` whose value changed, so that the others keep their identity. */
export function publishChangedSlices(store, slices) {
  const changedEntries = Object.entries(slices).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(store.getState()[name]),
  );
  if (changedEntries.length > 0) store.setState(Object.fromEntries(changedEntries));
}
