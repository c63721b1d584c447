import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { usePushRegistration } from "../hooks/usePushRegistration.js";
import { useSessionStore } from "../hooks/useSession.js";
import { useUploadRefusalToast } from "../hooks/useUploadRefusalToast.js";
import AlertsScreen from "../screens/alerts/AlertsScreen.js";
import PermissionsPrimerScreen from "../screens/auth/PermissionsPrimerScreen.js";
import ProfileLoadingScreen from "../screens/auth/ProfileLoadingScreen.js";
import MemberActionsScreen from "../screens/circle/MemberActionsScreen.js";
import RenameMemberScreen from "../screens/circle/RenameMemberScreen.js";
import AcceptInviteScreen from "../screens/invite/AcceptInviteScreen.js";
import InviteScreen from "../screens/invite/InviteScreen.js";
import ScanCodeScreen from "../screens/invite/ScanCodeScreen.js";
import NearbyPointScreen from "../screens/places/NearbyPointScreen.js";
import NearbyScreen from "../screens/places/NearbyScreen.js";
import PlaceDetailScreen from "../screens/places/PlaceDetailScreen.js";
import PlaceEditorScreen from "../screens/places/PlaceEditorScreen.js";
import AccountDeletionScreen from "../screens/settings/AccountDeletionScreen.js";
import ChangePasswordScreen from "../screens/settings/ChangePasswordScreen.js";
import CreditsScreen from "../screens/settings/CreditsScreen.js";
import DisplayNameScreen from "../screens/settings/DisplayNameScreen.js";
import LanguageScreen from "../screens/settings/LanguageScreen.js";
import PrivacyAndSafetyScreen from "../screens/settings/PrivacyAndSafetyScreen.js";
import ShareDurationScreen from "../screens/sharing/ShareDurationScreen.js";
import StartSharingScreen from "../screens/sharing/StartSharingScreen.js";
import VisibilityScreen from "../screens/sharing/VisibilityScreen.js";
import SosRecipientsScreen from "../screens/sos/SosRecipientsScreen.js";
import SosScreen from "../screens/sos/SosScreen.js";
import HomeTabs from "./HomeTabs.js";
import { useStackOptions } from "./useStackOptions.js";

const { Navigator, Screen } = createNativeStackNavigator();

const NO_HEADER = { headerShown: false };
// "contained" keeps the screen inside the app's root view on iOS, below the toasts.
const SHEET = { ...NO_HEADER, presentation: "containedTransparentModal", animation: "fade" };

const PROFILE_LOADING_ROUTES = [
  { name: "ProfileLoading", component: ProfileLoadingScreen, options: NO_HEADER },
];
const PRIMER_ROUTES = [{ name: "Primer", component: PermissionsPrimerScreen, options: NO_HEADER }];
const MAIN_ROUTES = [
  { name: "Tabs", component: HomeTabs, options: NO_HEADER },
  { name: "Alerts", component: AlertsScreen, titleKey: "alerts.title" },
  { name: "Sos", component: SosScreen, titleKey: "sos.title" },
  { name: "SosRecipients", component: SosRecipientsScreen, titleKey: "sos.recipients.title" },
  { name: "StartSharing", component: StartSharingScreen, titleKey: "sharing.switchLabel" },
  { name: "Visibility", component: VisibilityScreen, titleKey: "visibility.title" },
  { name: "ShareDuration", component: ShareDurationScreen, options: SHEET },
  { name: "Invite", component: InviteScreen, titleKey: "invite.title" },
  { name: "ScanCode", component: ScanCodeScreen, titleKey: "scan.title" },
  { name: "AcceptInvite", component: AcceptInviteScreen, titleKey: "accept.title" },
  { name: "MemberActions", component: MemberActionsScreen, options: SHEET },
  { name: "RenameMember", component: RenameMemberScreen, titleKey: "member.rename" },
  { name: "PlaceEditor", component: PlaceEditorScreen, options: NO_HEADER },
  { name: "PlaceDetail", component: PlaceDetailScreen, titleKey: "placeDetail.title" },
  { name: "Nearby", component: NearbyScreen, titleKey: "nearby.title" },
  { name: "NearbyPoint", component: NearbyPointScreen, options: SHEET },
  { name: "DisplayName", component: DisplayNameScreen, titleKey: "auth.name" },
  { name: "Language", component: LanguageScreen, titleKey: "settings.language" },
  { name: "ChangePassword", component: ChangePasswordScreen, titleKey: "changePassword.title" },
  { name: "Privacy", component: PrivacyAndSafetyScreen, titleKey: "privacy.title" },
  { name: "Credits", component: CreditsScreen, titleKey: "credits.title" },
  { name: "AccountDeletion", component: AccountDeletionScreen, titleKey: "deletion.title" },
];

function selectRoutes({ profile, hasSeenPrimer }) {
  if (!profile) return PROFILE_LOADING_ROUTES;
  return hasSeenPrimer ? MAIN_ROUTES : PRIMER_ROUTES;
}

export default function SignedInStack() {
  const { t } = useTranslation();
  const routes = useSessionStore(selectRoutes);
  usePushRegistration();
  useUploadRefusalToast();

  return (
    <Navigator screenOptions={useStackOptions()}>
      {routes.map(({ name, component, titleKey, options }) => (
        <Screen
          key={name}
          name={name}
          component={component}
          options={options ?? { title: t(titleKey) }}
        />
      ))}
    </Navigator>
  );
}
