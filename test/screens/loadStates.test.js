import { screen } from "@testing-library/react-native";
import { buildError, buildPlace } from "../support/records.js";
import { getButton, pressButton, runAction } from "./support/actions.js";
import { openScreen } from "./support/launchApp.js";

describe.each([
  ["Map", [], "connections", "No one is sharing yet — invite someone"],
  ["Circle", ["Circle"], "connections", "No one in your circle yet"],
  ["Places", ["Places"], "places", "No places yet"],
  ["Alerts", ["Alerts"], "newestEvents", "No alerts yet"],
  ["SOS", ["SOS"], "connections", "No one to alert yet"],
  ["Who can see me", ["Settings", "Who can see me"], "connections", "No one can see you"],
])("%s", (title, path, recordName, emptyText) => {
  test("shows a skeleton, and not the empty state, while it loads", async () => {
    await openScreen(path, { records: { [recordName]: undefined } });
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
    expect(screen.queryByText(emptyText)).not.toBeOnTheScreen();
  });

  test("reaches the empty state on Retry after an error", async () => {
    const { backend } = await openScreen(path, {
      records: { [recordName]: buildError("unknown") },
    });
    await runAction(() => backend.setRecords({ [recordName]: [] }));
    await pressButton("Retry");
    expect(screen.getByText(emptyText)).toBeOnTheScreen();
  });

  test("says that it is offline if it has no stored data", async () => {
    await openScreen(path, { records: { [recordName]: undefined }, isOnline: false });
    expect(screen.getByText("You’re offline. Connect and try again.")).toBeOnTheScreen();
  });
});

test("a listener that fails after loading leaves its data under a notice", async () => {
  const { backend } = await openScreen(["Places"], { records: { places: [buildPlace()] } });
  await runAction(() => backend.setRecords({ places: buildError("resource-exhausted") }));
  expect(screen.getByText("Couldn’t update this")).toBeOnTheScreen();
  expect(getButton("Home")).toBeOnTheScreen();
});
