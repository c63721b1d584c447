import { createTestUser, getAdminFirestore } from "../../test/support/emulator.js";
import { captureRefusal, test } from "./fixtures.js";

const UNKNOWN_CODE = "K7QM4XPD";

test("invitation input", async ({ openScene, newUser }) => {
  const scene = await openScene({ user: newUser });
  await scene.pressButton("invite.title");
  await scene.openTab("invite.phone.tab");
  await scene.fillField("invite.phone.label", "12ab");
  await scene.pressButton("invite.phone.compose");
  await scene.fillField("invite.enterCode", "K7QM 4XP0");
  await scene.pressButton("common.continue");
  await scene.captureScreen("invite-invalid");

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

test("invitation refusals", async ({ openScene, newUser }) => {
  const inviter = await createTestUser();
  const createCode = async () => (await inviter.call("createInvite", { channel: "link" })).code;
  const [expiredCode, usedCode] = [await createCode(), await createCode()];
  await getAdminFirestore()
    .doc(`invites/${expiredCode}`)
    .update({ expiresAt: new Date(0) });
  await (
    await createTestUser()
  ).call("acceptInvite", { code: usedCode, shouldShareLocation: false });
  const scene = await openScene({ user: newUser });

  await captureRefusal(scene, (await newUser.call("getInviteCode")).code, "already-connected");
  await captureRefusal(scene, expiredCode, "invite-expired");
  await captureRefusal(scene, usedCode, "invite-used");
  await captureRefusal(scene, UNKNOWN_CODE, "invite-not-found");
  for (let attemptIndex = 0; attemptIndex < 10; attemptIndex++) {
    await Promise.allSettled([newUser.call("previewInvite", { code: UNKNOWN_CODE })]);
  }
  await captureRefusal(scene, UNKNOWN_CODE, "rate-limited");
});

test("an invite that Android did not confirm", async ({ openScene, newUser }) => {
  const { code } = await newUser.call("createInvite", { channel: "link" });
  const scene = await openScene({ user: newUser });
  await scene.restartWithSlices(newUser, { unconfirmedInviteCode: code });
  await scene.pressButton("invite.title");
  await scene.openTab("invite.link.tab");
  await scene.waitForText("invite.unconfirmed.title");
  await scene.captureScreen("invite-unconfirmed");
});
