import {
  buildInviteLink,
  formatInviteCode,
  parseInviteCode,
} from "../../../functions/domain/inviteCode.js";
import { SUPPORTED_LANGUAGES } from "../../../functions/domain/languages.js";
import { createI18n } from "../../../src/i18n/createI18n.js";

const PLACE_EVENT_TYPES = ["arrive", "leave"];
const EVENT_TYPES = [...PLACE_EVENT_TYPES, "sos", "accepted", "lowBattery"];
const USER_TEXTS = ["Mum's & Dad's", "{{name}} $t(x)", "{{place}}", "$t(common.save)", "<b>$&</b>"];

const INVITE_CODE = "K7QM4XPD";
const INVITE_LINK = buildInviteLink("https://porchlight.example", INVITE_CODE);

describe.each(SUPPORTED_LANGUAGES)("%s", (language) => {
  const { t } = createI18n(language);
  const inviteMessage = t("invite.messageText", {
    link: INVITE_LINK,
    code: formatInviteCode(INVITE_CODE),
  });

  test.each(USER_TEXTS)("keeps the member name %j unchanged in every event", (name) => {
    for (const type of EVENT_TYPES) {
      expect(t(`alerts.event.${type}`, { name, place: "School" })).toContain(name);
    }
  });

  test.each(USER_TEXTS)("keeps the place name %j unchanged in every place event", (place) => {
    for (const type of PLACE_EVENT_TYPES) {
      expect(t(`alerts.event.${type}`, { name: "Maya", place })).toContain(place);
    }
  });

  test("has an invitation message that parses back to its code", () => {
    expect(parseInviteCode(inviteMessage)).toEqual({ code: INVITE_CODE });
  });

  test("has the link on its own line of the invitation message", () => {
    expect(inviteMessage.split("\n")).toContain(INVITE_LINK);
  });
});
