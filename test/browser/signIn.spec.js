import { confirmPasswordReset } from "firebase/auth";
import { EMULATOR_PORTS, PROJECT_ID } from "../../dev/emulatorClients.js";
import { EMPTY_CIRCLE_TEXT, EMPTY_MAP_TEXT, expect, test } from "./support/appFixtures.js";

/** Returns the code of the reset link that the Auth emulator would have mailed to `email`. */
async function fetchResetCode(email) {
  const response = await fetch(
    `http://127.0.0.1:${EMULATOR_PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = await response.json();
  return oobCodes.find((entry) => entry.email === email).oobCode;
}

test("acceptance check 1: signing in on a fresh install shows an empty Map and Circle", async ({
  openApp,
  alice,
}) => {
  const phone = await openApp(null, {
    phoneState: { locationPermission: "undetermined", notificationPermission: "undetermined" },
  });

  await phone.pressButton("Sign in");
  await phone.submitSignIn(alice);
  await phone.pressButton("Continue");
  for (const prompt of ["use your location?", "when you are not using it?", "notifications?"]) {
    await expect(phone.systemDialog).toContainText(prompt);
    await phone.answerDialog("Allow");
  }

  await expect(phone.findText(EMPTY_MAP_TEXT)).toBeVisible();
  await expect(phone.findSwitch("Share my location")).not.toBeChecked();
  await phone.openTab("Circle");
  await expect(phone.findText(EMPTY_CIRCLE_TEXT)).toBeVisible();
});

test("a new account signs in with a padded, capitalized email", async ({ openApp, newLogin }) => {
  const typedEmail = ` ${newLogin.email.replace("sam", "Sam").replace("example", "Example")} `;
  const firstPhone = await openApp();
  await firstPhone.createAccount({ ...newLogin, email: typedEmail });
  await expect(firstPhone.findText("Before you start")).toBeVisible();

  const secondPhone = await openApp();
  await secondPhone.pressButton("Sign in");
  await secondPhone.submitSignIn({ ...newLogin, email: typedEmail });
  await secondPhone.skipPrimer();
  await secondPhone.openTab("Settings");

  await expect(secondPhone.findRow(newLogin.email)).toContainText("Sam");
});

test("the sign-in survives a restart", async ({ openApp, alice }) => {
  const phone = await openApp(alice);

  await phone.restartApp();

  // Stored data shows without a sign-in too, so the proof is a write that the rules allow.
  await phone.openTab("Settings");
  await phone.toggleSharing();
  await expect(phone.findText("From this phone · Sent just now")).toBeVisible();
});

test("a password reset link sets a password that signs in", async ({ openApp, alice }) => {
  const newPassword = "a new password";
  const phone = await openApp();
  await phone.pressButton("Sign in");
  await phone.pressButton("Forgot your password?");
  await expect(phone.findText("Reset your password")).toBeVisible();
  await phone.fillField("Email", alice.email);
  await phone.pressButton("Send reset link");
  await phone.pressButton("Back to sign in");

  await confirmPasswordReset(alice.firebase.auth, await fetchResetCode(alice.email), newPassword);
  await phone.submitSignIn({ email: alice.email, password: newPassword });

  await expect(phone.findText("Before you start")).toBeVisible();
});
