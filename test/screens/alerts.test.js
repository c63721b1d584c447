import { screen, within } from "@testing-library/react-native";
import { DAY_MS, MINUTE_MS } from "../../functions/domain/time.js";
import { EVENT_PAGE_SIZE } from "../../src/services/alertEventService.js";
import {
  MOM_WITH_SOS,
  NOW_MS,
  USER,
  buildError,
  buildEvent,
  buildList,
  buildProfile,
} from "../unit/state/records.js";
import {
  advanceTime,
  emitEvent,
  getButton,
  openTab,
  pressButton,
  queryButton,
  resumeAppAfter,
  runAction,
} from "./support/actions.js";
import { launchApp } from "./support/launchApp.js";

const ARRIVAL_TEXT = "Ana Reyes arrived at Home";

async function openInbox(records, options) {
  const app = await launchApp({ records, ...options });
  await pressButton(/^Alerts/);
  return app;
}

describe("inbox", () => {
  test.each([
    [3, "3"],
    [10, "9+"],
  ])("badge shows unreadCount=%i as %s", async (unreadCount, expectedText) => {
    await launchApp({ records: { unreadCount } });
    expect(getButton(`Alerts, unread: ${expectedText}`)).toHaveTextContent(expectedText);
  });

  test("groups the events by day", async () => {
    const newestEvents = [
      buildEvent("a"),
      buildEvent("b", { type: "lowBattery" }),
      buildEvent("c", { type: "leave", occurredAtMs: NOW_MS - DAY_MS }),
      buildEvent("d", { type: "accepted", occurredAtMs: NOW_MS - 3 * DAY_MS }),
    ];
    await openInbox({ newestEvents });
    expect(screen.getAllByText(/day|Ana/).map((text) => text.props.children)).toEqual([
      "Today",
      ARRIVAL_TEXT,
      "Ana Reyes’s battery is low",
      "Yesterday",
      "Ana Reyes left Home",
      "Tuesday, January 5",
      "Ana Reyes joined your circle",
    ]);
  });

  test.each(["Mum's & Dad's", "{{name}} $t(sos.title)"])(
    "shows %j unchanged",
    async (placeName) => {
      await openInbox({ newestEvents: [buildEvent("a", { placeName })] });
      expect(screen.getByText(`Ana Reyes arrived at ${placeName}`)).toBeOnTheScreen();
    },
  );

  test("shows a member name that contains a placeholder unchanged", async () => {
    const connections = [{ ...MOM_WITH_SOS, nickname: "{{place}}" }];
    await openInbox({ connections, newestEvents: [buildEvent("a")] });
    expect(screen.getByText("{{place}} arrived at Home")).toBeOnTheScreen();
  });

  test("omits expired events and events of removed members", async () => {
    const newestEvents = [
      buildEvent("a", { expiresAtMs: NOW_MS }),
      buildEvent("b", { memberId: "removed" }),
    ];
    await openInbox({ newestEvents });
    expect(screen.getByText("No alerts yet")).toBeOnTheScreen();
  });

  test("shows when an SOS has ended", async () => {
    const newestEvents = [buildEvent("a", { type: "sos", sosId: MOM_WITH_SOS.memberSosId })];
    await openInbox({ connections: [MOM_WITH_SOS], newestEvents });
    expect(getButton("Ana Reyes sent an SOS")).toHaveTextContent(/Active now/);
    await advanceTime(2 * MINUTE_MS);
    expect(getButton("Ana Reyes sent an SOS")).toHaveTextContent(/Ended/);
  });

  test("marks an event as read when it is opened", async () => {
    const event = buildEvent("a", { read: false });
    const { backend } = await openInbox({ newestEvents: [event], unreadCount: 1 });
    expect(within(getButton(ARRIVAL_TEXT)).getByLabelText("Unread")).toBeOnTheScreen();
    await pressButton(ARRIVAL_TEXT);
    expect(backend.getRequests("markEventsRead")).toEqual([[[event]]]);
  });

  test("marks all events as read", async () => {
    const { backend } = await openInbox({ newestEvents: [buildEvent("a")], unreadCount: 1 });
    await pressButton("Mark all as read");
    expect(backend.getRequests("markAllEventsRead")).toEqual([[USER.uid]]);
  });
});

