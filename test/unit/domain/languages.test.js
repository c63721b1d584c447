import {
  isRightToLeftLanguage,
  resolveLanguage,
  SUPPORTED_LANGUAGES,
} from "../../../functions/domain/languages.js";

test.each([
  [["pt-BR", "en"], "pt"],
  [["sv-SE", "zh-Hans-CN"], "zh"],
  [["DE_at"], "de"],
  [["*"], "en"],
  [[], "en"],
])("resolveLanguage(%j) is %s", (languageTags, expectedLanguage) => {
  expect(resolveLanguage(languageTags)).toBe(expectedLanguage);
});

test("only Arabic is right-to-left", () => {
  expect(SUPPORTED_LANGUAGES.filter(isRightToLeftLanguage)).toEqual(["ar"]);
});
