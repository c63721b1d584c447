import { groupEventsByDay } from "../../../src/utils/eventSections.js";

test("groupEventsByDay splits at local midnight", () => {
  const midnightMs = new Date(2027, 0, 8).getTime();
  const events = [midnightMs + 1, midnightMs, midnightMs - 1].map((occurredAtMs) => ({
    occurredAtMs,
  }));

  const sections = groupEventsByDay(events);

  expect(sections.map((section) => section.data)).toEqual([[events[0], events[1]], [events[2]]]);
});

test("groupEventsByDay lists an arrival above the departure of the same fix", () => {
  const events = ["leave", "arrive"].map((type) => ({ type, occurredAtMs: 1000 }));

  const [{ data }] = groupEventsByDay(events);

  expect(data.map(({ type }) => type)).toEqual(["arrive", "leave"]);
});
