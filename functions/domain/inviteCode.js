export const INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
export const INVITE_CODE_LENGTH = 8;

const AMBIGUOUS_CHARACTERS = "0O1I";
const LINK_IN_TEXT = /(?:https?:\/\/\S+?|porchlight:\/{1,2})\/i\/([a-z0-9]+)/i;
const WHOLE_LINK = new RegExp(`^${LINK_IN_TEXT.source}/?(?:[?#].*)?$`, "i");

// Whitespace, dashes, and the invisible direction marks that copying from a message can add.
const SEPARATORS = /[\s\-\u200B\u200E-\u2015\u202A-\u202E\u2066-\u2069\u2212]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

// In both Arabic-Indic ranges, the last hexadecimal digit of the code point is the digit's value.
function toAsciiDigit(digit) {
  return String(digit.charCodeAt(0) % 16);
}

function parseTypedCode(text) {
  const code = text
    .normalize("NFKC")
    .replace(SEPARATORS, "")
    .replace(ARABIC_INDIC_DIGITS, toAsciiDigit)
    .toUpperCase();
  if (code === "") return { error: "required" };

  const character = Array.from(code).find((candidate) => !INVITE_CODE_ALPHABET.includes(candidate));
  if (character) {
    const isAmbiguous = AMBIGUOUS_CHARACTERS.includes(character);
    return { error: isAmbiguous ? "ambiguous-character" : "invalid-character", character };
  }
  return code.length === INVITE_CODE_LENGTH ? { code } : { error: "length" };
}

/**
 * Parses a typed code, an invite link, or a message that contains an invite link.
 * Returns `{ code }`, or `{ error, character? }` where `error` is "required", "length",
 * "ambiguous-character" or "invalid-character".
 */
export function parseInviteCode(input) {
  return parseTypedCode(input.match(LINK_IN_TEXT)?.[1] ?? input);
}

/** Returns the code in the invite link `url`, or null if `url` is anything else. */
export function parseInviteLink(url) {
  const match = url.trim().match(WHOLE_LINK);
  return match ? (parseTypedCode(match[1]).code ?? null) : null;
}

/** Returns `code` in two groups for display, such as "K7QM 4XPD". */
export function formatInviteCode(code) {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}

export function buildInviteLink(baseUrl, code) {
  return `${baseUrl.replace(/\/$/, "")}/i/${code}`;
}
