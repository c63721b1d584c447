import {
  buildInviteLink,
  formatInviteCode,
  parseInviteCode,
  parseInviteLink,
} from "../../../functions/domain/inviteCode.js";

const CODE = "K7QM4XPD";

describe("parseInviteCode", () => {
  test.each([
    " k7qm-4xpd ",
    "K7QM 4XPD",
    "K7QM–4XPD",
    "\u2066K7QM 4XPD\u2069",
    "Ｋ７ＱＭ４ＸＰＤ",
    "K٧QM۴XPD",
    "porchlight://i/K7QM4XPD",
    "Join my circle on Porchlight: https://example.com/i/K7QM4XPD. Or enter K7QM 4XPD.",
    "加入我的圈子：https://example.com/i/K7QM4XPD，谢谢",
  ])("reads %j", (input) => {
    expect(parseInviteCode(input)).toEqual({ code: CODE });
  });

  test.each(["0", "O", "1", "I"])("names the ambiguous character %s", (character) => {
    expect(parseInviteCode(`k7qm4xp${character.toLowerCase()}`)).toEqual({
      error: "ambiguous-character",
      character,
    });
  });

  test.each([
    [" - ", { error: "required" }],
    ["K7QM4XP", { error: "length" }],
    ["K7QM4XPDD", { error: "length" }],
    ["https://example.com/i/K7QM", { error: "length" }],
    ["K7QM4XP💖", { error: "invalid-character", character: "💖" }],
  ])("refuses %j", (input, expectedResult) => {
    expect(parseInviteCode(input)).toEqual(expectedResult);
  });
});

describe("parseInviteLink", () => {
  test.each([
    "porchlight://i/K7QM4XPD",
    "https://example.com/prefix/i/k7qm4xpd/",
    "https://example.com/i/K7QM4XPD?source=sms",
  ])("reads %s", (url) => {
    expect(parseInviteLink(url)).toBe(CODE);
  });

  test.each([
    CODE,
    "WIFI:S:Home;;",
    "https://example.com/menu",
    "https://example.com/i/K7QM4XPD/more",
    "https://example.com/i/K7QM4XP0",
  ])("returns null for %s", (url) => {
    expect(parseInviteLink(url)).toBeNull();
  });
});

test("formatInviteCode makes two groups", () => {
  expect(formatInviteCode(CODE)).toBe("K7QM 4XPD");
});

test.each(["https://example.com", "https://example.com/"])(
  "buildInviteLink extends %s",
  (baseUrl) => {
    expect(buildInviteLink(baseUrl, CODE)).toBe("https://example.com/i/K7QM4XPD");
  },
);
