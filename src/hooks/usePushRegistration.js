import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { applyPushToken, refreshNotificationPermission } from "../state/pushRegistration.js";
import { logError } from "../utils/logError.js";
import { useAppStore, useIsOnline, useRuntime } from "./useRuntime.js";
import { useSession, useSessionStore } from "./useSession.js";

/** Keeps this device's push token on the account. A failure is retried on the next resume. */
export function usePushRegistration() {
  const runtime = useRuntime();
  const { store } = useSession();
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const isForeground = useAppStore((state) => state.isForeground);
  const canRegister = useSessionStore(
    (state) => state.profile !== null && state.notificationPermission?.status === "granted",
  );

  // `language` is a dependency because the Android channel names are translated.
  useEffect(() => {
    if (isForeground) refreshNotificationPermission(runtime, store).catch(logError);
  }, [runtime, store, isForeground, language]);

  useEffect(() => {
    if (!canRegister || !isOnline || !isForeground) return undefined;
    const { pushGateway } = runtime.device;
    const handleToken = (token) => applyPushToken(runtime, store, token).catch(logError);
    pushGateway.register().then(handleToken, logError);
    return pushGateway.subscribeToTokenChanges(handleToken);
  }, [runtime, store, canRegister, isOnline, isForeground]);
}
