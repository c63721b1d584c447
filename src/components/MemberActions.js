import { useTranslation } from "react-i18next";
import { useConfirmation } from "../hooks/useConfirmation.js";
import { useRequest } from "../hooks/useRequest.js";
import { useRuntime } from "../hooks/useRuntime.js";
import { useSentInvites } from "../hooks/useSentInvites.js";
import { useSharing } from "../hooks/useSharing.js";
import { useTheme } from "../hooks/useTheme.js";
import { useViewerSwitch } from "../hooks/useViewerSwitch.js";
import { removeConnection } from "../services/connectionService.js";
import { getMemberName, getShortMemberName } from "../utils/members.js";
import Card from "./Card.js";
import { EyeIcon, PencilIcon, UserMinusIcon } from "./icons.js";
import ListRow from "./ListRow.js";
import SwitchRow from "./SwitchRow.js";
import { showToast } from "../utils/toasts.js";

/** The "can see me" switch, Rename and Remove for one connection. */
export default function MemberActions({ connection, onRename, onRemoved }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { firebase } = useRuntime();
  const confirmAction = useConfirmation();
  const { isSharing } = useSharing();
  const { isViewer, isRemovalPending, setIsViewer } = useViewerSwitch(connection);
  const context = useSentInvites().length > 0 ? "openInvites" : undefined;
  const name = getMemberName(connection);

  const [removeMember, isRemoving] = useRequest(async () => {
    if (!(await confirmAction("dialogs.removeMember", { name, context, isDestructive: true })))
      return;
    await removeConnection(firebase, connection.memberId);
    showToast(t("member.removed", { name }));
    onRemoved();
  });

  function getViewerSubtitle() {
    if (isRemovalPending) return t("sharing.detail.pausing");
    return isViewer && !isSharing ? t("visibility.seesWhenSharing") : undefined;
  }

  return (
    <Card>
      <SwitchRow
        leading={<EyeIcon size={20} color={colors.secondaryText} />}
        title={t("member.canSeeMe", { name: getShortMemberName(connection) })}
        subtitle={getViewerSubtitle()}
        value={isViewer}
        onValueChange={setIsViewer}
      />
      <ListRow
        leading={<PencilIcon size={20} color={colors.secondaryText} />}
        title={t("member.rename")}
        hasChevron
        onPress={onRename}
      />
      <ListRow
        leading={<UserMinusIcon size={20} color={colors.danger} />}
        title={t("member.remove")}
        titleColor="danger"
        isBusy={isRemoving}
        onPress={removeMember}
      />
    </Card>
  );
}
