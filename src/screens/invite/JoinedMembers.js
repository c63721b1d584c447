import { useState } from "react";
import { useTranslation } from "react-i18next";
import { UserCheckIcon } from "../../components/icons.js";
import Notice from "../../components/Notice.js";
import { useAcceptedConnections } from "../../hooks/useMembers.js";
import { getMemberName } from "../../utils/members.js";

/** Confirms each person who accepts while the Invite screen is open. */
export default function JoinedMembers() {
  const { t } = useTranslation();
  const [openedAtMs] = useState(Date.now);
  return useAcceptedConnections()
    .filter((connection) => connection.acceptedAtMs > openedAtMs && !connection.needsSharePrompt)
    .map((connection) => (
      <Notice
        key={connection.id}
        tone="success"
        icon={UserCheckIcon}
        title={t("alerts.event.accepted", { name: getMemberName(connection) })}
      />
    ));
}
