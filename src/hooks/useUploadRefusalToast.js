import { useEffect } from "react";
import { showErrorToast } from "../utils/toasts.js";
import { useRuntime, useTrackerStore } from "./useRuntime.js";

/** Shows one toast when the server starts refusing uploads, however many retries follow. */
export function useUploadRefusalToast() {
  const { i18n } = useRuntime();
  const isRefused = useTrackerStore((state) => state.uploadError === "refused");
  useEffect(() => {
    if (isRefused) showErrorToast(i18n.t("sharing.uploadRefused"));
  }, [i18n, isRefused]);
}
