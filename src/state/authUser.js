import { subscribeToAuthUser } from "../services/authService.js";

/**
 * Calls `onChange(user, { isResultTrusted })` from the app's first time in the foreground. Auth
 * reads secure storage once per launch, and in a background launch that read can fail, so the first
 * result of such a launch is not trusted. Returns the stop function.
 */
export function watchAuthUser({ device, firebase, isBackgroundLaunch }, onChange) {
  let isResultTrusted = !isBackgroundLaunch;
  let unsubscribeFromAuth;

  function handleUser(user) {
    onChange(user, { isResultTrusted });
    isResultTrusted = true;
  }

  function subscribeIfForeground(isForeground) {
    if (isForeground) unsubscribeFromAuth ??= subscribeToAuthUser(firebase, handleUser);
  }

  subscribeIfForeground(device.appState.isForeground());
  const unsubscribeFromAppState = device.appState.subscribeToForeground(subscribeIfForeground);
  return () => {
    unsubscribeFromAppState();
    unsubscribeFromAuth?.();
  };
}
