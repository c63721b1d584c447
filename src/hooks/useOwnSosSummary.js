import { useTranslation } from "react-i18next";
import { SOS_DURATION_MS } from "../../functions/domain/limits.js";
import { MINUTE_MS } from "../../functions/domain/time.js";
import { joinDetails } from "../utils/joinDetails.js";
import { useNowMs, useTrackerStore } from "./useRuntime.js";

function selectIsLocationUpdating({ ownPosition, permission, uploadError }) {
  return ownPosition !== null && permission?.areServicesEnabled && uploadError === null;
}

/** Returns `{ title, message }` for the state of the user's own SOS, or null if there is none. */
export function useOwnSosSummary() {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { status, hasFailedAttempt, endsAtMs } = useTrackerStore((state) => state.sos);
  const isLocationUpdating = useTrackerStore(selectIsLocationUpdating);
  if (status === "idle") return null;

  if (status === "active") {
    const count = Math.max(1, Math.ceil(Math.min(endsAtMs - nowMs, SOS_DURATION_MS) / MINUTE_MS));
    const locationState = isLocationUpdating
      ? t("sos.active.sharingLocation")
      : t("notices.uploadRefused.title");
    return {
      title: t("sos.active.title"),
      message: joinDetails(locationState, t("sos.active.timeLeft", { count })),
    };
  }
  const state = status === "sending" && hasFailedAttempt ? "retrying" : status;
  return { title: t(`sos.${state}.title`), message: t(`sos.${state}.message`) };
}
