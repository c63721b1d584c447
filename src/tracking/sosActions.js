import { isTrackingSos } from "./consent.js";
import { getEffectiveDocuments } from "./withdrawals.js";

/** Starts and cancels the own SOS. Both are stored first, and retried until they are delivered. */
export function createSosActions({ device, getState }, serverSync) {
  return {
    async startSos() {
      const nowMs = Date.now();
      if (isTrackingSos(getState(), nowMs)) return;
      const sosId = device.random.createId();
      await serverSync.submitChanges({
        sosRequest: { sosId, position: getState().ownPosition },
        consentedSosId: sosId,
        consentedAtMs: nowMs,
        hasSosAttemptFailed: false,
      });
    },

    async cancelSos() {
      const { sosRequest, withdrawals } = getState();
      const { sosSession } = getEffectiveDocuments(getState());
      // An unconfirmed request is withdrawn too: only its response may have been lost.
      const cancellations = [sosRequest, sosSession?.active && sosSession]
        .filter(Boolean)
        .map(({ sosId }) => ({ type: "sos", sosId }));
      await serverSync.submitChanges({
        sosRequest: null,
        consentedSosId: null,
        hasSosAttemptFailed: false,
        withdrawals: [...withdrawals, ...cancellations],
      });
    },
  };
}
