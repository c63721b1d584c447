import { useTranslation } from "react-i18next";
import { useAcceptedConnections } from "../hooks/useMembers.js";
import { useRequest } from "../hooks/useRequest.js";
import { useRuntime, useTrackerStore } from "../hooks/useRuntime.js";
import { useRecords, useSession } from "../hooks/useSession.js";
import { useSharing } from "../hooks/useSharing.js";
import { addIdToSlice } from "../state/sessionStore.js";
import { getMemberName, getSharePromptId, getShortMemberName } from "../utils/members.js";
import Button from "./Button.js";
import { UserPlusIcon } from "./icons.js";
import Notice from "./Notice.js";

/** Asks about a person who joined with the personal code while the user was sharing. */
export default function SharePrompt({ style }) {
  const { t } = useTranslation();
  const { tracker } = useRuntime();
  const { store } = useSession();
  const { isSharing } = useSharing();
  const answeredIds = useRecords("answeredPromptIds");
  const viewerIds = useTrackerStore((state) => state.share?.viewerIds);
  const connection = useAcceptedConnections().find(
    (candidate) =>
      candidate.needsSharePrompt &&
      !viewerIds?.includes(candidate.memberId) &&
      !answeredIds.includes(getSharePromptId(candidate)),
  );
  const [addViewer, isAdding] = useRequest(() => tracker.addViewer(connection.memberId));
  if (!connection || !isSharing) return null;

  return (
    <Notice
      tone="accent"
      icon={UserPlusIcon}
      title={t("sharePrompt.title", { name: getShortMemberName(connection) })}
      message={t("sharePrompt.message", { name: getMemberName(connection) })}
      style={style}
    >
      <Button label={t("sharePrompt.confirm")} isCompact isBusy={isAdding} onPress={addViewer} />
      <Button
        label={t("common.notNow")}
        variant="card"
        isCompact
        onPress={() => addIdToSlice(store, "answeredPromptIds", getSharePromptId(connection))}
      />
    </Notice>
  );
}
