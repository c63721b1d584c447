import { findDevelopmentSources } from "../../../scripts/findDevelopmentSources.js";

test("reports sources in dev/ and test/", () => {
  const sources = ["/App.js", "/dev/phone.js", "/test/support/fakeDevice.js"];
  expect(findDevelopmentSources(sources)).toEqual(["/dev/phone.js", "/test/support/fakeDevice.js"]);
});

test("ignores a package's own dev directory", () => {
  expect(findDevelopmentSources(["/App.js", "/node_modules/library/dev/index.js"])).toEqual([]);
});

test("throws on paths that are not relative to the root", () => {
  expect(() => findDevelopmentSources(["/project/App.js", "/project/dev/phone.js"])).toThrow(
    "not relative to the root",
  );
});
