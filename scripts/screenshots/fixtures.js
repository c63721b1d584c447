import { randomUUID } from "node:crypto";
import path from "node:path";
import { closeDemoFamily, seedDemoFamily } from "../../dev/demo/seedDemoFamily.js";
import { PROJECT_ID } from "../../dev/emulatorClients.js";
import { isRightToLeftLanguage, resolveLanguage } from "../../functions/domain/languages.js";
import { createI18n } from "../../src/i18n/createI18n.js";
import { updateLanguage } from "../../src/services/profileService.js";
import { test as browserTest, expect } from "../../test/browser/support/fixtures.js";
import { createTestUser } from "../../test/support/emulator.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../screenshots");
const STABILITY_INTERVAL_MS = 350;

/** Writes a screenshot to `filePath` until two consecutive ones are equal. */
async function captureStableScreenshot(page, filePath) {
  let previousImage = Buffer.alloc(0);
  const isStable = async () => {
    const image = await page.screenshot({ path: filePath, animations: "disabled" });
    const isMapBusy =
      (await page.locator('[data-testid="street-map"][aria-busy="true"]:visible').count()) > 0;
    const isUnchanged = image.equals(previousImage);
    previousImage = image;
    return isUnchanged && !isMapBusy;
  };
  await expect.poll(isStable, { intervals: [STABILITY_INTERVAL_MS] }).toBe(true);
}

/** Adds controls that take translation keys, so that one scene runs in every language. */
function createSceneControls({ page, answerDialog, restartApp }, t, outputDirectory) {
  const findControl = (role, key, values) => page.getByRole(role, { name: t(key, values) }).last();
  const waitForText = (key, values) =>
    page.getByText(t(key, values)).filter({ visible: true }).first().waitFor();
  return {
    captureScreen: (name) =>
      captureStableScreenshot(page, path.join(outputDirectory, `${name}.png`)),
    pressButton: (key, values) =>
      page
        .getByRole("button", { name: t(key, values), exact: true })
        .last()
        .click(),
    pressRow: (key, values) => findControl("button", key, values).click(),
    pressSwitch: (key, values) => findControl("switch", key, values).click(),
    pressRadio: (key) => findControl("radio", key).click(),
    openTab: (key) => findControl("tab", key).click(),
    fillField: (key, text, values) =>
      page.getByLabel(t(key, values), { exact: true }).last().fill(text),
    chooseInDialog: (key) => answerDialog(t(key)),
    waitForText,
    async restartWithSlices({ uid }, slices) {
      for (const [name, value] of Object.entries(slices)) {
        const entry = [`user:${uid}:session.${name}`, JSON.stringify(value)];
        await page.evaluate(([key, json]) => sessionStorage.setItem(key, json), entry);
      }
      await restartApp({ isOnline: true });
    },
    async holdSosButtonUntil(resultKey) {
      await findControl("button", "dialogs.sendSos.confirm").hover();
      await page.mouse.down();
      await waitForText(resultKey);
      await page.mouse.up();
    },
    stallRequests: (urlPattern) => page.route(urlPattern, () => {}),
  };
}

// The emulator keeps the listeners of closed pages, and their cost grows with the document count.
async function clearFirestoreAfterScene({}, provideFixture) {
  await provideFixture();
  const emulatorUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1`;
  await fetch(`${emulatorUrl}/projects/${PROJECT_ID}/databases/(default)/documents`, {
    method: "DELETE",
  });
}

export const test = browserTest.extend({
  emptyFirestore: [clearFirestoreAfterScene, { auto: true }],

  async family({}, provideFixture) {
    const family = await seedDemoFamily(`.${randomUUID().slice(0, 4)}`);
    await provideFixture(family);
    await closeDemoFamily(family);
  },

  async newUser({}, provideFixture) {
    await provideFixture(await createTestUser({ displayName: "Noor Haddad" }));
  },

  /** Like `openPhone`, in the project's language and size. With a `user`, it ends on the Map. */
  async openScene({ openPhone, colorScheme, locale, viewport }, provideFixture, { project }) {
    const language = resolveLanguage([locale]);
    const { t } = createI18n(language);
    await provideFixture(async ({ phoneState, ...options } = {}) => {
      if (options.user) await updateLanguage(options.user.firebase, options.user.uid, language);
      const phone = await openPhone({
        ...options,
        colorScheme,
        locale,
        viewport,
        deviceScaleFactor: 2,
        phoneState: { isRightToLeft: isRightToLeftLanguage(language), ...phoneState },
      });
      const scene = {
        ...phone,
        language,
        t,
        ...createSceneControls(phone, t, path.join(OUTPUT_DIRECTORY, project.name)),
      };
      if (options.user) {
        await scene.pressButton("common.notNow");
        await scene.waitForMap();
      }
      return scene;
    });
  },
});

export async function startSharing(scene) {
  await scene.pressSwitch("sharing.switchLabel");
  await scene.pressButton("startSharing.submit", { count: 4 });
  await scene.waitForText("sharing.visibleTo", { count: 4 });
}

export async function captureRefusal(scene, code, reason) {
  await scene.openLink(`porchlight://i/${code}`);
  await scene.waitForText(`accept.refusal.${reason}`);
  await scene.captureScreen(`accept-${reason}`);
  await scene.goBack();
}
