import { startSharing, test } from "./fixtures.js";

test("permission and offline states", async ({ openScene, family }) => {
  const scene = await openScene({ user: family.ana });
  await startSharing(scene);
  await scene.changeSystemSettings({ locationPermission: "whileInUse" });
  await scene.captureScreen("map-while-in-use");
  await scene.changeSystemSettings({ locationPermission: "always", isLocationPrecise: false });
  await scene.captureScreen("map-approximate");
  await scene.changeSystemSettings({ isLocationPrecise: true, areLocationServicesEnabled: false });
  await scene.captureScreen("map-services-off");
  await scene.changeSystemSettings({ areLocationServicesEnabled: true });

  const { code } = await family.ana.call("getInviteCode");
  await family.noor.call("acceptInvite", { code, shouldShareLocation: false });
  await scene.waitForText("sharePrompt.title", { name: "Noor" });
  await scene.captureScreen("map-share-prompt");
  await scene.setOnline(false);
  await scene.pressSwitch("sharing.switchLabel");
  await scene.captureScreen("map-offline-pause");
  await scene.setOnline(true);

  await scene.changeSystemSettings({
    locationPermission: "denied",
    notificationPermission: "denied",
  });
  await scene.waitForText("sharing.detail.permissionNeeded");
  await scene.captureScreen("map-permission-needed");
  await scene.pressRow("alerts.title");
  await scene.captureScreen("alerts-notifications-off");
  await scene.goBack();
  await scene.openTab("circle.title");
  await scene.page.getByRole("button", { name: /^Dad/ }).last().click();
  await scene.captureScreen("member-paused");
  await scene.pressButton("common.close");
  await scene.openTab("places.title");
  await scene.pressRow("nearby.subtitle");
  await scene.captureScreen("nearby-permission-needed");
});

test("another device and a wrong clock", async ({ openScene, family }) => {
  const scene = await openScene({ user: family.maya });
  await scene.waitForText("notices.otherDevice.title");
  await scene.captureScreen("map-other-device");
  await scene.page.clock.setSystemTime(Date.now() + 20 * 60_000);
  await scene.pressButton("sharing.useThisPhone");
  await scene.pressButton("startSharing.submit", { count: 1 });
  await scene.waitForText("notices.wrongClock.title");
  await scene.captureScreen("map-wrong-clock");
});

test("sending an SOS", async ({ openScene, family }) => {
  const scene = await openScene({ user: family.ana });
  await scene.pressButton("sos.title");
  await scene.pressRow("sos.recipients.count", { count: 4 });
  await scene.captureScreen("sos-recipients");
  await scene.goBack();
  await scene.setOnline(false);
  await scene.page.getByRole("button", { name: scene.t("dialogs.sendSos.confirm") }).hover();
  await scene.page.mouse.down();
  await scene.waitForText("sos.retrying.title");
  await scene.page.mouse.up();
  await scene.captureScreen("sos-retrying");
  await scene.setOnline(true);
  await scene.waitForText("sos.active.title");
  await family.dad.call("acknowledgeSos", { memberId: family.ana.uid });
  await scene.waitForText("sos.seenBy", { names: "Dad" });
  await scene.captureScreen("sos-sent");
  await scene.goBack();
  await scene.captureScreen("map-own-sos");
  await scene.pressButton("sos.view");
  await scene.changeSystemSettings({ locationPermission: "denied" });
  await scene.captureScreen("sos-no-location");
  await scene.changeSystemSettings({ locationPermission: "always" });
  await scene.setOnline(false);
  await scene.pressButton("dialogs.cancelSos.confirm");
  await scene.chooseInDialog("dialogs.cancelSos.confirm");
  await scene.captureScreen("sos-cancelling");
});

test("receiving an SOS @main", async ({ openScene, family }) => {
  await family.leo.call("startSos", { sosId: "demo-sos", deviceId: "demo-phone" });
  const scene = await openScene({ user: family.ana });
  await scene.captureScreen("map-sos");
  await scene.pressRow("alerts.title");
  await scene.captureScreen("alerts-sos");
  await scene.pressButton("sos.showOnMap");
  await scene.captureScreen("member-sos");
});

test("interrupted sharing", async ({ openScene, newUser }) => {
  const scene = await openScene({ user: newUser });
  await scene.page.route(/documents:commit/, (route) =>
    route.request().postData().includes('"recordedAt"') ? route.abort() : route.fallback(),
  );
  await scene.pressSwitch("sharing.switchLabel");
  await scene.waitForText("notices.unreachable.message");
  await scene.captureScreen("map-unreachable");
  await scene.changeSystemSettings({ locationPermission: "denied" });
  await scene.waitForText("notices.permissionNeeded.title");
  await scene.changeSystemSettings({ locationPermission: "always" });
  await scene.waitForText("notices.interrupted.title");
  await scene.captureScreen("map-interrupted");
});
