import { parsePhoneNumberFromString, validatePhoneNumberLength } from "libphonenumber-js/min";
import { normalizeInput } from "./normalizeInput.js";

const ERRORS_BY_LENGTH_RESULT = {
  INVALID_COUNTRY: "country-code",
  TOO_SHORT: "too-short",
  TOO_LONG: "too-long",
};

/** Parses a typed or pasted number for `regionCode`. Returns `{ phoneE164 }` or `{ error }`. */
export function parsePhoneNumber(input, regionCode) {
  const text = normalizeInput(input).replace(/^tel:/i, "");
  if (text === "") return { error: "required" };
  if (/\p{L}/u.test(text)) return { error: "letters" };

  const options = { defaultCountry: regionCode ?? undefined };
  const phoneNumber = parsePhoneNumberFromString(text, options);
  if (phoneNumber?.isValid()) return { phoneE164: phoneNumber.number };
  return { error: ERRORS_BY_LENGTH_RESULT[validatePhoneNumberLength(text, options)] ?? "invalid" };
}

/** The left-to-right marks keep the digit groups in order inside right-to-left text. */
export function formatPhoneNumber(phoneE164) {
  const text = parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164;
  return `\u200E${text}\u200E`;
}
