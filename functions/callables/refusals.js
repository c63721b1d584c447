import { HttpsError } from "firebase-functions/https";

const ERROR_CODES = {
  "invalid-input": "invalid-argument",
  "not-signed-in": "unauthenticated",
  "account-deleted": "unauthenticated",
  "profile-not-found": "failed-precondition",
  "invite-not-found": "not-found",
  "invite-expired": "failed-precondition",
  "invite-used": "failed-precondition",
  "already-connected": "already-exists",
  "not-connected": "failed-precondition",
  "place-not-found": "not-found",
  "connection-limit-exceeded": "resource-exhausted",
  "place-limit-exceeded": "resource-exhausted",
  "invite-limit-exceeded": "resource-exhausted",
  "rate-limited": "resource-exhausted",
};

/** Returns the error with which a callable refuses. The app translates `details.reason`. */
export function createRefusal(reason, details = {}) {
  return new HttpsError(ERROR_CODES[reason], `Request refused: ${reason}`, { reason, ...details });
}
