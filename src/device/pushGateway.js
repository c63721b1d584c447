import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { toPermission } from "./permissions.js";

/** The prefix tells the server whether `data` is an APNs or an FCM token. */
const formatToken = ({ type, data }) => `${type}:${data}`;

export async function getPermission() {
  return toPermission(await Notifications.getPermissionsAsync());
}

export async function requestPermission() {
  return toPermission(await Notifications.requestPermissionsAsync());
}

/** `channelNames` is `{ alerts, sos }`, as shown in Android's notification settings. */
export async function configureNotifications(channelNames) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Without the sound, Android shows no banner either.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync("alerts", {
    name: channelNames.alerts,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync("sos", {
    name: channelNames.sos,
    importance: Notifications.AndroidImportance.MAX,
  });
}

export async function register() {
  return formatToken(await Notifications.getDevicePushTokenAsync());
}

export function subscribeToTokenChanges(onToken) {
  const subscription = Notifications.addPushTokenListener((token) => onToken(formatToken(token)));
  return () => subscription.remove();
}

/** Calls `onTap` once for each tapped notification, including one that launched the app. */
export function subscribeToTaps(onTap) {
  let lastIdentifier;

  function handleResponse({ notification }) {
    const { identifier, content } = notification.request;
    Notifications.clearLastNotificationResponse();
    // The tap that launches the app can arrive both as the last response and as an event.
    if (identifier === lastIdentifier) return;
    lastIdentifier = identifier;
    if (content.data?.type) onTap({ type: content.data.type, memberId: content.data.memberId });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function dismissNotifications() {
  return Notifications.dismissAllNotificationsAsync();
}
