import { SUPPORTED_LANGUAGES } from "../../../functions/domain/languages.js";
import { createI18n } from "../../../src/i18n/createI18n.js";
import {
  getErrorMessage,
  getErrorReason,
  getReasonMessage,
} from "../../../src/i18n/errorMessages.js";

const { t } = createI18n("en");
const ENGLISH_MESSAGES = t("errors", { returnObjects: true });

const createRefusal = (details) => ({ code: "functions/failed-precondition", details });

test.each([
  ["auth/email-already-in-use", "email-in-use"],
  ["auth/invalid-email", "invalid-email"],
  ["auth/network-request-failed", "network"],
  ["auth/password-does-not-meet-requirements", "weak-password"],
  ["auth/too-many-requests", "too-many-attempts"],
  ["auth/user-disabled", "account-disabled"],
  ["auth/weak-password", "weak-password"],
  ["deadline-exceeded", "network"],
  ["functions/deadline-exceeded", "network"],
  ["functions/internal", "network"],
  ["functions/unavailable", "network"],
  ["offline", "offline"],
  ["position-unavailable", "position-unavailable"],
  ["unavailable", "network"],
  ["unknown", "network"],
])("the error code %s has the message errors.%s", (code, reason) => {
  expect(getErrorMessage(t, { code })).toBe(ENGLISH_MESSAGES[reason]);
});

test.each(["auth/invalid-credential", "auth/user-not-found", "auth/wrong-password"])(
  "the message for %s does not reveal whether the account exists",
  (code) => {
    expect(getErrorMessage(t, { code })).toBe(ENGLISH_MESSAGES["wrong-credentials"]);
  },
);

test("details.reason takes precedence over the error code", () => {
  const error = { code: "functions/unavailable", details: { reason: "invite-expired" } };

  expect(getErrorReason(error)).toBe("invite-expired");
});

test.each([
  [{ reason: "connection-limit-exceeded", side: "self" }, "You have 50 connections"],
  [{ reason: "connection-limit-exceeded", side: "inviter" }, "They have 50 connections"],
  [{ reason: "place-limit-exceeded" }, "You have 20 places"],
  [{ reason: "invite-limit-exceeded" }, "You have 10 open invites"],
])("the message for the refusal %j contains %j", (details, expected) => {
  expect(getErrorMessage(t, createRefusal(details))).toContain(expected);
});

test.each([
  ["an error without a code", new TypeError("value is undefined")],
  ["an unknown error code", { code: "auth/unknown-code" }],
  ["an unknown refusal reason", createRefusal({ reason: "unknown-reason" })],
])("%s has the generic message", (description, error) => {
  expect(getErrorMessage(t, error)).toBe(ENGLISH_MESSAGES.unexpected);
});

test.each(SUPPORTED_LANGUAGES)("getReasonMessage fills every placeholder in %s", (language) => {
  const i18n = createI18n(language);

  for (const reason of Object.keys(ENGLISH_MESSAGES)) {
    expect(getReasonMessage(i18n.t, reason)).not.toContain("{{");
  }
});
