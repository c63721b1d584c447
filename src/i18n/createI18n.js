// Hermes has no Intl.PluralRules, and without it i18next knows only "one" and "other".
import "intl-pluralrules";
import { createInstance } from "i18next";
import ar from "./locales/ar.json" with { type: "json" };
import de from "./locales/de.json" with { type: "json" };
import en from "./locales/en.json" with { type: "json" };
import es from "./locales/es.json" with { type: "json" };
import fr from "./locales/fr.json" with { type: "json" };
import hi from "./locales/hi.json" with { type: "json" };
import pt from "./locales/pt.json" with { type: "json" };
import zh from "./locales/zh.json" with { type: "json" };

const TRANSLATIONS = { ar, de, en, es, fr, hi, pt, zh };

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: "en",
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([code, translation]) => [code, { translation }]),
    ),
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
