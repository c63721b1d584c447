import { screen } from "@testing-library/react-native";
import { buildError, buildProfile } from "../support/records.js";
import { enterText, getButton, getSwitch, pressButton, runAction } from "./support/actions.js";
import { launchApp } from "./support/launchApp.js";

const PASSWORD = "correct horse";

async function openSignIn() {
  const app = await launchApp({ records: { user: null } });
  await pressButton("Sign in");
  return app;
}

async function submitSignIn({ email = "sam@example.com", password = PASSWORD } = {}) {
  await enterText("Email", email);
  await enterText("Password", password);
  await pressButton("Sign in");
}

describe("Welcome", () => {
  test("hides the splash screen", async () => {
    const app = await launchApp({ records: { user: null } });
    expect(app.getCalls("hideSplashScreen")).toHaveLength(1);
  });

  test("does not appear before Auth has reported its user", async () => {
    const app = await launchApp({ records: { user: undefined } });
    expect(screen.queryByText("Sign in")).not.toBeOnTheScreen();
    expect(app.getCalls("hideSplashScreen")).toEqual([]);
  });

  test("opens the privacy page without an account", async () => {
    await launchApp({ records: { user: null } });
    await pressButton("Privacy and safety");
    expect(screen.getByRole("heading", { name: "What is stored" })).toBeOnTheScreen();
  });

  test("disables sign-in until the device is online", async () => {
    const app = await launchApp({ records: { user: null }, isOnline: false });
    expect(getButton("Connect to sign in")).toBeDisabled();
    await runAction(() => app.setOnline(true));
    expect(getButton("Sign in")).toBeEnabled();
  });
});

describe("sign-in", () => {
  test("normalizes the email and leaves the password as typed", async () => {
    const { backend } = await openSignIn();
    await submitSignIn({ email: " Sam@Example.com ", password: " Secret " });
    expect(backend.getRequests("signInUser")).toEqual([
      [{ email: "sam@example.com", password: " Secret " }],
    ]);
  });

  test("shows each field's error and sends no request", async () => {
    const { backend } = await openSignIn();
    await submitSignIn({ email: "sam@", password: "" });
    expect(screen.getByRole("alert", { name: /Enter an email address/ })).toBeOnTheScreen();
    expect(screen.getByRole("alert", { name: "Enter your password." })).toBeOnTheScreen();
    expect(backend.getRequests("signInUser")).toEqual([]);
  });

  test.each([
    ["auth/invalid-credential", /email or password isn’t right/],
    ["auth/too-many-requests", /Too many tries/],
    ["auth/user-disabled", /has been disabled/],
    ["auth/network-request-failed", /Couldn’t reach Porchlight/],
    ["auth/internal-error", /Something went wrong/],
  ])("explains %s and keeps the input", async (code, expectedMessage) => {
    const { backend } = await openSignIn();
    backend.services.signInUser.mockRejectedValue(buildError(code));
    await submitSignIn();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText("Password")).toHaveDisplayValue(PASSWORD);
  });

  test("opens the Map when an attempt succeeds after a refusal", async () => {
    const { backend } = await openSignIn();
    backend.services.signInUser.mockRejectedValueOnce(buildError("auth/invalid-credential"));
    await submitSignIn();
    await pressButton("Sign in");
    expect(screen.getByLabelText("Map of your circle")).toBeOnTheScreen();
  });

  test("ignores a second press while the request is pending", async () => {
    const { backend } = await openSignIn();
    backend.deferRequest("signInUser");
    await submitSignIn();
    await pressButton("Sign in");
    expect(getButton("Sign in")).toBeBusy();
    expect(backend.getRequests("signInUser")).toHaveLength(1);
  });

  test("masks the password until the user reveals it", async () => {
    await openSignIn();
    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);
    await pressButton("Show password");
    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
  });

  test("passes the typed email to the password reset", async () => {
    const { backend } = await openSignIn();
    await enterText("Email", " Sam@Example.com ");
    await pressButton("Forgot your password?");
    await pressButton("Send reset link");
    expect(backend.getRequests("requestPasswordReset")).toEqual([
      [{ email: "sam@example.com", language: "en" }],
    ]);
    expect(screen.getByRole("heading", { name: "Check your email" })).toBeOnTheScreen();
  });
});

