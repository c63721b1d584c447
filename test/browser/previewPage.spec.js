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

test("the preview page's control panel signs in and operates the phone", async ({ page }) => {
  const login = getDemoLogins().noor;
  await ensureAccount(login);
  const errors = collectBrowserErrors(page);
  const panel = page.getByRole("complementary", { name: "Phone controls" });
  const screen = page.getByTitle("Phone", { exact: true }).contentFrame();
  await page.goto("/");

  await panel.getByRole("button", { name: login.displayName }).click();
  await screen.getByRole("button", { name: "Not now" }).click();
  await expect(screen.getByText(EMPTY_MAP_TEXT)).toBeVisible();

  await panel.getByRole("combobox", { name: "Location" }).selectOption("Always");
  await expect(screen.getByRole("img", { name: "Your location" })).toBeVisible();

  await panel.getByRole("checkbox", { name: "Online" }).uncheck();
  await expect(screen.getByText("You’re offline")).toBeVisible();
  expect(errors).toEqual([]);
});
