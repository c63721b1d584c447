import { appendSystemLog, phoneStore, subscribeToPhoneEvent } from "../phoneStore.js";
import { showSystemDialog } from "./dialogs.js";

const SEND_BUTTONS = [
  { value: "sent", label: "Send" },
  { value: "dismissed", label: "Dismiss" },
];

// A launch URL applies to one launch.
const { launchUrl } = phoneStore.getState();
if (launchUrl) phoneStore.setState({ launchUrl: null });

async function openMapsApp(logEntry) {
  const { hasMapsApp } = phoneStore.getState();
  if (hasMapsApp) appendSystemLog(logEntry);
  return hasMapsApp;
}

export const links = {
  getInitialUrl: async () => launchUrl,
  subscribeToUrls: (listener) => subscribeToPhoneEvent("url", listener),
  openUrl: async (url) => appendSystemLog({ type: "url", url }),
  openLocationSettings: async () => appendSystemLog({ type: "settings" }),
  openSystemSettings: async () => appendSystemLog({ type: "settings" }),
};

export const mapsApp = {
  openDirections: ({ lat, lng }) => openMapsApp({ type: "directions", lat, lng }),
  openSearch: ({ query, lat, lng }) => openMapsApp({ type: "mapSearch", query, lat, lng }),
};

export const shareSheet = {
  shareText(message) {
    appendSystemLog({ type: "shareText", message });
    return showSystemDialog({ title: "Share", message, buttons: SEND_BUTTONS });
  },
  async deleteSharedFiles() {},
  async shareJsonFile(fileName, value) {
    appendSystemLog({ type: "shareFile", fileName, value });
    await showSystemDialog({ title: "Share", message: fileName, buttons: SEND_BUTTONS });
  },
};

export const sms = {
  async composeMessage(phoneE164, message) {
    if (!phoneStore.getState().hasSmsApp) return "unavailable";
    appendSystemLog({ type: "sms", phoneE164, message });
    return showSystemDialog({ title: `Message to ${phoneE164}`, message, buttons: SEND_BUTTONS });
  },
};

export const clipboard = {
  copyText: async (text) => appendSystemLog({ type: "clipboard", text }),
};
