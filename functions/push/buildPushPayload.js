import { MINUTE_MS } from "../domain/time.js";
import { MESSAGES } from "../locales/index.js";

const MIN_STATED_AGE_MINUTES = 2;

// A deferred alert is sent minutes after the event, so its text states the age.
function buildBody({ type, occurredAtMs, createdAtMs }, language) {
  const messages = MESSAGES[language].push;
  if (type === "sos") return messages.sosBody;
  const ageMinutes = Math.floor((createdAtMs - occurredAtMs) / MINUTE_MS);
  if (ageMinutes < MIN_STATED_AGE_MINUTES) return messages.body;
  return `${new Intl.RelativeTimeFormat(language).format(-ageMinutes, "minute")} · ${messages.body}`;
}

/** Returns the PushGateway payload for `alertEvent`, in the recipient's `language`. */
export function buildPushPayload(alertEvent, { language, memberName, extraData }) {
  const { type, memberId, placeName } = alertEvent;
  return {
    title: MESSAGES[language].push.titles[type](memberName, placeName),
    body: buildBody(alertEvent, language),
    data: { type, memberId, ...extraData },
  };
}
