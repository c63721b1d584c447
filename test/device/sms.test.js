import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { composeMessage } from "../../src/device/sms.js";

jest.mock("expo-sms");
jest.mock("../../src/utils/logError.js");

test.each([
  ["sent", "sent"],
  ["cancelled", "dismissed"],
  ["unknown", "unknown"],
])("the composer's %s is reported as %s", async (result, expectedResult) => {
  isAvailableAsync.mockResolvedValue(true);
  sendSMSAsync.mockResolvedValue({ result });

  expect(await composeMessage("+14155550132", "Join me")).toBe(expectedResult);
});

test.each([false, true])(
  "SMS is unavailable with no composer (isAvailable=%p)",
  async (isAvailable) => {
    isAvailableAsync.mockResolvedValue(isAvailable);
    sendSMSAsync.mockRejectedValue(new Error("No messaging app"));

    expect(await composeMessage("+14155550132", "Join me")).toBe("unavailable");
  },
);
