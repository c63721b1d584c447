import { DEMO_PLACES } from "../../dev/demo/geography.js";
import { uploadDemoFix } from "../../dev/demo/seedDemoFamily.js";
import { updateLanguage } from "../../src/services/profileService.js";
import { test } from "./fixtures.js";

test("first launch @main", async ({ openScene, newUser }) => {
  const scene = await openScene();
  await updateLanguage(newUser.firebase, newUser.uid, scene.language);
  await scene.waitForText("welcome.consent.title");
  await scene.captureScreen("welcome");
  await scene.pressButton("auth.createAccount");
  await scene.captureScreen("create-account");
  await scene.goBack();
  await scene.pressButton("auth.signIn");
  await scene.fillField("auth.email", "noor@example.com");
  await scene.fillField("auth.password", newUser.password);
  await scene.captureScreen("sign-in");
  await scene.fillField("auth.email", newUser.email);
  await scene.pressButton("auth.signIn");
  await scene.waitForText("primer.title");
  await scene.captureScreen("primer");
  await scene.pressButton("common.continue");
  await scene.waitForText("map.empty");
  await scene.captureScreen("map-empty");
});

test("map and sharing @main", async ({ openScene, family }) => {
  await uploadDemoFix(family.maya, DEMO_PLACES.school.coordinate);
  const scene = await openScene({ user: family.ana });
  await scene.pressSwitch("sharing.switchLabel");
  await scene.captureScreen("start-sharing");
  await scene.pressButton("startSharing.submit", { count: 4 });
  await scene.waitForText("sharing.visibleTo", { count: 4 });
  await scene.captureScreen("map");
  await scene.page.getByTestId("member-list").getByRole("button", { name: "Maya" }).click();
  await scene.captureScreen("member");
  await scene.pressButton("common.close");
  await scene.pressRow("alerts.title");
  await scene.captureScreen("alerts");
  await scene.goBack();
  await scene.pressButton("sos.title");
  await scene.captureScreen("sos");
  await scene.goBack();
  await scene.page.getByTestId("sharing-status").click();
  await scene.pressSwitch("member.canSeeMe", { name: "Grandma" });
  await scene.captureScreen("visibility-confirmation");
  await scene.chooseInDialog("dialogs.removeViewer.removeSos");
  await scene.waitForText("visibility.seesPaused");
  await scene.captureScreen("visibility");
  await scene.pressRow("visibility.shareUntil");
  await scene.captureScreen("share-duration");
});

test("circle and invitations @main", async ({ openScene, family }) => {
  const scene = await openScene({ user: family.ana });
  await scene.openTab("circle.title");
  await scene.captureScreen("circle");
  await scene.pressButton("circle.reviewLabel", { name: family.sam.displayName });
  await scene.waitForText("accept.message");
  await scene.captureScreen("accept");
  await scene.goBack();
  await scene.pressButton("invite.title");
  for (const tabId of ["code", "qr", "link", "phone"]) {
    await scene.openTab(`invite.${tabId}.tab`);
    await scene.captureScreen(`invite-${tabId}`);
  }
  await scene.goBack();
  await scene.pressButton("circle.optionsLabel", { name: "Dad" });
  await scene.captureScreen("member-actions");
  await scene.pressButton("member.rename");
  await scene.captureScreen("rename");
});

test("places and settings @main", async ({ openScene, family }) => {
  const scene = await openScene({ user: family.ana });
  await scene.openTab("settings.title");
  await scene.captureScreen("settings");
  await scene.openTab("places.title");
  await scene.captureScreen("places");
  await scene.page.getByRole("button", { name: "School 150" }).click();
  await scene.captureScreen("place-detail");
  await scene.goBack();
  await scene.pressRow("nearby.subtitle");
  await scene.waitForText("nearby.coverageNote");
  await scene.captureScreen("nearby");
  await scene.goBack();
  await scene.pressButton("places.add");
  await scene.pressRadio("placeEditor.preset.home");
  await scene.captureScreen("place-editor");
});
