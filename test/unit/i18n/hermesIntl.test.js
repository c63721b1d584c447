import { SUPPORTED_LANGUAGES } from "../../../functions/domain/languages.js";
import { HOUR_MS } from "../../../functions/domain/time.js";

const INTL_APIS_MISSING_IN_HERMES = [
  "PluralRules",
  "RelativeTimeFormat",
  "ListFormat",
  "Segmenter",
];
const NativePluralRules = Intl.PluralRules;

// Jest gives each test file its own Intl object, so the APIs need no restoring.
for (const name of INTL_APIS_MISSING_IN_HERMES) delete Intl[name];

// An import would be hoisted above the deletion, and the polyfill would find the native API.
const { createFormatters } = require("../../../src/i18n/createFormatters.js");
const { createI18n } = require("../../../src/i18n/createI18n.js");

const { t } = createI18n("ar");
const formatters = createFormatters(t, "ar", { languageTags: ["ar-EG"] });

test.each([
  [0, "لا أحد"],
  [1, "شخص واحد"],
  [2, "شخصان"],
  [3, "3 أشخاص"],
  [10, "10 أشخاص"],
  [11, "11 شخصًا"],
  [99, "99 شخصًا"],
  [100, "100 شخص"],
  [103, "103 أشخاص"],
])("Arabic has the correct plural form for count=%i", (count, expected) => {
  expect(t("map.peopleCount", { count })).toBe(expected);
});

test.each(SUPPORTED_LANGUAGES)("the polyfill selects the native categories for %s", (language) => {
  // The app shows no count above 999. The polyfill omits "many" for millions in es, fr and pt.
  const counts = [...Array(1000).keys()];
  const selectCategories = (rules) => counts.map((count) => rules.select(count));

  expect(selectCategories(new Intl.PluralRules(language))).toEqual(
    selectCategories(new NativePluralRules(language)),
  );
});

test("formatAge needs no Intl.RelativeTimeFormat", () => {
  expect(formatters.formatAge(0, 2 * HOUR_MS)).toBe("قبل ساعتين");
});

test("formatList needs no Intl.ListFormat", () => {
  expect(formatters.formatList(["مريم", "علي"])).toBe("مريم، علي");
});
