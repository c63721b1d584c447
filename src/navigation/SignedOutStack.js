import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import CreateAccountScreen from "../screens/auth/CreateAccountScreen.js";
import ResetPasswordScreen from "../screens/auth/ResetPasswordScreen.js";
import SignInScreen from "../screens/auth/SignInScreen.js";
import WelcomeScreen from "../screens/auth/WelcomeScreen.js";
import LanguageScreen from "../screens/settings/LanguageScreen.js";
import PrivacyAndSafetyScreen from "../screens/settings/PrivacyAndSafetyScreen.js";
import { useStackOptions } from "./useStackOptions.js";

const { Navigator, Screen } = createNativeStackNavigator();

export default function SignedOutStack() {
  const { t } = useTranslation();
  return (
    <Navigator screenOptions={useStackOptions()}>
      <Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
      <Screen name="SignIn" component={SignInScreen} options={{ title: "" }} />
      <Screen name="CreateAccount" component={CreateAccountScreen} options={{ title: "" }} />
      <Screen name="ResetPassword" component={ResetPasswordScreen} options={{ title: "" }} />
      <Screen
        name="Language"
        component={LanguageScreen}
        options={{ title: t("settings.language") }}
      />
      <Screen
        name="Privacy"
        component={PrivacyAndSafetyScreen}
        options={{ title: t("privacy.title") }}
      />
    </Navigator>
  );
}
