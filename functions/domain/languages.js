export const SUPPORTED_LANGUAGES = ["en", "es", "fr", "de", "pt", "ar", "hi", "zh"];
const DEFAULT_LANGUAGE = "en";

/** Returns the first supported language among `languageTags` (BCP 47, most preferred first). */
export function resolveLanguage(languageTags) {
  const languages = languageTags.map((tag) => tag.split(/[-_]/)[0].toLowerCase());
  return languages.find((language) => SUPPORTED_LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE;
}

export function isRightToLeftLanguage(language) {
  return language === "ar";
}
