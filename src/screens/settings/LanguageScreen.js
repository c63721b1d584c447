import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SUPPORTED_LANGUAGES } from "../../../functions/domain/languages.js";
import Card from "../../components/Card.js";
import Page from "../../components/Page.js";
import RadioRow from "../../components/RadioRow.js";
import { useCloseScreen } from "../../hooks/useCloseScreen.js";
import { useRequest } from "../../hooks/useRequest.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useSession } from "../../hooks/useSession.js";
import { LANGUAGE_NAMES } from "../../i18n/languageNames.js";
import { updateLanguage } from "../../services/profileService.js";
import { applyLanguage } from "../../state/language.js";

export default function LanguageScreen() {
  const { t, i18n } = useTranslation();
  const runtime = useRuntime();
  const session = useSession();
  const closeScreen = useCloseScreen();
  const [requestedLanguage, setRequestedLanguage] = useState(null);

  async function saveOnDevice(language) {
    await applyLanguage(runtime, language);
    closeScreen();
  }

  const [saveOnAccount, isSaving] = useRequest(async (language) => {
    setRequestedLanguage(language);
    await updateLanguage(runtime.firebase, session.uid, language);
    await saveOnDevice(language);
  });

  return (
    <Page>
      <Card note={session && t("settings.languageNote")}>
        {SUPPORTED_LANGUAGES.map((language) => (
          <RadioRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            isSelected={language === i18n.language}
            isBusy={isSaving && language === requestedLanguage}
            onPress={() => (session ? saveOnAccount(language) : saveOnDevice(language))}
          />
        ))}
      </Card>
    </Page>
  );
}
