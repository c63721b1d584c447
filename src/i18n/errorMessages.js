import { MAX_CONNECTIONS, MAX_OPEN_INVITES, MAX_PLACES } from "../../functions/domain/limits.js";

const REASONS_BY_ERROR_CODE = {
  "auth/email-already-in-use": "email-in-use",
  "auth/invalid-credential": "wrong-credentials",
  "auth/invalid-email": "invalid-email",
  "auth/network-request-failed": "network",
  "auth/password-does-not-meet-requirements": "weak-password",
  "auth/too-many-requests": "too-many-attempts",
  "auth/user-disabled": "account-disabled",
  "auth/user-not-found": "wrong-credentials",
  "auth/weak-password": "weak-password",
  "auth/wrong-password": "wrong-credentials",
  "deadline-exceeded": "network",
  "functions/deadline-exceeded": "network",
  // A failed fetch has code "internal" in the Functions SDK and "unknown" in lite Firestore.
  "functions/internal": "network",
  "functions/unavailable": "network",
  "location-permission-required": "position-unavailable",
  offline: "offline",
  "position-unavailable": "position-unavailable",
  unavailable: "network",
  unknown: "network",
};

const LIMITS = {
  maxConnections: MAX_CONNECTIONS,
  maxInvites: MAX_OPEN_INVITES,
  maxPlaces: MAX_PLACES,
};

/** Returns the key under `errors` that describes `error`. */
export function getErrorReason(error) {
  if (error.details?.side === "inviter") return "inviter-limit-exceeded";
  return error.details?.reason ?? REASONS_BY_ERROR_CODE[error.code] ?? "unexpected";
}

export function getReasonMessage(t, reason) {
  return t([`errors.${reason}`, "errors.unexpected"], LIMITS);
}

export function getErrorMessage(t, error) {
  return getReasonMessage(t, getErrorReason(error));
}
