import { resolveLanguage } from "../functions/domain/languages.js";
import { createI18n } from "./i18n/createI18n.js";
import { createAppStore } from "./state/appStore.js";
import { createTracker } from "./tracking/createTracker.js";

/**
 * Assembles the objects that live as long as the process. It attaches no listener, because the
 * background location task also loads it, with no React tree.
 */
export function createRuntime({ config, device, firebase, placesIndex }) {
  const i18n = createI18n(resolveLanguage(device.locale.getLocale().languageTags));
  const getNotificationText = (mode) => ({
    title: i18n.t(`trackingNotification.${mode}.title`),
    body: i18n.t(`trackingNotification.${mode}.body`),
  });
  const tracker = createTracker({ firebase, device, getNotificationText });
  return {
    config,
    device,
    firebase,
    placesIndex,
    i18n,
    tracker,
    appStore: createAppStore(),
    isBackgroundLaunch: !device.appState.isForeground(),
  };
}
