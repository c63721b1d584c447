import { useTranslation } from "react-i18next";
import { formatInviteCode } from "../../../functions/domain/inviteCode.js";
import Button from "../../components/Button.js";
import { LinkIcon, MessageSquareIcon } from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useRequest } from "../../hooks/useRequest.js";
import { useNowMs, useRuntime } from "../../hooks/useRuntime.js";
import { cancelInvite } from "../../services/inviteService.js";
import { formatPhoneNumber } from "../../utils/phoneNumbers.js";

export default function SentInviteRow({ invite }) {
  const { t } = useTranslation();
  const { firebase } = useRuntime();
  const { formatExpiry, isolateText } = useFormatters();
  const nowMs = useNowMs();
  const [sendCancellation, isCancelling] = useRequest(() => cancelInvite(firebase, invite.code));
  const title = invite.phoneE164
    ? formatPhoneNumber(invite.phoneE164)
    : t("circle.inviteLink", { code: isolateText(formatInviteCode(invite.code)) });

  return (
    <ListRow
      icon={invite.phoneE164 ? MessageSquareIcon : LinkIcon}
      title={title}
      subtitle={formatExpiry(invite.expiresAtMs, nowMs)}
      control={
        <Button
          label={t("common.cancel")}
          accessibilityLabel={t("circle.cancelInviteLabel", { invite: title })}
          variant="plain"
          isCompact
          isBusy={isCancelling}
          onPress={sendCancellation}
        />
      }
    />
  );
}
