import { SUPPORTED_LANGUAGES } from "../../../functions/domain/languages.js";
import { MESSAGES } from "../../../functions/locales/index.js";
import { createI18n } from "../../../src/i18n/createI18n.js";
import {
  getTranslationEntries,
  getTranslationKeys,
  removePluralSuffix,
} from "./translationEntries.js";

// In Arabic, each of these categories has a single count, which the form may spell out.
const SINGLE_COUNT_SUFFIX = /_(zero|one|two)$/;

const findPlaceholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort();

const ENGLISH_PLACEHOLDERS = Object.fromEntries(
  getTranslationEntries("en").map(([key, text]) => [
    removePluralSuffix(key),
    findPlaceholders(text),
  ]),
);

function getExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = getTranslationKeys("en").flatMap((key) => {
    const baseKey = removePluralSuffix(key);
    return key === baseKey ? key : pluralCategories.map((category) => `${baseKey}_${category}`);
  });
  return [...new Set(keys)];
}

describe.each(SUPPORTED_LANGUAGES)("%s", (language) => {
  const entries = getTranslationEntries(language);
  const { t } = createI18n(language);

  test("has exactly the English keys, with the plural categories of the language", () => {
    expect(getTranslationKeys(language).sort()).toEqual(getExpectedKeys(language).sort());
  });

  test("has the English placeholders in every string", () => {
    for (const [key, text] of entries) {
      const mayOmitCount = language === "ar" && SINGLE_COUNT_SUFFIX.test(key);
      const isRequired = (placeholder) => !mayOmitCount || placeholder !== "{{count}}";
      const actual = findPlaceholders(text).filter(isRequired);
      const expected = ENGLISH_PLACEHOLDERS[removePluralSuffix(key)]?.filter(isRequired);

      expect({ [key]: actual }).toEqual({ [key]: expected });
    }
  });

  test("has no empty string", () => {
    expect(entries.filter(([, text]) => text.trim() === "")).toEqual([]);
  });

  test.each([
    ["visibility.note", "member.status.paused"],
    ["visibility.seesPaused", "member.status.paused"],
    ["privacy.noticeable.pause.message", "member.status.paused"],
    ["privacy.noticeable.switchOff.message", "member.status.paused"],
    ["privacy.noticeable.placeAlert.message", "visibility.title"],
    ["dialogs.removeViewer.message", "member.status.paused"],
    ["scan.message", "circle.title"],
    ["scan.message", "invite.title"],
    ["scan.message", "invite.qr.tab"],
  ])("%s quotes the label %s exactly", (messageKey, labelKey) => {
    expect(t(messageKey)).toContain(t(labelKey));
  });

  test("has the deletion label that the web page quotes", () => {
    const [, instructions] = MESSAGES[language].deletion.inApp;

    expect(instructions).toContain(t("deletion.title"));
  });
});
