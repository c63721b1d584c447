/**
 * A withdrawal is a reduction of access that the server has not confirmed yet:
 *
 * - `{ type: "pause" }`
 * - `{ type: "off", deviceId }`: `deviceId` lost its location permission
 * - `{ type: "activation", deviceId }`: a pause, if the failed activation of `deviceId` took effect
 * - `{ type: "members", viewerIds, sosRecipientIds }`
 * - `{ type: "sos", sosId }`
 */

const addIds = (ids, addedIds) => [...new Set([...ids, ...addedIds])];
const removeIds = (ids, removedIds) => ids.filter((id) => !removedIds.includes(id));

export function addMembers(share, { viewerIds, sosRecipientIds }) {
  return {
    ...share,
    viewerIds: addIds(share.viewerIds, viewerIds),
    sosExcludedUserIds: removeIds(share.sosExcludedUserIds, sosRecipientIds),
  };
}

function removeMembers(share, { viewerIds, sosRecipientIds }) {
  return {
    ...share,
    viewerIds: removeIds(share.viewerIds, viewerIds),
    sosExcludedUserIds: addIds(share.sosExcludedUserIds, sosRecipientIds),
  };
}

/** False if what `withdrawal` refers to is gone: another device took over, or that SOS ended. */
export function isWithdrawalApplicable({ share, sosSession }, withdrawal) {
  switch (withdrawal.type) {
    case "sos":
      return sosSession?.sosId === withdrawal.sosId && sosSession.active;
    case "off":
    case "activation":
      return share?.state === "active" && share.reportingDeviceId === withdrawal.deviceId;
    default:
      return share !== null;
  }
}

/** Returns `{ share, sosSession }` as the server holds them once `withdrawal` is delivered. */
export function applyWithdrawal({ share, sosSession }, withdrawal) {
  if (!isWithdrawalApplicable({ share, sosSession }, withdrawal)) return { share, sosSession };
  switch (withdrawal.type) {
    case "sos":
      return { share, sosSession: { ...sosSession, active: false } };
    case "members":
      return { share: removeMembers(share, withdrawal), sosSession };
    case "off":
      return { share: { ...share, state: "off", expiresAtMs: null }, sosSession };
    default:
      return { share: { ...share, state: "paused", expiresAtMs: null }, sosSession };
  }
}

/** Returns `{ share, sosSession }` with every pending withdrawal applied. */
export function getEffectiveDocuments({ share, sosSession, withdrawals }) {
  return withdrawals.reduce(applyWithdrawal, { share, sosSession });
}
