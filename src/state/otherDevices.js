import { registerPushToken, unregisterPushToken } from "../services/pushTokenService.js";

/** Ends what the user's other devices do for the account: reporting location, and push. */
export async function disconnectOtherDevices({ firebase, tracker }, store) {
  if (tracker.store.getState().sharingStatus === "otherDevice") await tracker.pauseSharing();
  const { profile, pushToken } = store.getState();
  const otherTokens = profile.pushTokens.filter((token) => token !== pushToken);
  await Promise.all(otherTokens.map((token) => unregisterPushToken(firebase, token)));
  // The password change invalidated this device's registration too.
  if (pushToken) await registerPushToken(firebase, pushToken);
}
