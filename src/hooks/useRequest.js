import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../i18n/errorMessages.js";
import { assertOnline } from "../state/appStore.js";
import { showErrorToast } from "../utils/toasts.js";
import { useRuntime } from "./useRuntime.js";

/**
 * Wraps a user action that needs the network. `sendRequest` ignores a call while one is running,
 * and never rejects: `onError(message, error)` receives a failure, by default as a toast.
 */
export function useRequest(request, onError = showErrorToast) {
  const { t } = useTranslation();
  const { appStore } = useRuntime();
  const [isBusy, setIsBusy] = useState(false);
  const isBusyRef = useRef(false);

  async function sendRequest(...args) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      assertOnline(appStore);
      await request(...args);
    } catch (error) {
      onError(getErrorMessage(t, error), error);
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return [sendRequest, isBusy];
}
