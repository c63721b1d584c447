import { selectionAsync } from "expo-haptics";
import { playSelection } from "../../src/device/haptics.js";

jest.mock("expo-haptics");
jest.mock("../../src/utils/logError.js");

test("a failing haptic does not reject", async () => {
  selectionAsync.mockRejectedValue(new Error("No vibrator"));

  await expect(playSelection()).resolves.toBeUndefined();
});
