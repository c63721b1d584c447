import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

// Chromium spends over a second of CPU on the address bar's popups of each new window. This flag
// replaces Playwright's own, so it repeats the features that affect input and network discovery.
const DISABLED_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error("Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

/** Returns Playwright's launch options for an installed Chromium that can reach only loopback. */
export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      `--disable-features=${DISABLED_FEATURES.join()}`,
      "--disable-quic",
      "--disable-sync",
      "--no-proxy-server",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
    ],
  };
}
