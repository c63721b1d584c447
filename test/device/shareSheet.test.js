import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { deleteSharedFiles, shareJsonFile, shareText } from "../../src/device/shareSheet.js";

jest.mock("expo-sharing");

afterEach(() => jest.restoreAllMocks());

test.each([
  ["sharedAction", "sent"],
  ["dismissedAction", "dismissed"],
])("%s is reported as %s, except on Android", async (action, iosResult) => {
  jest.spyOn(Share, "share").mockResolvedValue({ action });

  expect(await shareText("Join me")).toBe(Platform.select({ ios: iosResult, android: "unknown" }));
});

test("a shared file holds the value as JSON", async () => {
  let sharedText;
  shareAsync.mockImplementation(async (uri) => {
    sharedText = await new File(uri).text();
  });

  await shareJsonFile("export.json", { displayName: "李明" });

  expect(JSON.parse(sharedText)).toEqual({ displayName: "李明" });
});

test("a shared file is deleted afterwards, except on Android", async () => {
  shareAsync.mockResolvedValue();

  await shareJsonFile("export.json", {});

  expect(new File(Paths.cache, "shared", "export.json").exists).toBe(Platform.OS === "android");
});

test("deleteSharedFiles removes a remaining file", async () => {
  shareAsync.mockResolvedValue();
  await shareJsonFile("export.json", {});

  await deleteSharedFiles();

  expect(new File(Paths.cache, "shared", "export.json").exists).toBe(false);
});
