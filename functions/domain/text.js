// Control characters, lone surrogates, zero-width space, and bidi embeddings, overrides and
// isolates. Joiners (U+200C, U+200D) remain, because emoji and several scripts need them.
const DISALLOWED_CHARACTERS = /[\p{Cc}\p{Cs}\u200B\u202A-\u202E\u2066-\u2069]/gu;

const INVISIBLE_TEXT = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

// A flag, or a base character with its marks, skin tone, tags and joined characters. This
// approximates a grapheme cluster, because Hermes has no Intl.Segmenter.
const FIRST_GRAPHEME =
  /\p{Regional_Indicator}{2}|[^\p{P}\p{Cf}](?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D.)*/u;

/** Returns `text` in NFC, trimmed, with single spaces and no control or bidi-override characters. */
export function normalizeText(text) {
  return text
    .replace(/\s/g, " ")
    .replace(DISALLOWED_CHARACTERS, "")
    .replace(/ +/g, " ")
    .trim()
    .normalize("NFC");
}

/** Returns the number of code points in `text`, which is the unit that firestore.rules limits. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Returns "required", "too-long", or null if the normalized `text` is a valid name. */
export function getNameError(text, maxLength) {
  const name = normalizeText(text);
  if (INVISIBLE_TEXT.test(name)) return "required";
  return countCharacters(name) > maxLength ? "too-long" : null;
}

function capitalizeGrapheme(grapheme) {
  const upperCase = grapheme.toUpperCase();
  // Some letters expand to two, such as "ß" to "SS".
  return upperCase.length === grapheme.length ? upperCase : grapheme;
}

/** Returns the first character of the first and last words of `name`, skipping punctuation. */
export function getInitials(name) {
  const normalizedName = normalizeText(name);
  const graphemes = normalizedName.split(" ").flatMap((word) => word.match(FIRST_GRAPHEME) ?? []);
  if (graphemes.length === 0) return Array.from(normalizedName)[0] ?? "";
  const [firstGrapheme, ...otherGraphemes] = graphemes;
  return [firstGrapheme, ...otherGraphemes.slice(-1)].map(capitalizeGrapheme).join("");
}
