import { useTranslation } from "react-i18next";
import NameForm from "../../components/NameForm.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useSession, useSessionStore } from "../../hooks/useSession.js";
import { updateDisplayName } from "../../services/profileService.js";

export default function DisplayNameScreen() {
  const { t } = useTranslation();
  const { firebase } = useRuntime();
  const { uid } = useSession();
  const displayName = useSessionStore((state) => state.profile.displayName);
  return (
    <NameForm
      label={t("auth.name")}
      isLabelHidden
      hint={t("auth.nameHint")}
      autoComplete="name"
      initialName={displayName}
      onSave={(name) => updateDisplayName(firebase, uid, name)}
    />
  );
}
