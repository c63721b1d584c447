import { randomUUID } from "node:crypto";
import { createTestUser, waitUntil } from "../../support/emulator.js";
import { createAppControls } from "./appControls.js";
import { test as phoneTest, expect } from "./fixtures.js";
import { readProfile } from "./serverState.js";

export { expect };

export const EMPTY_MAP_TEXT = "No one is sharing yet — invite someone";
export const EMPTY_CIRCLE_TEXT = "No one in your circle yet";

function createUserFixture(displayName) {
  return async ({}, provideFixture) => {
    await provideFixture({ ...(await createTestUser({ displayName })), displayName });
  };
}

// The app registers its token after its first snapshots, so its listeners are attached by then.
async function waitForPushRegistration(user, phone) {
  const { pushToken } = await phone.getState();
  await waitUntil(async () => (await readProfile(user)).pushTokens.includes(pushToken));
}

export const test = phoneTest.extend({
  alice: createUserFixture("Alice"),
  bob: createUserFixture("Bob"),
  carol: createUserFixture("Carol"),

  /** `{ displayName, email, password }` that no account has. */
  async newLogin({}, provideFixture) {
    const email = `sam.${randomUUID()}@example.com`;
    await provideFixture({ displayName: "Sam", email, password: randomUUID() });
  },

  /**
   * `openApp(user, options)` is `openPhone` plus appControls.js. It ends on the Map, or on Welcome
   * without a `user`. Software WebGL is slow, so the map is blank unless `hasStreets` is true.
   */
  async openApp({ openPhone }, provideFixture) {
    await provideFixture(async (user, { hasStreets = false, ...options } = {}) => {
      const phone = await openPhone({ user, reducedMotion: "reduce", ...options });
      const app = { ...phone, ...createAppControls(phone) };
      if (!hasStreets) await app.page.route(/\.mvt/, (route) => route.fulfill({ body: "" }));
      if (user) {
        await app.skipPrimer();
        await expect(app.findSwitch("Share my location")).toBeEnabled();
        await waitForPushRegistration(user, phone);
      }
      return app;
    });
  },
});
