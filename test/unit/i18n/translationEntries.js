import { createI18n } from "../../../src/i18n/createI18n.js";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(node, keyPrefix = "") {
  return Object.entries(node).flatMap(([name, child]) =>
    typeof child === "string"
      ? [[keyPrefix + name, child]]
      : flattenEntries(child, `${keyPrefix}${name}.`),
  );
}

/** Returns the `[key, text]` pairs that `createI18n` registers for `language`, with dotted keys. */
export function getTranslationEntries(language) {
  return flattenEntries(createI18n(language).getResourceBundle(language, "translation"));
}

export function getTranslationKeys(language) {
  return getTranslationEntries(language).map(([key]) => key);
}

export function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX, "");
}
