import { test as baseTest, expect } from "@playwright/test";
import { disposeTestUsers } from "../../support/emulator.js";
import { openPhone } from "./openPhone.js";

export { expect };

export const test = baseTest.extend({
  /**
   * `openPhone(options)`, see openPhone.js. The test fails if a phone logs or throws an error that
   * matches none of the regular expressions in its `expectedErrors` option.
   */
  async openPhone({ browser }, provideFixture) {
    const openedPhones = [];
    await provideFixture(async ({ expectedErrors = [], ...options } = {}) => {
      const phone = await openPhone(browser, options);
      openedPhones.push({ phone, expectedErrors });
      return phone;
    });

    const unexpectedErrors = openedPhones.flatMap(({ phone, expectedErrors }) =>
      phone.errors.filter((error) => !expectedErrors.some((pattern) => pattern.test(error))),
    );
    await Promise.all(openedPhones.map(({ phone }) => phone.close()));
    await disposeTestUsers();
    expect(unexpectedErrors, "console errors and uncaught errors").toEqual([]);
  },
});
