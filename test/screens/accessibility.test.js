import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import {
  DAD,
  INVITE_CODE,
  MOM_WITH_SOS,
  buildConnection,
  buildEvent,
  buildFix,
  buildInvite,
  buildPlace,
} from "../support/records.js";
import { openVisibility, pressButton, setSwitch } from "./support/actions.js";
import { launchApp, launchSharingApp, openScreen } from "./support/launchApp.js";

describe("every control has a role and an accessible name", () => {
  const signedOut = { records: { user: null } };
  const signedIn = {
    points: [{ name: "Oak Park", category: "park", lat: 40.01, lng: -75 }],
    records: {
      connections: [
        MOM_WITH_SOS,
        DAD,
        buildConnection("kim", "Kim Lee", { status: "pending", inviteCode: INVITE_CODE }),
      ],
      fixes: { mom: buildFix(), dad: buildFix({ lat: 41 }) },
      invites: [buildInvite("PERS2345", { channel: "code" }), buildInvite(INVITE_CODE)],
      places: [buildPlace()],
      newestEvents: [buildEvent("a", { read: false })],
      unreadCount: 1,
    },
  };

  // A host view with `onClick` is a Pressable. The OS supplies the role of the other types.
  const isPressable = (element) => element.type === "View" && element.props.onClick !== undefined;
  const isNativeControl = ({ type }) =>
    typeof type === "string" && /TextInput|Switch|Slider/.test(type);

  function assertControlsAccessible() {
    const controls = screen.root
      .findAll((element) => isPressable(element) || isNativeControl(element))
      .filter((element) => !isHiddenFromAccessibility(element));
    expect(controls.length).toBeGreaterThan(0);
    for (const control of controls) expect(control).toHaveAccessibleName();
    for (const { props } of controls.filter(isPressable)) {
      expect(props.role ?? props.accessibilityRole).toMatch(/^(button|link|radio|tab)$/);
    }
  }

  test.each([
    ["Welcome", [], signedOut],
    ["Sign in", ["Sign in"], signedOut],
    ["Create an account", ["Create an account"], signedOut],
    ["Reset password", ["Sign in", "Forgot your password?"], signedOut],
    ["profile loading", [], { records: { profile: undefined } }],
    ["permissions primer", [], { hasSeenPrimer: false }],
    ["Map", [], signedIn],
    ["Member detail", ["Show on map"], signedIn],
    ["Alerts", [/^Alerts/], signedIn],
    ["SOS", ["SOS"], {}],
    ["Who gets my SOS", ["SOS", /^Goes to/], {}],
    ["Circle", ["Circle"], signedIn],
    ["member options", ["Circle", "Options for Ana Reyes"], signedIn],
    ["Rename", ["Show on map", "Rename"], signedIn],
    ["Invitation", ["Circle", "Review"], signedIn],
    ["Invite by code", ["Circle", "Invite"], signedIn],
    ["Invite by QR code", ["Circle", "Invite", "QR"], signedIn],
    ["Invite by link", ["Circle", "Invite", "Link"], signedIn],
    ["Invite by phone", ["Circle", "Invite", "Phone"], signedIn],
    ["Scan a code", ["Circle", "Invite", "QR", "Scan their code"], signedIn],
    ["Places", ["Places"], signedIn],
    ["place editor", ["Places", "Add place"], signedIn],
    ["place detail", ["Places", "Home"], signedIn],
    ["Nearby", ["Places", "Nearby"], signedIn],
    ["Nearby point", ["Places", "Nearby", "Oak Park"], signedIn],
    ["Settings", ["Settings"], signedIn],
    ["Your name", ["Settings", "Sam Reyes"], signedIn],
    ["Who can see me", ["Settings", "Who can see me"], signedIn],
    ["Language", ["Settings", "Language"], signedIn],
    ["Change password", ["Settings", "Change password"], signedIn],
    ["About", ["Settings", "About"], signedIn],
    ["Delete account", ["Settings", "Delete account"], signedIn],
  ])("on %s", async (title, path, options) => {
    await openScreen(path, options);
    assertControlsAccessible();
  });

  test("on Share my location", async () => {
    await launchApp();
    await setSwitch("Share my location", true);
    assertControlsAccessible();
  });

  test("on Share until", async () => {
    await launchSharingApp();
    await openVisibility();
    await pressButton("Share until");
    assertControlsAccessible();
  });
});
