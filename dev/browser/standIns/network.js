import { phoneStore, subscribeToPhoneField } from "../phoneStore.js";

export const network = {
  getIsOnline: async () => phoneStore.getState().isOnline,
  subscribeToConnectivity: (listener) => subscribeToPhoneField("isOnline", listener),
};

/**
 * While the phone is offline, fails each request to another origin and ends those in flight,
 * Firestore's listener stream included. Every Firebase client uses `fetch` in a browser.
 */
export function blockRequestsWhileOffline() {
  const browserFetch = window.fetch;
  let connection = new AbortController();

  function applyConnectivity(isOnline) {
    if (isOnline) connection = new AbortController();
    else connection.abort(new TypeError("Network request failed"));
  }
  applyConnectivity(phoneStore.getState().isOnline);
  network.subscribeToConnectivity(applyConnectivity);

  window.fetch = (resource, options) => {
    const request = new Request(resource, options);
    if (new URL(request.url).origin === window.location.origin) return browserFetch(request);
    return browserFetch(request, { signal: AbortSignal.any([request.signal, connection.signal]) });
  };
}
