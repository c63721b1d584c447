import { expect } from "@playwright/test";
import { startSharing, test } from "./fixtures.js";

function interceptUploads({ page }, handleRoute) {
  return page.route(/documents:commit/, (route) =>
    route.request().postData().includes('"recordedAt"') ? handleRoute(route) : route.fallback(),
  );
}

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

test("interrupted sharing", async ({ openScene, newUser }) => {
  const scene = await openScene({ user: newUser });
  await interceptUploads(scene, (route) => route.abort());
  await scene.pressSwitch("sharing.switchLabel");
  await scene.waitForText("notices.unreachable.message");
  await scene.captureScreen("map-unreachable");
  await scene.changeSystemSettings({ locationPermission: "denied" });
  await scene.waitForText("notices.permissionNeeded.title");
  await scene.changeSystemSettings({ locationPermission: "always" });
  await scene.waitForText("notices.interrupted.title");
  await scene.captureScreen("map-interrupted");
});

test("refused uploads", async ({ openScene, family }) => {
  const scene = await openScene({ user: family.ana });
  const refusal = { status: 403, json: { error: { status: "PERMISSION_DENIED" } } };
  await interceptUploads(scene, (route) => route.fulfill(refusal));
  await startSharing(scene);
  await scene.waitForText("notices.uploadRefused.message");
  await expect(scene.page.getByText(scene.t("sharing.uploadRefused"))).not.toBeInViewport();
  await scene.captureScreen("map-upload-refused");
});

test("location not requested yet", async ({ openScene, newUser }) => {
  const scene = await openScene({
    user: newUser,
    phoneState: { locationPermission: "undetermined" },
  });
  await scene.captureScreen("map-no-location");
  await scene.openTab("places.title");
  await scene.pressButton("places.add");
  await scene.captureScreen("place-editor-no-location");
});

test("notifications off", async ({ openScene, family }) => {
  const scene = await openScene({
    user: family.ana,
    phoneState: { notificationPermission: "denied" },
  });
  await scene.waitForText("notices.notificationsOff.title");
  await scene.captureScreen("map-notifications-off");
});

test("a connection that ends, and one that begins", async ({ openScene, family }) => {
  const scene = await openScene({ user: family.ana });
  await scene.tapPush({ data: { type: "arrive", memberId: family.leo.uid } });
  await family.leo.call("removeConnection", { memberId: family.ana.uid });
  await scene.waitForText("member.notConnected");
  await scene.captureScreen("member-not-connected");
  await scene.pressButton("common.close");
  await scene.openTab("circle.title");
  await scene.pressButton("invite.title");
  const { code } = await family.ana.call("getInviteCode");
  await family.noor.call("acceptInvite", { code, shouldShareLocation: false });
  await scene.waitForText("alerts.event.accepted", { name: family.noor.displayName });
  await scene.captureScreen("invite-joined");
});
