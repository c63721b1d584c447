import { screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { MINUTE_MS } from "../../functions/domain/time.js";
import * as listRowModule from "../../src/components/ListRow.js";
import * as pinModule from "../../src/components/Pin.js";
import {
  DAD,
  MOM,
  NOW_MS,
  PAUSED_MOM,
  buildConnection,
  buildError,
  buildFix,
  buildList,
  buildPlace,
} from "../support/records.js";
import {
  advanceTime,
  emitEvent,
  getButton,
  getMemberDetail,
  pressAndroidBackButton,
  pressButton,
  queryButton,
  runAction,
} from "./support/actions.js";
import { fitCoordinates } from "./support/fakeViews.js";
import { launchApp } from "./support/launchApp.js";

const getPin = () => screen.getByTestId("pin-mom");
const getRow = (name) => within(screen.getByTestId("member-list")).getByRole("button", { name });
const openDetail = (name = "Ana Reyes") => emitEvent(getRow(name), "press");
const setFixes = ({ backend }, fixes) => runAction(() => backend.setRecords({ fixes }));

function launchWithFix(fixOverrides, { records, ...options } = {}) {
  return launchApp({ ...options, records: { fixes: { mom: buildFix(fixOverrides) }, ...records } });
}

describe("pin", () => {
  test("shows the initials, the age and the battery", async () => {
    await launchWithFix();
    expect(getPin()).toHaveAccessibleName("Ana Reyes, 2 min ago, Battery 56%");
    expect(within(getPin()).getByText("AR", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test.each([
    ["an unavailable battery level", { batteryPct: undefined }, "Ana Reyes, 2 min ago"],
    ["an empty battery", { batteryPct: 0 }, "Ana Reyes, 2 min ago, Battery 0%"],
    ["a future time", { recordedAtMs: NOW_MS + 4 * MINUTE_MS }, "Ana Reyes, Now, Battery 56%"],
  ])("describes %s", async (title, fix, expectedName) => {
    await launchWithFix(fix);
    expect(getPin()).toHaveAccessibleName(expectedName);
  });

  test("advances its age without a snapshot", async () => {
    await launchWithFix();
    await advanceTime(3 * MINUTE_MS);
    expect(getPin()).toHaveTextContent(/5 min ago/);
  });

  test('says "Last seen" only after 30 minutes', async () => {
    await launchWithFix({ recordedAtMs: NOW_MS - 30 * MINUTE_MS });
    expect(getPin()).not.toHaveTextContent(/Last seen/);
    await advanceTime(MINUTE_MS);
    expect(getPin()).toHaveTextContent(/Last seen/);
  });

  test("shows the nickname", async () => {
    await launchWithFix({}, { records: { connections: [{ ...MOM, nickname: "💖✨" }] } });
    expect(getPin()).toHaveTextContent(/💖✨/);
  });

  test("disappears when its listener is denied", async () => {
    const app = await launchWithFix();
    await setFixes(app, { mom: buildError("permission-denied") });
    expect(screen.queryByTestId("pin-mom")).not.toBeOnTheScreen();
  });

  test("at a shared address counts its stale members", async () => {
    const staleFix = buildFix({ recordedAtMs: NOW_MS - 31 * MINUTE_MS });
    await launchApp({ records: { fixes: { mom: buildFix(), dad: staleFix } } });
    expect(screen.getByTestId("group-pin")).toHaveTextContent(/1 not live/);
  });

  test.each(["Ana Reyes", "Luis Reyes"])("at a shared address leads to %s", async (name) => {
    const connections = [MOM, DAD, buildConnection("kim", "Kim Lee")];
    await launchApp({ records: { connections, fixes: { mom: buildFix(), dad: buildFix() } } });
    await pressButton("Ana Reyes, Luis Reyes");
    expect(queryButton("Kim Lee")).not.toBeOnTheScreen();
    await openDetail(name);
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  });
});

test("one fix among 50 members renders one pin and one row", async () => {
  const renderPin = jest.spyOn(pinModule, "default");
  const renderRow = jest.spyOn(listRowModule, "default");
  const connections = buildList(50, (index) => buildConnection(`m${index}`, `Member${index}`));
  const fixes = Object.fromEntries(
    connections.map(({ memberId }, index) => [memberId, buildFix({ lat: 40 + index / 100 })]),
  );
  const app = await launchApp({ records: { connections, fixes } });
  expect(screen.getAllByTestId(/^pin-/)).toHaveLength(50);
  jest.clearAllMocks();

  await setFixes(app, { ...fixes, m7: { ...fixes.m7, lng: -75.001, recordedAtMs: NOW_MS } });

  expect(renderPin.mock.calls.map(([props]) => props.name)).toEqual(["Member7"]);
  expect(renderRow.mock.calls.map(([props]) => props.title)).toEqual(["Member7"]);
  renderPin.mockRestore();
  renderRow.mockRestore();
});

describe("camera", () => {
  test("is not refitted when a member moves", async () => {
    const app = await launchWithFix();
    fitCoordinates.mockClear();
    await setFixes(app, { mom: buildFix({ lat: 41 }) });
    expect(fitCoordinates).not.toHaveBeenCalled();
  });

  test('fits the members and the user on "Show everyone"', async () => {
    await launchWithFix({ lat: 41 });
    fitCoordinates.mockClear();
    await pressButton("Show everyone");
    const latitudes = fitCoordinates.mock.lastCall[0].map(({ lat }) => lat);
    expect(Math.min(...latitudes)).toBeCloseTo(40);
    expect(Math.max(...latitudes)).toBeCloseTo(41);
  });

  test.each([
    ["requests location permission with no pin", {}, "whileInUse"],
    ["requests no permission with a pin", { mom: buildFix() }, "undetermined"],
  ])('"Show everyone" %s', async (title, fixes, expectedStatus) => {
    const app = await launchApp({
      records: { fixes },
      locationPermission: { status: "undetermined" },
    });
    await pressButton("Show everyone");
    expect(app.state.locationPermission.status).toBe(expectedStatus);
  });
});

describe("member row", () => {
  test("names the saved place that contains the member", async () => {
    await launchWithFix({}, { records: { places: [buildPlace({ name: "School" })] } });
    expect(getRow("Ana Reyes")).toHaveTextContent(/At School/);
  });

  test("keeps the last known data under a banner while offline", async () => {
    const app = await launchWithFix();
    await runAction(() => app.setOnline(false));
    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
    expect(getRow("Ana Reyes")).toHaveTextContent(/1563 Page St · 2 min ago/);
  });
});

describe("paused member", () => {
  const LOCATION_DATA = /Page St|40\.01|min ago|56%|Navigate/;

  beforeEach(async () => {
    const { backend } = await launchWithFix();
    await runAction(() => backend.setRecords({ connections: [PAUSED_MOM] }));
  });

  test("has no location data on the Map", () => {
    expect(getRow("Ana Reyes")).toHaveTextContent(/Paused/);
    expect(screen.queryByText(LOCATION_DATA)).not.toBeOnTheScreen();
    expect(screen.queryByTestId("pin-mom")).not.toBeOnTheScreen();
  });

  test("has no location data in Member detail", async () => {
    await openDetail();
    expect(getMemberDetail()).toHaveTextContent(/Paused/);
    expect(getMemberDetail()).not.toHaveTextContent(LOCATION_DATA);
  });
});

describe("Member detail", () => {
  test("opens from a pin with the address, age, accuracy and battery", async () => {
    await launchWithFix({ charging: true });
    await emitEvent(getPin(), "press");
    for (const text of [/1563 Page St/, /2 min ago/, /± 33 ft/, /56%/, /Charging/]) {
      expect(getMemberDetail()).toHaveTextContent(text);
    }
  });

  test("shows the distance in the units of the locale", async () => {
    const locale = { languageTags: ["en-AU"], regionCode: "AU", usesMiles: false };
    await launchWithFix({}, { locale });
    await openDetail();
    expect(getButton(/Navigate/)).toHaveAccessibleName(/1\.1 km/);
  });

  if (Platform.OS === "android") {
    test("closes with the back button", async () => {
      await launchWithFix();
      await openDetail();
      await pressAndroidBackButton();
      expect(screen.queryByTestId("member-detail")).not.toBeOnTheScreen();
      expect(getRow("Ana Reyes")).toBeOnTheScreen();
    });
  }

  test("shows a message if the connection is removed while it is open", async () => {
    const { backend } = await launchWithFix();
    await openDetail();
    await runAction(() => backend.setRecords({ connections: [DAD] }));
    expect(getMemberDetail()).toHaveTextContent(/You’re no longer connected/);
  });

  test("closes after the user removes the member", async () => {
    const { backend } = await launchWithFix();
    await openDetail();
    await pressButton("Remove from circle");
    await runAction(() => backend.setRecords({ connections: [DAD] }));
    expect(screen.queryByTestId("member-detail")).not.toBeOnTheScreen();
  });

  test("Navigate opens directions in the maps app", async () => {
    const app = await launchWithFix();
    await openDetail();
    await pressButton(/Navigate/);
    expect(app.getCalls("openDirections")).toEqual([[{ lat: 40.01, lng: -75 }]]);
    expect(app.getCalls("confirmAction")).toEqual([]);
  });

  test("Navigate offers to copy the coordinates if there is no maps app", async () => {
    const app = await launchWithFix({}, { hasMapsApp: false });
    await openDetail();
    await pressButton(/Navigate/);
    expect(app.getLastDialog().message).toContain("40.01000, -75.00000");
    expect(app.getCalls("copyText")).toEqual([["40.01000, -75.00000"]]);
  });
});

describe("address", () => {
  test("is looked up once for the row, the detail and a fix 1 m away", async () => {
    const app = await launchWithFix();
    await openDetail();
    await setFixes(app, { mom: buildFix({ lat: 40.01001 }) });
    expect(app.getCalls("getAddress")).toHaveLength(1);
  });

  test("has a placeholder during the lookup", async () => {
    const app = await launchWithFix();
    await openDetail();
    jest.spyOn(app.device.geocoder, "getAddress").mockReturnValue(new Promise(() => {}));
    await setFixes(app, { mom: buildFix({ lat: 41 }) });
    expect(getMemberDetail()).toHaveTextContent(/Finding the address…/);
  });

  test("falls back to the coordinates if the lookup fails", async () => {
    const app = await launchWithFix();
    await openDetail();
    jest.spyOn(app.device.geocoder, "getAddress").mockRejectedValue(buildError("rate-limited"));
    await setFixes(app, { mom: buildFix({ lat: 41 }) });
    expect(getMemberDetail()).toHaveTextContent(/41\.00000, -75\.00000/);
  });
});
