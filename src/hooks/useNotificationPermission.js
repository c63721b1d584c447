import { requestNotificationPermission } from "../state/pushRegistration.js";
import { useRuntime } from "./useRuntime.js";
import { useSession, useSessionStore } from "./useSession.js";

export function useNotificationPermission() {
  const runtime = useRuntime();
  const { store } = useSession();
  const permission = useSessionStore((state) => state.notificationPermission);
  const areNotificationsOff = permission !== null && permission.status !== "granted";

  function changeNotificationPermission() {
    return areNotificationsOff && permission.canAskAgain
      ? requestNotificationPermission(runtime, store)
      : runtime.device.links.openSystemSettings();
  }

  return { areNotificationsOff, changeNotificationPermission };
}
