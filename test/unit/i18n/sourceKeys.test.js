import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { getTranslationKeys, removePluralSuffix } from "./translationEntries.js";

const SOURCE_DIRECTORY = path.resolve(__dirname, "../../../src");
const SOURCE_TEXT = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith(".js"))
  .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"))
  .join("\n");

const ENGLISH_KEYS = new Set(getTranslationKeys("en").map(removePluralSuffix));

const findCaptures = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]);

function expectEnglishKeys(keys) {
  expect(keys).not.toHaveLength(0);
  expect(keys.filter((key) => !ENGLISH_KEYS.has(key))).toEqual([]);
}

test("every literal key passed to t() exists in English", () => {
  // The argument text is searched as a whole, since it can be a conditional or an array of keys.
  const keys = findCaptures(SOURCE_TEXT, /\bt\(([^)]*)/g).flatMap((argumentText) =>
    findCaptures(argumentText, /"(\w+\.[\w.-]+)"/g),
  );

  expectEnglishKeys(keys);
});

test("every titleKey of a route exists in English", () => {
  expectEnglishKeys(findCaptures(SOURCE_TEXT, /\btitleKey: "(.+?)"/g));
});

test("every dialog passed to confirmAction() has a title, message and label in English", () => {
  const keys = findCaptures(SOURCE_TEXT, /\bconfirmAction\(\s*"(.+?)"/g).flatMap((keyPrefix) =>
    ["title", "message", "confirm"].map((name) => `${keyPrefix}.${name}`),
  );

  expectEnglishKeys(keys);
});
