import {
  countCharacters,
  getInitials,
  getNameError,
  normalizeText,
} from "../../../functions/domain/text.js";

test.each([
  ["collapses whitespace", " Mum \t\n and\u00A0Dad ", "Mum and Dad"],
  ["composes accents", "Jose\u0301", "José"],
  ["drops control characters", "A\u0000 \u0007 B", "A B"],
  ["drops bidi overrides", "\u202Emoc\u2069", "moc"],
  ["drops a lone surrogate", "A\uD83D", "A"],
  ["keeps joined emoji", "👨‍👩‍👧", "👨‍👩‍👧"],
  ["keeps placeholder syntax", "{{name}} $t(x)", "{{name}} $t(x)"],
])("normalizeText %s", (title, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test("countCharacters counts code points", () => {
  expect(countCharacters("💖✨李")).toBe(3);
});

test.each([
  ["", "required"],
  [" \u200D\u3164 ", "required"],
  ["💖✨", null],
  [" abc ", null],
  ["💖💖💖", null],
  ["abcd", "too-long"],
])("getNameError(%j, 3) is %s", (text, expectedError) => {
  expect(getNameError(text, 3)).toBe(expectedError);
});

test.each([
  ["maya rivera", "MR"],
  ["Ana María de la Cruz", "AC"],
  ["Grandma", "G"],
  ["(Mum) &", "M"],
  ["李明", "李"],
  ["💖✨", "💖"],
  ["👨‍👩‍👧 🇩🇪", "👨‍👩‍👧🇩🇪"],
  ["👍🏽", "👍🏽"],
  ["किरण राव", "किरा"],
  ["ßen ßo", "ßß"],
  ["...", "."],
  ["", ""],
])("getInitials(%j) is %j", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
