import { phoneStore } from "../phoneStore.js";
import { dialogs } from "./dialogs.js";

/** Shows the OS prompt if the permission in the store's `field` has the status `promptStatus`. */
export async function promptForPermission({
  field,
  title,
  promptStatus = "undetermined",
  allowedStatus = "granted",
  deniedStatus = "denied",
}) {
  if (phoneStore.getState()[field] !== promptStatus) return;
  const isAllowed = await dialogs.confirmAction({
    title,
    confirmLabel: "Allow",
    cancelLabel: "Don’t allow",
  });
  phoneStore.setState({ [field]: isAllowed ? allowedStatus : deniedStatus });
}

/** Returns `getPermission` and `requestPermission` for a permission that is granted or denied. */
export function createPermissionMethods({ field, title }) {
  async function getPermission() {
    const status = phoneStore.getState()[field];
    return { status, canAskAgain: status !== "denied" };
  }
  async function requestPermission() {
    await promptForPermission({ field, title });
    return getPermission();
  }
  return { getPermission, requestPermission };
}
