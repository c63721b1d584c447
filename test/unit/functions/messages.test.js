import { SUPPORTED_LANGUAGES } from "../../../functions/domain/languages.js";
import { MINUTE_MS } from "../../../functions/domain/time.js";
import { MESSAGES } from "../../../functions/locales/index.js";
import { buildPushPayload } from "../../../functions/push/buildPushPayload.js";

const MEMBER_NAME = "{{place}} $& <b>";
const PLACE_NAME = "{{name}} $t(x)";

function describeShape(value) {
  if (typeof value !== "object") return value && typeof value;
  return Object.entries(value).map(([key, child]) => [key, describeShape(child)]);
}

function buildPayload(type, language, ageMs = 0) {
  const alertEvent = {
    type,
    memberId: "bob",
    placeName: PLACE_NAME,
    occurredAtMs: 0,
    createdAtMs: ageMs,
  };
  return buildPushPayload(alertEvent, { language, memberName: MEMBER_NAME });
}

describe.each(SUPPORTED_LANGUAGES)("%s", (language) => {
  test("has every message", () => {
    expect(describeShape(MESSAGES[language])).toEqual(describeShape(MESSAGES.en));
  });

  test("has the unchanged member name in every push title", () => {
    for (const type of ["arrive", "leave", "sos", "accepted", "lowBattery"]) {
      expect(buildPayload(type, language).title).toContain(MEMBER_NAME);
    }
  });

  test.each(["arrive", "leave"])("has the unchanged place name in the %s title", (type) => {
    expect(buildPayload(type, language).title).toContain(PLACE_NAME);
  });
});

test.each([
  [1, "Tippe, um Porchlight zu öffnen."],
  [7, "vor 7 Minuten · Tippe, um Porchlight zu öffnen."],
])("a push sent %i minutes after its event has the body %j", (minuteCount, expectedBody) => {
  expect(buildPayload("leave", "de", minuteCount * MINUTE_MS).body).toBe(expectedBody);
});
