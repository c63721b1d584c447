import { useTranslation } from "react-i18next";
import { formatInviteCode } from "../../../functions/domain/inviteCode.js";
import Button from "../../components/Button.js";
import { LinkIcon, MessageSquareIcon } from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useRequest } from "../../hooks/useRequest.js";
import { useNowMs, useRuntime } from "../../hooks/useRuntime.js";
import { getErrorReason } from "../../i18n/errorMessages.js";
import { cancelInvite } from "../../services/inviteService.js";
import { formatPhoneNumber } from "../../utils/phoneNumbers.js";
import { showErrorToast } from "../../utils/toasts.js";

export default function SentInviteRow({ invite }) {
  const { t } = useTranslation();
  const { firebase } = useRuntime();
  const { formatExpiry, isolateText } = useFormatters();
  const nowMs = useNowMs();

  // The default message for "invite-used" addresses the invitee.
  function showCancellationError(message, error) {
    const isAccepted = getErrorReason(error) === "invite-used";
    showErrorToast(isAccepted ? t("circle.inviteAlreadyAccepted") : message);
  }

  const [sendCancellation, isCancelling] = useRequest(
    () => cancelInvite(firebase, invite.code),
    showCancellationError,
  );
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
