/** Converts full-width characters, and drops padding and the invisible marks of pasted text. */
export function normalizeInput(text) {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim();
}
