import { test } from "./fixtures.js";

test("invitation input and refusals", async ({ openScene, newUser }) => {
  const scene = await openScene({ user: newUser });
  await scene.pressButton("invite.title");
  const ownCode = await scene.page.getByTestId("personal-code").textContent();
  await scene.openTab("invite.phone.tab");
  await scene.fillField("invite.phone.label", "12ab");
  await scene.pressButton("invite.phone.compose");
  await scene.fillField("invite.enterCode", "K7QM 4XP0");
  await scene.pressButton("common.continue");
  await scene.captureScreen("invite-invalid");

  const codesByReason = { "invite-not-found": "K7QM4XPD", "already-connected": ownCode };
  for (const [reason, code] of Object.entries(codesByReason)) {
    await scene.fillField("invite.enterCode", code);
    await scene.pressButton("common.continue");
    await scene.waitForText(`accept.refusal.${reason}`);
    await scene.captureScreen(`accept-${reason}`);
    await scene.goBack();
  }

  await scene.openTab("invite.qr.tab");
  await scene.pressButton("invite.qr.scan");
  await scene.captureScreen("scan");
  await scene.scanQrCode("https://example.com/menu");
  await scene.captureScreen("scan-foreign-code");
  await scene.changeSystemSettings({ cameraPermission: "denied" });
  await scene.captureScreen("scan-permission-needed");
});

test("saving a nearby place", async ({ openScene, newUser }) => {
  const scene = await openScene({ user: newUser });
  await scene.openTab("places.title");
  await scene.pressRow("nearby.subtitle");
  await scene.pressRadio("nearby.category.park");
  await scene.pressRow("nearby.category.park");
  await scene.captureScreen("nearby-point");
  await scene.pressButton("nearby.saveAsPlace");
  await scene.setOnline(false);
  await scene.pressButton("placeEditor.save");
  await scene.captureScreen("place-editor-offline");
  await scene.setOnline(true);
  await scene.pressButton("placeEditor.save");
  await scene.waitForText("placeDetail.noMembers");
  await scene.captureScreen("place-detail-empty");
});
