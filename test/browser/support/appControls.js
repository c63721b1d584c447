import { expect } from "@playwright/test";
import { THROTTLE_INTERVAL_MS } from "../../../src/tracking/uploadPolicy.js";

// Runs in the page. Unlike `page.clock.fastForward`, it fires no timeout of a request in flight.
function advanceWallClock(offsetMs) {
  const getTimeMs = Date.now;
  Date.now = () => getTimeMs() + offsetMs;
}

function createLocators(page) {
  // Inactive tabs stay in the layout, so Playwright counts their text as visible.
  const exposedElement = page.locator(':not([aria-hidden="true"] *, [inert] *):visible');
  const findControl = (role, options) => page.getByRole(role, options).and(exposedElement);
  return {
    findText: (text) => page.getByText(text, { exact: true }).and(exposedElement),
    findButton: (name) => findControl("button", { name, exact: true }),
    /** The accessible name of a row also holds its initials and subtitle; `name` is any part. */
    findRow: (name) => findControl("button", { name }),
    findSwitch: (name) => findControl("switch", { name, exact: true }),
    findRadio: (name) => findControl("radio", { name }),
    findTab: (name) => findControl("tab", { name }),
    findField: (label) => page.getByLabel(label, { exact: true }).and(exposedElement),
    findPin: ({ uid }) => page.getByTestId(`pin-${uid}`),
    findMapRow: (name) => page.getByTestId("member-list").getByRole("button", { name }),
    findCircleRow: (name) => findControl("button").filter({ hasText: name }),
    memberDetail: page.getByTestId("member-detail"),
    personalCode: page.getByTestId("personal-code"),
    sharingStatus: page.getByTestId("sharing-status"),
  };
}

/** Returns the locators and user actions of the app that runs on `phone`, from openPhone.js. */
export function createAppControls(phone) {
  const { page } = phone;
  const locators = createLocators(page);
  const pressButton = (name) => locators.findButton(name).click();
  const fillField = (label, text) => locators.findField(label).fill(text);
  const toggleSharing = () => locators.findSwitch("Share my location").click();

  return {
    ...locators,
    pressButton,
    fillField,
    toggleSharing,
    pressRow: (name) => locators.findRow(name).click(),
    openTab: (name) => locators.findTab(name).click(),
    openInbox: () => pressButton(/^Alerts/),
    listPushTitles: async () => (await phone.getPushes()).map(({ title }) => title),

    async submitSignIn({ email, password }) {
      await fillField("Email", email);
      await fillField("Password", password);
      await pressButton("Sign in");
    },

    /** Goes from Welcome to the permissions primer. */
    async createAccount({ displayName, email, password }) {
      await pressButton("Create an account");
      await fillField("Your name", displayName);
      await fillField("Email", email);
      await fillField("Password", password);
      await pressButton("Create account");
    },

    skipPrimer: () => pressButton("Not now"),

    async enterCode(code) {
      await fillField("Enter a code", code);
      await pressButton("Continue");
    },

    async startSharing() {
      await toggleSharing();
      await pressButton(/^Share with \d/);
      await expect(locators.findText("Active")).toBeVisible();
    },

    /** Moves to `coordinate` at a time when the upload throttle has elapsed. */
    async moveAfterThrottle(coordinate) {
      await page.evaluate(advanceWallClock, THROTTLE_INTERVAL_MS);
      await phone.setPosition(coordinate);
    },

    async holdSosButton() {
      const button = locators.findButton("Send SOS");
      await button.hover();
      await page.mouse.down();
      await button.waitFor({ state: "hidden" });
      await page.mouse.up();
    },

    /** Returns an array that receives each request that leaves the phone from now on. */
    recordRequests() {
      const requests = [];
      page.on("request", (request) => requests.push(request));
      return requests;
    },
  };
}
