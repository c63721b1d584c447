import { test } from "./fixtures.js";

test("sending an SOS", async ({ openScene, family }) => {
  const scene = await openScene({ user: family.ana });
  await scene.pressButton("sos.title");
  await scene.pressRow("sos.recipients.count", { count: 4 });
  await scene.captureScreen("sos-recipients");
  await scene.goBack();
  await scene.setOnline(false);
  await scene.holdSosButtonUntil("sos.retrying.title");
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
  await scene.pressButton("common.close");
  await scene.openTab("circle.title");
  await scene.captureScreen("circle-sos");
  await scene.tapPush({ data: { type: "arrive", memberId: family.maya.uid } });
  await scene.captureScreen("member-other-sos");
});

test("a refused SOS", async ({ openScene, family }) => {
  const scene = await openScene({ user: family.ana });
  const error = { status: "FAILED_PRECONDITION", details: { reason: "not-connected" } };
  await scene.page.route(/startSos/, (route) => route.fulfill({ status: 400, json: { error } }));
  await scene.pressButton("sos.title");
  await scene.holdSosButtonUntil("sos.notSent");
  await scene.captureScreen("sos-not-sent");
});
