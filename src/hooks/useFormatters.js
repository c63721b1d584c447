import { useTranslation } from "react-i18next";
import { createFormatters } from "../i18n/createFormatters.js";
import { useRuntime } from "./useRuntime.js";

// Intl formatters are slow to construct on Hermes, so all components share one set.
const formattersByLocale = new Map();

export function useFormatters() {
  const { i18n } = useTranslation();
  const locale = useRuntime().device.locale.getLocale();
  const { language } = i18n;
  const key = JSON.stringify([language, locale]);
  if (!formattersByLocale.has(key)) {
    formattersByLocale.set(key, createFormatters(i18n.getFixedT(language), language, locale));
  }
  return formattersByLocale.get(key);
}
