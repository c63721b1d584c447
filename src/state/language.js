import { SUPPORTED_LANGUAGES } from "../../functions/domain/languages.js";
import { createDeviceStorage } from "../utils/jsonStorage.js";

const STORAGE_NAME = "language";

export async function restoreLanguage({ device, i18n }) {
  const language = await createDeviceStorage(device.storage).readJson(STORAGE_NAME);
  if (SUPPORTED_LANGUAGES.includes(language)) await i18n.changeLanguage(language);
}

export async function applyLanguage({ device, i18n, tracker }, language) {
  if (language === i18n.language) return;
  await createDeviceStorage(device.storage).writeJson(STORAGE_NAME, language);
  await i18n.changeLanguage(language);
  await tracker.refreshNotificationText();
}
