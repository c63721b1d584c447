import { fetchRecordedPushes } from "../../../dev/recordedPushes.js";
import { collectBrowserErrors } from "./browserErrors.js";

const DEFAULT_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: "America/Los_Angeles",
};
const GRANTED_PERMISSIONS = {
  locationPermission: "always",
  notificationPermission: "granted",
  cameraPermission: "granted",
};

// Runs in the page. Only the first load writes, so that a reload keeps the phone's state.
function storeInitialState(state) {
  if (!window.sessionStorage.getItem("phone")) {
    window.sessionStorage.setItem("phone", JSON.stringify({ state, version: 0 }));
  }
}

function createPhoneControls(page) {
  const getState = () => page.evaluate(() => window.simulatedPhone.phoneStore.getState());
  const setState = (changes) =>
    page.evaluate((value) => window.simulatedPhone.phoneStore.setState(value), changes);
  const emitEvent = (type, detail) =>
    page.evaluate((args) => window.simulatedPhone.emitPhoneEvent(...args), [type, detail]);
  const systemDialog = page.getByRole("alertdialog");
  const visibleMap = page.getByTestId("street-map").filter({ visible: true }).last();

  return {
    getState,
    setState,
    setPosition: ({ lat, lng, accuracyM = 10 }) => setState({ position: { lat, lng, accuracyM } }),
    setBattery: (batteryPct) => setState({ batteryPct }),
    setOnline: (isOnline) => setState({ isOnline }),
    setForeground: (isForeground) => setState({ isForeground }),
    changeSystemSettings: (changes) =>
      page.evaluate((value) => window.simulatedPhone.changeSystemSettings(value), changes),
    openLink: (url) => emitEvent("url", url),
    async scanQrCode(text) {
      await page.getByTestId("camera-viewfinder").waitFor();
      await emitEvent("scan", text);
    },
    getPushes: async () => fetchRecordedPushes((await getState()).pushToken),
    tapPush: ({ data: { type, memberId } }) => emitEvent("notificationTap", { type, memberId }),
    getSystemLog: async () => (await getState()).systemLog,
    systemDialog,
    answerDialog: (name) => systemDialog.getByRole("button", { name, exact: true }).click(),
    waitForMap: () => visibleMap.and(page.locator('[aria-busy="false"]')).waitFor(),
    async goBack() {
      const button = await page
        .getByLabel(/back$/i)
        .filter({ visible: true })
        .last()
        .elementHandle();
      await button.click();
      // The browser's header navigates one animation frame after the click.
      await button.waitForElementState("hidden");
    },
    async restartApp(changes = {}) {
      await setState(changes);
      await page.reload();
    },
  };
}

/**
 * Opens the app in a new context of `browser`, signed in as `user` (`{ email, password }`) if given.
 * `phoneState` overrides fields of dev/browser/phoneStore.js; every permission defaults to granted.
 * Other options are those of `browser.newContext`.
 */
export async function openPhone(browser, { user, phoneState, ...contextOptions } = {}) {
  const context = await browser.newContext({ ...DEFAULT_CONTEXT_OPTIONS, ...contextOptions });
  const page = await context.newPage();
  const errors = collectBrowserErrors(page);
  const pendingLogin = user ? { email: user.email, password: user.password } : null;
  await page.addInitScript(storeInitialState, {
    ...GRANTED_PERMISSIONS,
    pendingLogin,
    ...phoneState,
  });
  await page.goto("/?screen");
  return { page, errors, close: () => context.close(), ...createPhoneControls(page) };
}
