import { screen } from "@testing-library/react-native";
import * as pinModule from "../../src/components/Pin.js";
import { MOM, buildFix } from "../support/records.js";
import { getButton, pressButton } from "./support/actions.js";
import { launchApp } from "./support/launchApp.js";

beforeEach(async () => {
  const logRenderError = jest.spyOn(console, "error").mockImplementation(() => {});
  const renderPin = jest.spyOn(pinModule, "default").mockImplementation(() => {
    throw new Error("Simulated render error");
  });
  await launchApp({ records: { connections: [MOM], fixes: { mom: buildFix() } } });
  renderPin.mockRestore();
  logRenderError.mockRestore();
});

test("a render error shows a message", () => {
  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
});

test("Retry after a render error restores the screen", async () => {
  await pressButton("Retry");
  expect(getButton("Ana Reyes")).toBeOnTheScreen();
});