describe("inbox paging", () => {
  // Only the first event has a row, so that the virtualized list also renders the next page.
  const firstPage = buildList(EVENT_PAGE_SIZE, (index) =>
    buildEvent(`e${index}`, { memberId: index === 0 ? "mom" : "removed" }),
  );
  const lastPage = [buildEvent("old", { placeName: "School" })];
  const scrollToEnd = () => emitEvent(screen.getByText("Today"), "endReached");

  test("appends the page that follows the last event", async () => {
    const { backend } = await openInbox({ newestEvents: firstPage });
    backend.services.fetchEventsAfter.mockResolvedValue(lastPage);
    await scrollToEnd();
    expect(backend.getRequests("fetchEventsAfter")).toEqual([[USER.uid, firstPage.at(-1)]]);
    expect(getButton("Ana Reyes arrived at School")).toBeOnTheScreen();
  });

  test("requests nothing after a partial page", async () => {
    const { backend } = await openInbox({ newestEvents: firstPage });
    backend.services.fetchEventsAfter.mockResolvedValue(lastPage);
    await scrollToEnd();
    await scrollToEnd();
    expect(backend.getRequests("fetchEventsAfter")).toHaveLength(1);
  });

  test("loads a failed page on Retry", async () => {
    const { backend } = await openInbox({ newestEvents: firstPage });
    backend.services.fetchEventsAfter
      .mockRejectedValueOnce(buildError("unavailable"))
      .mockResolvedValue(lastPage);
    await scrollToEnd();
    await pressButton("Retry");
    expect(getButton("Ana Reyes arrived at School")).toBeOnTheScreen();
  });
});

describe("push token", () => {
  const pushToken = "ios:first";

  test("is registered at launch", async () => {
    const { backend } = await launchApp({ pushToken });
    expect(backend.getRequests("registerPushToken")).toEqual([[pushToken]]);
  });

  test("is not registered again if the profile has it", async () => {
    const profile = buildProfile({ pushTokens: [pushToken] });
    const { backend } = await launchApp({ pushToken, records: { profile } });
    expect(backend.getRequests("registerPushToken")).toEqual([]);
  });

  test("is replaced when the OS refreshes it", async () => {
    const app = await launchApp({ pushToken });
    await runAction(() => app.emitPushToken("ios:second"));
    expect(app.backend.getRequests("registerPushToken").at(-1)).toEqual(["ios:second"]);
    expect(app.backend.getRequests("unregisterPushToken")).toEqual([[pushToken]]);
  });

  test("is replaced on the next resume if the refresh failed", async () => {
    const profile = buildProfile({ pushTokens: [pushToken] });
    const app = await launchApp({ pushToken, records: { profile } });
    app.backend.services.registerPushToken.mockRejectedValueOnce(buildError("unavailable"));
    await runAction(() => app.emitPushToken("ios:second"));
    await resumeAppAfter(app, () => (app.state.pushToken = "ios:second"));
    expect(app.backend.getRequests("registerPushToken")).toHaveLength(2);
    expect(app.backend.getRequests("unregisterPushToken")).toEqual([[pushToken]]);
  });

  test("is registered once the device is online", async () => {
    const app = await launchApp({ pushToken, isOnline: false });
    expect(app.backend.getRequests("registerPushToken")).toEqual([]);
    await runAction(() => app.setOnline(true));
    expect(app.backend.getRequests("registerPushToken")).toEqual([[pushToken]]);
  });

  test("is registered after notifications are turned on from the inbox's notice", async () => {
    const pushPermission = { status: "undetermined", canAskAgain: true };
    const { backend } = await openInbox({}, { pushToken, pushPermission });
    expect(backend.getRequests("registerPushToken")).toEqual([]);
    await pressButton("Turn on notifications");
    expect(backend.getRequests("registerPushToken")).toEqual([[pushToken]]);
    expect(queryButton("Turn on notifications")).not.toBeOnTheScreen();
  });
});

describe("push tap", () => {
  const arrivalTap = { type: "arrive", memberId: "mom" };
  const getDetail = () => screen.getByTestId("member-detail");

  test("opens Member detail from another screen", async () => {
    const app = await launchApp();
    await openTab("Settings");
    await pressButton("About");
    await runAction(() => app.emitPushTap(arrivalTap));
    expect(getDetail()).toHaveTextContent(/Ana Reyes/);
  });

  test("opens the same Member detail again after it was closed", async () => {
    const app = await launchApp();
    await runAction(() => app.emitPushTap(arrivalTap));
    await pressButton("Close");
    await runAction(() => app.emitPushTap(arrivalTap));
    expect(getDetail()).toHaveTextContent(/Ana Reyes/);
  });

  test("that started the app opens Member detail once the user is known", async () => {
    const { backend, device } = await launchApp({ records: { user: undefined } });
    jest.spyOn(device.pushGateway, "subscribeToTaps").mockImplementationOnce((onTap) => {
      onTap(arrivalTap);
      return () => {};
    });
    await runAction(() => backend.setRecords({ user: USER }));
    expect(getDetail()).toHaveTextContent(/Ana Reyes/);
  });

  test("for an accepted invite opens Circle", async () => {
    const app = await launchApp();
    await runAction(() => app.emitPushTap({ type: "accepted", memberId: "mom" }));
    expect(screen.getByRole("heading", { name: "Circle" })).toBeOnTheScreen();
  });
});
