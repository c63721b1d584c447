import { startOfDay } from "date-fns/startOfDay";

/** Returns SectionList sections, one per local day, in the order of `events`. */
export function groupEventsByDay(events) {
  const sections = [];
  for (const event of events) {
    const dayMs = startOfDay(event.occurredAtMs).getTime();
    if (sections.at(-1)?.dayMs !== dayMs) sections.push({ key: String(dayMs), dayMs, data: [] });
    sections.at(-1).data.push(event);
  }
  return sections;
}
