import { useTranslation } from "react-i18next";
import NameForm from "../../components/NameForm.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { renameConnection } from "../../services/connectionService.js";

export default function RenameMemberScreen({ route }) {
  const { t } = useTranslation();
  const { firebase } = useRuntime();
  const { connection } = route.params;
  return (
    <NameForm
      label={t("member.nickname")}
      hint={t("member.nicknameHint", { name: connection.memberDisplayName })}
      placeholder={connection.memberDisplayName}
      autoComplete="off"
      initialName={connection.nickname ?? ""}
      isOptional
      onSave={(nickname) => renameConnection(firebase, connection.id, nickname || null)}
    />
  );
}
