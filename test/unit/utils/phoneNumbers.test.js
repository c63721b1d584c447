import { formatPhoneNumber, parsePhoneNumber } from "../../../src/utils/phoneNumbers.js";

describe("parsePhoneNumber", () => {
  test.each([
    ["(415) 555-0132", "US", "+14155550132"],
    ["415.555.0132", "US", "+14155550132"],
    ["+44 (0)20 7946 0958", "US", "+442079460958"],
    ["0044 20 7946 0958", "DE", "+442079460958"],
    ["\u202A+1 415\u2011555\u20110132\u202C", "DE", "+14155550132"],
    ["＋１ ４１５ ５５５ ０１３２", "CN", "+14155550132"],
    ["٠٥٠١٢٣٤٥٦٧", "SA", "+966501234567"],
    ["tel:+14155550132", null, "+14155550132"],
  ])("converts %j in region %s to E.164", (input, regionCode, expected) => {
    expect(parsePhoneNumber(input, regionCode)).toEqual({ phoneE164: expected });
  });

  test.each([
    ["  ", "US", "required"],
    ["12ab", "US", "letters"],
    ["415 555", "US", "too-short"],
    ["+1 415 555 0132 99999", "US", "too-long"],
    ["415 555 0132", null, "country-code"],
    ["000 000 0000", "US", "invalid"],
  ])("rejects %j in region %s as %s", (input, regionCode, expected) => {
    expect(parsePhoneNumber(input, regionCode)).toEqual({ error: expected });
  });
});

test("formatPhoneNumber groups the digits", () => {
  expect(formatPhoneNumber("+14155550132")).toContain("+1 415 555 0132");
});
