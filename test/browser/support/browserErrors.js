// Firestore logs these by design whenever it cannot connect, which tests cause by going offline.
const OFFLINE_LOG_PATTERN = /Could not reach Cloud Firestore backend|HTTP error has no status/;

// Chromium logs each failed request. Those to the emulators are refusals that the app handles.
function isFailedBackendRequest(message) {
  const previewOrigin = new URL(message.page().url()).origin;
  return (
    message.text().startsWith("Failed to load resource") &&
    !message.location().url.startsWith(previewOrigin)
  );
}

/** Returns an array that receives the text of each uncaught error and console error of `page`. */
export function collectBrowserErrors(page) {
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.stack || error.message));
  page.on("console", (message) => {
    if (message.type() !== "error" || isFailedBackendRequest(message)) return;
    if (!OFFLINE_LOG_PATTERN.test(message.text())) errors.push(message.text());
  });
  return errors;
}