describe("account creation", () => {
  const records = { user: null, profile: null };

  async function submitAccount({ name = "Sam", password = PASSWORD } = {}) {
    await pressButton("Create an account");
    await enterText("Your name", name);
    await enterText("Email", "sam@example.com");
    await enterText("Password", password);
    await pressButton("Create account");
  }

  test("creates the profile with the normalized name", async () => {
    const { backend } = await launchApp({ records });
    await submitAccount({ name: "  李明   Li " });
    expect(backend.getRequests("createProfile")).toEqual([
      [{ displayName: "李明 Li", language: "en" }],
    ]);
  });

  test.each([
    [{ name: "   " }, "Enter a name."],
    [{ name: "x".repeat(31) }, "Use 30 characters or fewer."],
    [{ password: "1234567" }, "Use at least 8 characters."],
  ])("refuses %j", async (input, expectedMessage) => {
    const { backend } = await launchApp({ records });
    await submitAccount(input);
    expect(screen.getByRole("alert", { name: expectedMessage })).toBeOnTheScreen();
    expect(backend.getRequests("createAuthUser")).toEqual([]);
  });

  test("explains an email that already has an account", async () => {
    const { backend } = await launchApp({ records });
    backend.services.createAuthUser.mockRejectedValue(buildError("auth/email-already-in-use"));
    await submitAccount();
    expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
  });
});

describe("missing profile", () => {
  test("is created with the name of the email address", async () => {
    const { backend } = await launchApp({ records: { profile: null } });
    expect(backend.getRequests("createProfile")).toEqual([
      [{ displayName: "sam", language: "en" }],
    ]);
  });

  test("is created on Retry after a failure", async () => {
    const { backend } = await launchApp({ records: { profile: undefined } });
    backend.services.createProfile.mockRejectedValueOnce(buildError("functions/unavailable"));
    await runAction(() => backend.setRecords({ profile: null }));
    await pressButton("Retry");
    expect(screen.getByLabelText("Map of your circle")).toBeOnTheScreen();
  });

  test("returns to Welcome if another device deleted the account", async () => {
    const { backend } = await launchApp({ records: { profile: buildProfile() } });
    backend.services.createProfile.mockRejectedValue(buildError("functions/unauthenticated"));
    await runAction(() => backend.setRecords({ profile: null }));
    expect(getButton("Create an account")).toBeOnTheScreen();
  });
});

describe("permissions primer", () => {
  const firstLaunch = {
    hasSeenPrimer: false,
    locationPermission: { status: "undetermined" },
    pushPermission: { status: "undetermined", canAskAgain: true },
  };
  const getStatuses = ({ state }) => [state.locationPermission.status, state.pushPermission.status];

  test("requests location, background location and notifications on Continue", async () => {
    const app = await launchApp(firstLaunch);
    await pressButton("Continue");
    expect(getStatuses(app)).toEqual(["always", "granted"]);
  });

  test("leaves sharing off after the permissions are granted", async () => {
    const { backend } = await launchApp(firstLaunch);
    await pressButton("Continue");
    expect(getSwitch("Share my location")).not.toBeChecked();
    expect(backend.trackingServer.fixes).toEqual([]);
  });

  test("requests nothing on Not now", async () => {
    const app = await launchApp(firstLaunch);
    await pressButton("Not now");
    expect(screen.getByLabelText("Map of your circle")).toBeOnTheScreen();
    expect(getStatuses(app)).toEqual(["undetermined", "undetermined"]);
  });

  test("still lists the members after a denial", async () => {
    await launchApp({ ...firstLaunch, shouldGrantRequests: false });
    await pressButton("Continue");
    expect(screen.getByText("Sharing is off – permission needed")).toBeOnTheScreen();
    expect(getButton("Ana Reyes")).toBeOnTheScreen();
  });

  test("leads to a Map with the user's position once location is granted", async () => {
    await launchApp(firstLaunch);
    await pressButton("Continue");
    expect(screen.getByLabelText("Your location")).toBeOnTheScreen();
  });
});
