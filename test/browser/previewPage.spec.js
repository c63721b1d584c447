import { getDemoLogins } from "../../dev/demo/logins.js";
import { getAdminAuth } from "../support/emulator.js";
import { EMPTY_MAP_TEXT, expect, test } from "./support/appFixtures.js";
import { collectBrowserErrors } from "./support/browserErrors.js";

// The panel's logins have fixed addresses, which `npm run dev` or an earlier run may have created.
async function ensureAccount({ email, password }) {
  try {
    await getAdminAuth().createUser({ email, password });
  } catch (error) {
    if (error.code !== "auth/email-already-exists") throw error;
  }
}

let browserErrors, panel, screen;

test.beforeEach(async ({ page }) => {
  browserErrors = collectBrowserErrors(page);
  panel = page.getByRole("complementary", { name: "Phone controls" });
  screen = page.getByTitle("Phone", { exact: true }).contentFrame();
  await page.goto("/");
});

test.afterEach(() => expect(browserErrors).toEqual([]));

async function signInFromPanel() {
  const login = getDemoLogins().noor;
  await ensureAccount(login);
  await panel.getByRole("button", { name: login.displayName }).click();
  await screen.getByRole("button", { name: "Not now" }).click();
}

test("a login button in the control panel signs the phone in", async () => {
  await signInFromPanel();
  await expect(screen.getByText(EMPTY_MAP_TEXT)).toBeVisible();
});

test("the control panel grants the location permission", async () => {
  await signInFromPanel();
  await panel.getByRole("combobox", { name: "Location" }).selectOption("Always");
  await expect(screen.getByRole("img", { name: "Your location" })).toBeVisible();
});

test("the control panel takes the phone offline", async () => {
  await signInFromPanel();
  await panel.getByRole("checkbox", { name: "Online" }).uncheck();
  await expect(screen.getByText("You’re offline", { exact: true })).toBeVisible();
});
