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
} from "../support/records.js";
import { advanceTime, emitEvent, getButton, pressButton } from "./support/actions.js";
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
