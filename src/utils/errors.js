/** Returns an Error with a `code`, like the errors of the Firebase SDK. */
export function createCodedError(code, message) {
  return Object.assign(new Error(message), { code });
}

export function isPermissionDenied(error) {
  return error.code === "permission-denied";
}
