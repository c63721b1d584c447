import { createSerialQueue } from "../utils/serialQueue.js";
import { deliverSosRequest, deliverWithdrawal, refreshDocuments } from "./deliveries.js";
import { createJob } from "./job.js";
import { assertCanSendRequests } from "./requestGuard.js";

function hasPendingWork({ withdrawals, sosRequest, areDocumentsStale }) {
  return withdrawals.length > 0 || sosRequest !== null || areDocumentsStale;
}

function hasPendingSosChange({ withdrawals, sosRequest }) {
  return sosRequest !== null || withdrawals.some(({ type }) => type === "sos");
}

/**
 * Runs every read and write of the own Share and SosSession, one at a time. The server therefore
 * receives the user's choices in the order they were made, and no read predates an own write.
 */
export function createServerSync(session) {
  const { getState, updateState, waitUntilPersisted } = session;
  const requestQueue = createSerialQueue();

  /** Runs `sendRequest` after the withdrawals made before this call, and before any made later. */
  function enqueueRequest(sendRequest) {
    const earlierWithdrawals = getState().withdrawals;
    return requestQueue.enqueueTask(async () => {
      await assertCanSendRequests(session);
      const undelivered = earlierWithdrawals.filter((withdrawal) =>
        getState().withdrawals.includes(withdrawal),
      );
      if (undelivered.length > 0) await refreshDocuments(session);
      for (const withdrawal of undelivered) await deliverWithdrawal(session, withdrawal);
      return sendRequest();
    });
  }

  async function deliverPendingWork() {
    const { sosRequest } = getState();
    try {
      await enqueueRequest(async () => {
        if (sosRequest) await deliverSosRequest(session, sosRequest);
        if (getState().areDocumentsStale) await refreshDocuments(session);
      });
    } catch (error) {
      if (hasPendingSosChange(getState())) updateState({ hasSosAttemptFailed: true });
      throw error;
    }
  }

  const job = createJob({
    getDueAtMs: (nowMs) => (hasPendingWork(getState()) ? nowMs : null),
    runAttempt: deliverPendingWork,
  });

  /** Applies `changes` at once and resolves when they are stored. The job delivers them. */
  async function submitChanges(changes) {
    updateState(changes);
    job.resetBackoff();
    await waitUntilPersisted();
  }

  function submitWithdrawal(withdrawal) {
    return submitChanges({ withdrawals: [...getState().withdrawals, withdrawal] });
  }

  return { job, enqueueRequest, submitChanges, submitWithdrawal };
}
