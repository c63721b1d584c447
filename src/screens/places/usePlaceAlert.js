import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useSessionStore } from "../../hooks/useSession.js";
import { getErrorMessage } from "../../i18n/errorMessages.js";
import { setPlaceAlert } from "../../services/placeService.js";
import { assertOnline } from "../../state/appStore.js";
import { createSerialQueue } from "../../utils/serialQueue.js";
import { showErrorToast } from "../../utils/toasts.js";

const NO_ALERT = { onArrive: false, onLeave: false };

/**
 * Returns `[alert, setDirection]`. A change shows at once and reverts if it fails. Each request
 * carries both directions, so requests run in sequence and quick changes cannot be reordered.
 */
export function usePlaceAlert(placeId, memberId) {
  const { t } = useTranslation();
  const { appStore, firebase } = useRuntime();
  const savedAlert = useSessionStore(
    ({ placeAlerts }) =>
      placeAlerts?.find((alert) => alert.placeId === placeId && alert.memberId === memberId) ??
      NO_ALERT,
  );
  const [draft, setDraft] = useState(null);
  const [requestQueue] = useState(createSerialQueue);

  const matchesSavedAlert = (alert) =>
    alert.onArrive === savedAlert.onArrive && alert.onLeave === savedAlert.onLeave;
  if (draft?.isSaved && matchesSavedAlert(draft)) setDraft(null);

  async function saveDraft(nextDraft) {
    const replaceDraft = (value) =>
      setDraft((current) => (current === nextDraft ? value : current));
    try {
      assertOnline(appStore);
      await setPlaceAlert(firebase, { placeId, memberId, ...nextDraft });
      replaceDraft({ ...nextDraft, isSaved: true });
    } catch (error) {
      replaceDraft(null);
      showErrorToast(getErrorMessage(t, error));
    }
  }

  function setDirection(direction, isEnabled) {
    const { onArrive, onLeave } = draft ?? savedAlert;
    const nextDraft = { onArrive, onLeave, [direction]: isEnabled };
    setDraft(nextDraft);
    requestQueue.enqueueTask(() => saveDraft(nextDraft));
  }

  return [draft ?? savedAlert, setDirection];
}
