import { getNameError } from "../../functions/domain/text.js";
import { normalizeInput } from "./normalizeInput.js";

export const MIN_PASSWORD_LENGTH = 8;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function normalizeEmail(email) {
  return normalizeInput(email).toLowerCase();
}

// Each function below returns a react-hook-form validator: true, or the message to show.

export function createEmailValidator(t) {
  return (email) => EMAIL_PATTERN.test(normalizeEmail(email)) || t("errors.invalid-email");
}

export function createPasswordValidator(t) {
  return (password) => password !== "" || t("validation.passwordRequired");
}

export function createNewPasswordValidator(t) {
  return (password) =>
    password.length >= MIN_PASSWORD_LENGTH ||
    t("validation.passwordTooShort", { minLength: MIN_PASSWORD_LENGTH });
}

export function createNameValidator(t, maxLength, { isOptional = false } = {}) {
  return (name) => {
    const error = getNameError(name, maxLength);
    if (error === null || (error === "required" && isOptional)) return true;
    return t(`validation.name.${error}`, { maxLength });
  };
}
