import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isRightToLeftLanguage } from "../../functions/domain/languages.js";

const MAX_SHORT_LIST_LENGTH = 6;
const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

/** Rounds to whole units below 100, and to tens above, as GPS supports no finer precision. */
function roundLength(length) {
  return length < 100 ? Math.round(length) : Math.round(length / 10) * 10;
}

/** Returns formatters for `language`, with the units and clock of the device's `locale`. */
export function createFormatters(t, language, locale) {
  const { languageTags, usesMiles, uses24HourClock } = locale;
  const regionalTag = languageTags.find((tag) => tag.split("-")[0] === language) ?? language;
  // Latin digits everywhere match the counts that i18next interpolates, and invite codes.
  const localeTag = `${regionalTag.split("-u-")[0]}-u-nu-latn`;
  const timeFormat = new Intl.DateTimeFormat(localeTag, {
    hour: "numeric",
    minute: "2-digit",
    hourCycle: uses24HourClock ? "h23" : "h12",
  });
  const dayFormat = new Intl.DateTimeFormat(localeTag, {
    weekday: "long",
    month: "long",
    day: "numeric",
  });
  const numberFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 1 });

  const formatUnit = (unit, value) =>
    t(`units.${unit}`, { value: numberFormat.format(value < 10 ? value : Math.round(value)) });
  const formatMeters = (lengthM) => formatUnit("meters", lengthM);
  const formatTime = (timeMs) => timeFormat.format(timeMs);

  // In right-to-left text, an address or code that starts with a digit would be reordered.
  const isolateText = (text) =>
    text && isRightToLeftLanguage(language) ? `\u2068${text}\u2069` : text;
  const formatList = (items) => items.join(t("common.listSeparator"));

  function formatShortList(items) {
    if (items.length <= MAX_SHORT_LIST_LENGTH) return formatList(items);
    const shownItems = items.slice(0, MAX_SHORT_LIST_LENGTH - 1);
    return formatList([...shownItems, `+${items.length - shownItems.length}`]);
  }

  function formatDistance(distanceM) {
    if (usesMiles) {
      const feet = roundLength(distanceM / METERS_PER_FOOT);
      return feet < 1000
        ? formatUnit("feet", feet)
        : formatUnit("miles", distanceM / METERS_PER_MILE);
    }
    const meters = roundLength(distanceM);
    return meters < 1000 ? formatMeters(meters) : formatUnit("kilometers", distanceM / 1000);
  }

  function formatAge(timeMs, nowMs) {
    const minuteCount = differenceInMinutes(nowMs, timeMs);
    const hourCount = differenceInHours(nowMs, timeMs);
    if (minuteCount < 1) return t("time.now");
    if (hourCount < 1) return t("time.minutesAgo", { count: minuteCount });
    if (hourCount < 24) return t("time.hoursAgo", { count: hourCount });
    return t("time.daysAgo", { count: Math.floor(hourCount / 24) });
  }

  function formatExpiry(expiresAtMs, nowMs) {
    const hourCount = differenceInHours(expiresAtMs, nowMs);
    if (hourCount < 1) return t("time.expiresSoon");
    if (hourCount < 24) return t("time.expiresInHours", { count: hourCount });
    return t("time.expiresInDays", { count: Math.round(hourCount / 24) });
  }

  function formatDay(timeMs, nowMs) {
    const dayCount = differenceInCalendarDays(nowMs, timeMs);
    if (dayCount < 1) return t("time.today");
    return dayCount === 1 ? t("time.yesterday") : dayFormat.format(timeMs);
  }

  return {
    formatAge,
    formatBattery: ({ batteryPct, charging }) =>
      t(charging ? "member.chargingLabel" : "member.batteryLabel", { batteryPct }),
    formatDay,
    formatDistance,
    formatExpiry,
    formatMeters,
    formatTime,
    formatList,
    formatShortList,
    isolateText,
    // Maps apps accept only a decimal point, whatever the language.
    formatCoordinate: ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
  };
}
