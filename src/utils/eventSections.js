import { startOfDay } from "date-fns/startOfDay";

// One fix can raise a departure and an arrival with the same time. The departure came first.
function compareNewestFirst(first, second) {
  const getTieRank = ({ type }) => (type === "leave" ? 1 : 0);
  return second.occurredAtMs - first.occurredAtMs || getTieRank(first) - getTieRank(second);
}

/** Returns SectionList sections, one per local day, with the newest event first. */
export function groupEventsByDay(events) {
  const sections = [];
  for (const event of [...events].sort(compareNewestFirst)) {
    const dayMs = startOfDay(event.occurredAtMs).getTime();
    if (sections.at(-1)?.dayMs !== dayMs) sections.push({ key: String(dayMs), dayMs, data: [] });
    sections.at(-1).data.push(event);
  }
  return sections;
}
