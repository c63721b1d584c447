// These predicates mirror firestore.rules. Each also presumes an accepted Connection.

export function isShareActive(share, nowMs) {
  return share?.state === "active" && (share.expiresAtMs === null || nowMs < share.expiresAtMs);
}

export function isSosActive(sos, nowMs) {
  return sos?.active === true && nowMs < sos.endsAtMs;
}

export function isShareViewer(viewerId, share, nowMs) {
  return isShareActive(share, nowMs) && share.viewerIds.includes(viewerId);
}

export function isSosRecipient(viewerId, { share, sos }, nowMs) {
  return (
    isSosActive(sos, nowMs) &&
    sos.recipientIds.includes(viewerId) &&
    !share.sosExcludedUserIds.includes(viewerId)
  );
}

/** Returns false if `sos: true` on a fix would reveal the SOS to a viewer who is excluded from it. */
export function canFlagFixAsSos(share, nowMs) {
  return !share.sosExcludedUserIds.some((uid) => isShareViewer(uid, share, nowMs));
}
