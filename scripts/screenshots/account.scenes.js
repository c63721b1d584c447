import { test } from "./fixtures.js";

test("signed-out states", async ({ openScene }) => {
  const scene = await openScene({ phoneState: { launchUrl: "porchlight://i/K7QM4XPD" } });
  await scene.waitForText("welcome.pendingInvite");
  await scene.setOnline(false);
  await scene.captureScreen("welcome-invited-offline");
  await scene.setOnline(true);
  await scene.pressButton("auth.createAccount");
  await scene.pressButton("auth.submitAccount");
  await scene.captureScreen("create-account-invalid");
  await scene.goBack();
  await scene.pressButton("auth.signIn");
  await scene.fillField("auth.email", "nobody@example.com");
  await scene.fillField("auth.password", "wrong password");
  await scene.pressButton("auth.signIn");
  await scene.waitForText("errors.wrong-credentials");
  await scene.captureScreen("sign-in-error");
  await scene.stallRequests(/signInWithPassword/);
  await scene.pressButton("auth.signIn");
  await scene.captureScreen("sign-in-saving");
  await scene.pressButton("auth.forgotPassword");
  await scene.captureScreen("reset-password");
  await scene.pressButton("resetPassword.submit");
  await scene.waitForText("resetPassword.sentTitle");
  await scene.captureScreen("reset-password-sent");
});

test("settings screens", async ({ openScene, newUser }) => {
  const scene = await openScene({ user: newUser });
  await scene.openTab("settings.title");
  await scene.page.getByRole("button", { name: newUser.email }).click();
  await scene.captureScreen("display-name");
  await scene.goBack();
  const rowKeysByScreen = {
    privacy: "privacy.title",
    language: "settings.language",
    credits: "credits.title",
  };
  for (const [screenName, rowKey] of Object.entries(rowKeysByScreen)) {
    await scene.pressRow(rowKey);
    await scene.captureScreen(screenName);
    await scene.goBack();
  }
  await scene.pressRow("changePassword.title");
  await scene.fillField("changePassword.current", "wrong password");
  await scene.fillField("changePassword.new", "a new password");
  await scene.pressButton("changePassword.title");
  await scene.waitForText("errors.wrong-current-password");
  await scene.captureScreen("change-password-error");
  await scene.goBack();
  await scene.pressRow("deletion.title");
  await scene.captureScreen("delete-account");
  await scene.goBack();
  await scene.setOnline(false);
  await scene.pressRow("settings.signOut");
  await scene.captureScreen("settings-offline-toast");
});

test("empty states", async ({ openScene, newUser }) => {
  const scene = await openScene({
    user: newUser,
    phoneState: { position: { lat: -40, lng: -120, accuracyM: 10 } },
  });
  await scene.pressRow("alerts.title");
  await scene.captureScreen("alerts-empty");
  await scene.goBack();
  await scene.pressButton("sos.title");
  await scene.captureScreen("sos-empty");
  await scene.goBack();
  await scene.page.getByTestId("sharing-status").click();
  await scene.captureScreen("visibility-empty");
  await scene.goBack();
  await scene.openTab("circle.title");
  await scene.captureScreen("circle-empty");
  await scene.openTab("places.title");
  await scene.captureScreen("places-empty");
  await scene.pressRow("nearby.subtitle");
  await scene.waitForText("nearby.emptyTitle");
  await scene.captureScreen("nearby-empty");
});

test("loading and load errors", async ({ openScene, newUser }) => {
  const scene = await openScene({ user: newUser });
  await scene.stallRequests(/Firestore\/Listen|getInviteCode|previewInvite/);
  await scene.restartWithSlices(newUser, {
    connections: null,
    invites: null,
    places: null,
    newestEvents: null,
  });
  await scene.waitForMap();
  await scene.captureScreen("map-loading");
  await scene.pressRow("alerts.title");
  await scene.captureScreen("alerts-loading");
  await scene.goBack();
  await scene.openTab("places.title");
  await scene.captureScreen("places-loading");
  await scene.openTab("circle.title");
  await scene.captureScreen("circle-loading");
  await scene.pressButton("invite.title");
  await scene.captureScreen("invite-loading");
  await scene.goBack();
  await scene.openLink("porchlight://i/K7QM4XPD");
  await scene.captureScreen("accept-loading");
  await scene.goBack();
  await scene.setOnline(false);
  await scene.captureScreen("circle-error");
  await scene.pressButton("invite.title");
  await scene.captureScreen("invite-error");
  await scene.goBack();
  await scene.openTab("places.title");
  await scene.captureScreen("places-error");
  await scene.openTab("map.title");
  await scene.captureScreen("map-error");
  await scene.pressRow("alerts.title");
  await scene.captureScreen("alerts-error");
  await scene.restartWithSlices(newUser, { profile: null });
  await scene.waitForText("auth.loadingAccount");
  await scene.captureScreen("profile-loading");
});

test("a listener error after loading", async ({ openScene, family }) => {
  const scene = await openScene({ user: family.ana });
  await scene.openTab("places.title");
  await scene.waitForText("places.saved");
  // The rules deny a query that does not filter by ownerId.
  await scene.page.route(/Firestore\/Listen/, (route) =>
    route.continue({ postData: route.request().postData()?.replaceAll("ownerId", "otherId") }),
  );
  await scene.restartApp();
  await scene.openTab("places.title");
  await scene.waitForText("common.updateFailed");
  await scene.captureScreen("places-update-error");
});

test("a render error", async ({ openScene }) => {
  const scene = await openScene({ expectedErrors: [/normalize/] });
  await scene.waitForText("welcome.consent.title");
  await scene.page.evaluate(() => delete String.prototype.normalize);
  await scene.pressButton("auth.createAccount");
  await scene.waitForText("crash.title");
  await scene.captureScreen("crash");
});
