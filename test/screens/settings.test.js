import { screen } from "@testing-library/react-native";
import arabicStrings from "../../src/i18n/locales/ar.json";
import { INVITE_CODE, USER, buildError, buildProfile, buildRefusal } from "../support/records.js";
import {
  enterText,
  getButton,
  openTab,
  pressButton,
  runAction,
  selectRadio,
} from "./support/actions.js";
import { launchApp, launchSharingApp, relaunchApp } from "./support/launchApp.js";

const NETWORK_MESSAGE = /Couldn’t reach Porchlight/;

async function openSettings(options) {
  const app = await launchApp(options);
  await openTab("Settings");
  return app;
}

describe("display name", () => {
  async function saveName(name) {
    await pressButton("Sam Reyes");
    await enterText("Your name", name);
    await pressButton("Save");
  }

  test("is saved, and its screen closes without a discard question", async () => {
    const { backend } = await openSettings({ confirmResult: false });
    await saveName(" Samira ");
    expect(backend.getRequests("updateDisplayName")).toEqual([[USER.uid, "Samira"]]);
    expect(getButton("Sign out")).toBeOnTheScreen();
  });

  test("is kept in the form after a failure", async () => {
    const { backend } = await openSettings();
    backend.services.updateDisplayName.mockRejectedValue(buildError("deadline-exceeded"));
    await saveName("Samira");
    expect(screen.getByText(NETWORK_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Samira");
  });
});

describe("Settings", () => {
  test.each([
    ["Not allowed", { locationPermission: { status: "denied" } }],
    [/You could miss an SOS/, { pushPermission: { status: "denied", canAskAgain: false } }],
  ])("opens the system settings from the status %s", async (statusText, deviceState) => {
    const app = await openSettings(deviceState);
    await pressButton(statusText);
    expect(app.getCalls("openSystemSettings")).toHaveLength(1);
  });

  test("shows the regenerated invite code", async () => {
    const { backend } = await openSettings();
    backend.services.regenerateInviteCode.mockResolvedValue({ code: INVITE_CODE });
    await pressButton("Regenerate invite code");
    expect(screen.getByText("Your new code is K7QM 4XPD")).toBeOnTheScreen();
  });

  test("keeps the invite code without confirmation", async () => {
    const { backend } = await openSettings({ confirmResult: false });
    await pressButton("Regenerate invite code");
    expect(backend.getRequests("regenerateInviteCode")).toEqual([]);
  });

  test("passes one export to the share sheet for two presses", async () => {
    const app = await openSettings();
    const request = app.backend.deferRequest("exportUserData");
    await pressButton("Export my data");
    await pressButton("Export my data");
    await runAction(() => request.resolve({ places: [] }));
    expect(app.getCalls("shareJsonFile")).toEqual([["porchlight-data.json", { places: [] }]]);
  });

  test("reports a failed export", async () => {
    const { backend } = await openSettings();
    backend.services.exportUserData.mockRejectedValue(buildError("functions/internal"));
    await pressButton("Export my data");
    expect(screen.getByText(NETWORK_MESSAGE)).toBeOnTheScreen();
  });
});

describe("sign-out", () => {
  test("pauses sharing and returns to Welcome", async () => {
    const { backend } = await launchSharingApp();
    await openTab("Settings");
    await pressButton("Sign out");
    expect(backend.trackingServer.share.state).toBe("paused");
    expect(getButton("Create an account")).toBeOnTheScreen();
  });

  test("warns that it ends an SOS", async () => {
    const app = await openSettings();
    await runAction(app.runtime.tracker.startSos);
    await pressButton("Sign out");
    expect(app.getLastDialog().message).toMatch(/An SOS sent from this phone will end/);
  });

  test("unregisters the push token", async () => {
    const { backend } = await openSettings({ pushToken: "ios:own" });
    await pressButton("Sign out");
    expect(backend.getRequests("unregisterPushToken")).toEqual([["ios:own"]]);
  });

  test("does not happen if the server is unreachable", async () => {
    const { backend } = await openSettings();
    backend.trackingServer.isReachable = false;
    await pressButton("Sign out");
    expect(screen.getByText(NETWORK_MESSAGE)).toBeOnTheScreen();
    expect(backend.getRequests("signOutUser")).toEqual([]);
  });
});

describe("password change", () => {
  const twoDevices = {
    pushToken: "ios:own",
    records: { profile: buildProfile({ pushTokens: ["ios:own", "android:other"] }) },
  };

  async function submitPasswords() {
    await pressButton("Change password");
    await enterText("Current password", "old password");
    await enterText("New password", "new password");
    await pressButton("Change password");
  }

  test("unregisters only the push tokens of other devices", async () => {
    const { backend } = await openSettings(twoDevices);
    await submitPasswords();
    expect(backend.getRequests("unregisterPushToken")).toEqual([["android:other"]]);
  });

  test("pauses sharing from another device", async () => {
    const { trackingServer } = (await openSettings()).backend;
    await runAction(() =>
      trackingServer.updateShare({ state: "active", reportingDeviceId: "tab" }),
    );
    await submitPasswords();
    expect(trackingServer.share.state).toBe("paused");
  });

  test("explains a wrong current password and disconnects nothing", async () => {
    const { backend } = await openSettings(twoDevices);
    backend.services.changePassword.mockRejectedValue(buildRefusal("wrong-current-password"));
    await submitPasswords();
    expect(screen.getByText("Your current password isn’t right.")).toBeOnTheScreen();
    expect(backend.getRequests("unregisterPushToken")).toEqual([]);
  });

  test("repeats only the disconnection if that step failed", async () => {
    const { backend } = await openSettings(twoDevices);
    backend.services.unregisterPushToken.mockRejectedValueOnce(buildError("functions/internal"));
    await submitPasswords();
    await pressButton("Sign out other devices");
    expect(backend.getRequests("changePassword")).toEqual([
      [{ currentPassword: "old password", newPassword: "new password" }],
    ]);
    expect(backend.getRequests("unregisterPushToken")).toHaveLength(2);
  });
});

describe("account deletion", () => {
  async function submitDeletion(text) {
    await pressButton("Delete account");
    await enterText("Type DELETE to confirm", text);
    await pressButton("Delete my account");
  }

  test("needs the word DELETE", async () => {
    const { backend } = await openSettings();
    await submitDeletion("DELET");
    expect(screen.getByRole("alert")).toHaveTextContent(/Type the word DELETE/);
    expect(backend.getRequests("deleteUserAccount")).toEqual([]);
  });

  test("returns to Welcome", async () => {
    await openSettings();
    await submitDeletion(" delete ");
    expect(getButton("Create an account")).toBeOnTheScreen();
  });

  test("removes the uid from storage", async () => {
    const { storage } = (await openSettings()).device;
    await submitDeletion(" delete ");
    const keys = await storage.getAllKeys();
    const values = await Promise.all(keys.map(storage.getItem));
    expect([...keys, ...values].join()).not.toContain(USER.uid);
  });

  test("leaves the user signed in after a failure", async () => {
    const { backend } = await openSettings();
    backend.services.deleteUserAccount.mockRejectedValue(buildError("functions/unavailable"));
    await submitDeletion("DELETE");
    expect(screen.getByText(NETWORK_MESSAGE)).toBeOnTheScreen();
    expect(backend.getRequests("signOutUser")).toEqual([]);
  });
});

describe("language", () => {
  async function selectLanguage(name) {
    await pressButton(/^Language/);
    await selectRadio(name);
  }

  test("defaults to the language of the device", async () => {
    const locale = { languageTags: ["de-AT"], regionCode: "AT" };
    await launchApp({ records: { user: null }, locale });
    expect(getButton("Deutsch")).toBeOnTheScreen();
  });

  test("chosen on Welcome, offline too, persists across a restart", async () => {
    const app = await launchApp({ records: { user: null }, isOnline: false });
    await selectLanguage("Français");
    await relaunchApp(app, { records: { user: null } });
    expect(getButton("Français")).toBeOnTheScreen();
  });

  test("chosen in Settings is saved on the account, with no restart", async () => {
    const app = await openSettings();
    await selectLanguage("Deutsch");
    expect(app.backend.getRequests("updateLanguage")).toEqual([[USER.uid, "de"]]);
    expect(app.getCalls("confirmAction")).toEqual([]);
  });

  test("is unchanged if saving fails", async () => {
    const { backend } = await openSettings();
    backend.services.updateLanguage.mockRejectedValue(buildError("unknown"));
    await selectLanguage("Deutsch");
    expect(screen.getByRole("radio", { name: "English" })).toBeChecked();
  });

  test("follows a change from another device", async () => {
    const { backend } = await openSettings();
    await runAction(() => backend.setRecords({ profile: buildProfile({ language: "es" }) }));
    expect(getButton("Español")).toBeOnTheScreen();
  });

  test.each([
    [true, 1],
    [false, 0],
  ])("Arabic with confirmResult=%s restarts %i times", async (confirmResult, expectedCount) => {
    const app = await openSettings({ confirmResult });
    await selectLanguage("العربية");
    expect(app.getCalls("setRightToLeft").at(-1)).toEqual([true]);
    expect(app.getCalls("confirmAction")).toHaveLength(1);
    expect(app.getCalls("restartApp")).toHaveLength(expectedCount);
  });

  test("Arabic uses the dual form although Hermes has no Intl.PluralRules", async () => {
    const profile = buildProfile({ language: "ar" });
    await launchSharingApp({ records: { profile }, viewerIds: ["mom", "dad"] });
    expect(screen.getByText(arabicStrings.sharing.visibleTo_two)).toBeOnTheScreen();
  });

  test("Arabic offers no restart once the layout is right-to-left", async () => {
    const records = { profile: buildProfile({ language: "ar" }) };
    const app = await relaunchApp(await launchApp({ records }), { records, isRightToLeft: true });
    expect(app.getCalls("confirmAction")).toEqual([]);
  });
});
