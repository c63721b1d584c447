import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Heading from "../../components/Heading.js";
import Page from "../../components/Page.js";
import SliceGate from "../../components/SliceGate.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { signOutUser } from "../../services/authService.js";

/** Shown between sign-in and the first profile snapshot, while the User is created if missing. */
export default function ProfileLoadingScreen() {
  const { t } = useTranslation();
  const { firebase } = useRuntime();
  return (
    <Page
      footer={
        <Button
          label={t("settings.signOut")}
          variant="plain"
          onPress={() => signOutUser(firebase)}
        />
      }
    >
      <Heading
        variant="largeTitle"
        title={t("common.appName")}
        message={t("auth.loadingAccount")}
      />
      <SliceGate sliceNames={["profile"]} />
    </Page>
  );
}
