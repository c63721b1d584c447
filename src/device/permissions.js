/** Keeps the fields of an Expo permission response that the app uses. */
export function toPermission({ status, canAskAgain }) {
  return { status, canAskAgain };
}
