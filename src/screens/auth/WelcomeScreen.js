import { useTranslation } from "react-i18next";
import { Image, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import logoImage from "../../../assets/logo.png";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import {
  GlobeIcon,
  PauseIcon,
  ShieldCheckIcon,
  UserCheckIcon,
  UserPlusIcon,
} from "../../components/icons.js";
import IconButton from "../../components/IconButton.js";
import Notice from "../../components/Notice.js";
import { useAppStore, useIsOnline } from "../../hooks/useRuntime.js";
import { LANGUAGE_NAMES } from "../../i18n/languageNames.js";
import { MIN_TOUCH_SIZE, floatingShadow, spacing } from "../../theme/layout.js";
import FeatureList from "./FeatureList.js";
import WelcomeIllustration from "./WelcomeIllustration.js";

const MIN_LARGE_HEADLINE_WIDTH = 370;
const FEATURE_ICONS = { consent: UserCheckIcon, pause: PauseIcon, history: ShieldCheckIcon };

export default function WelcomeScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const isNarrow = useSafeAreaFrame().width < MIN_LARGE_HEADLINE_WIDTH;
  const isOnline = useIsOnline();
  const hasPendingInvite = useAppStore((state) => state.pendingInviteCode !== null);

  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <WelcomeIllustration />
        <View style={[styles.topButtons, { top: insets.top + spacing.sm }]}>
          <IconButton
            icon={ShieldCheckIcon}
            label={t("privacy.title")}
            color="text"
            isFloating
            onPress={() => navigation.navigate("Privacy")}
            style={styles.privacyButton}
          />
          <Button
            label={LANGUAGE_NAMES[i18n.language]}
            accessibilityLabel={t("welcome.languageLabel", {
              language: LANGUAGE_NAMES[i18n.language],
            })}
            icon={GlobeIcon}
            variant="card"
            isCompact
            onPress={() => navigation.navigate("Language")}
            style={floatingShadow}
          />
        </View>
        <View style={[styles.summary, isNarrow && styles.narrowSummary]}>
          <View style={styles.brand}>
            <Image source={logoImage} style={styles.logo} />
            <AppText variant="title">{t("common.appName")}</AppText>
          </View>
          <AppText role="heading" variant={isNarrow ? "title" : "largeTitle"}>
            {t("welcome.headline")}
          </AppText>
          <FeatureList keyPrefix="welcome" iconsByKey={FEATURE_ICONS} />
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
        {hasPendingInvite && (
          <Notice
            tone="accent"
            icon={UserPlusIcon}
            title={t("welcome.pendingInvite")}
            style={styles.notice}
          />
        )}
        <Button
          label={isOnline ? t("auth.signIn") : t("auth.connectToSignIn")}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate("SignIn")}
        />
        <Button
          label={t("auth.createAccount")}
          variant="plain"
          onPress={() => navigation.navigate("CreateAccount")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  topButtons: { position: "absolute", end: spacing.lg, flexDirection: "row", gap: spacing.sm },
  privacyButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  summary: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  narrowSummary: { gap: spacing.md, marginTop: -spacing.lg },
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  logo: { width: 36, height: 36 },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  notice: { marginBottom: spacing.md },
});
