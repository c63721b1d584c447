import { verifySignIn } from "../services/authService.js";
import { registerPushToken, unregisterPushToken } from "../services/pushTokenService.js";

/** Android needs its channels before it can ask for the permission or issue a token. */
function configureNotifications({ device, i18n }) {
  return device.pushGateway.configureNotifications({
    alerts: i18n.t("alerts.title"),
    sos: i18n.t("sos.title"),
  });
}

/** Makes `token` this device's push token on the account, replacing its previous token. */
export async function applyPushToken({ firebase }, store, token) {
  const { profile, pushToken: previousToken } = store.getState();
  if (previousToken && previousToken !== token) await unregisterPushToken(firebase, previousToken);
  // Stored before it is registered, so that sign-out removes it even if the response is lost.
  store.setState({ pushToken: token });
  // A new sign-in always registers: a password reset invalidates tokens that are still listed.
  if (previousToken === token && profile.pushTokens.includes(token)) return;
  // A password change removes this token while the ID token is still valid. It must not return.
  await verifySignIn(firebase);
  await registerPushToken(firebase, token);
}

export async function refreshNotificationPermission(runtime, store) {
  await configureNotifications(runtime);
  store.setState({ notificationPermission: await runtime.device.pushGateway.getPermission() });
}

export async function requestNotificationPermission(runtime, store) {
  await configureNotifications(runtime);
  store.setState({ notificationPermission: await runtime.device.pushGateway.requestPermission() });
}
