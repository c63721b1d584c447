import { phoneStore, subscribeToPhoneEvent, subscribeToPhoneField } from "../phoneStore.js";
import { createPermissionMethods } from "./permissions.js";

export const pushGateway = {
  ...createPermissionMethods({
    field: "notificationPermission",
    title: "Allow Porchlight to send you notifications?",
  }),
  register: async () => phoneStore.getState().pushToken,
  subscribeToTokenChanges: (listener) => subscribeToPhoneField("pushToken", listener),
  subscribeToTaps(listener) {
    const { launchTap } = phoneStore.getState();
    if (launchTap) {
      phoneStore.setState({ launchTap: null });
      listener(launchTap);
    }
    return subscribeToPhoneEvent("notificationTap", listener);
  },
  // The preview has no notification channels and no notification tray.
  configureNotifications: async () => {},
  dismissNotifications: async () => {},
};
