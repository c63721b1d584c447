import { Alert } from "react-native";
import { confirmAction } from "../../src/device/dialogs.js";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["confirmed", ({ buttons }) => buttons[1].onPress(), true],
  ["cancelled", ({ buttons }) => buttons[0].onPress(), false],
  ["dismissed", ({ options }) => options.onDismiss(), false],
])("a confirmation resolves when it is %s", async (description, answerDialog, expectedResult) => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((title, message, buttons, options) => answerDialog({ buttons, options }));

  const result = await confirmAction({
    title: "Remove?",
    confirmLabel: "Remove",
    cancelLabel: "Cancel",
  });

  expect(result).toBe(expectedResult);
});
