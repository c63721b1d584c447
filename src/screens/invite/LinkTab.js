import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import { LinkIcon, ShareIcon } from "../../components/icons.js";
import { useRequest } from "../../hooks/useRequest.js";
import { showToast } from "../../utils/toasts.js";
import InviteCard from "./InviteCard.js";
import SendInviteGate from "./SendInviteGate.js";
import { useInviteSender } from "./useInviteSender.js";

export default function LinkTab() {
  const { t } = useTranslation();
  const { sendNewInvite } = useInviteSender();
  const [shareLink, isBusy] = useRequest(async () => {
    if ((await sendNewInvite()) === "sent") showToast(t("invite.created"));
  });

  return (
    <>
      <InviteCard tabId="link" icon={LinkIcon} />
      <SendInviteGate>
        <Button
          label={t("invite.link.share")}
          icon={ShareIcon}
          isBusy={isBusy}
          onPress={shareLink}
        />
      </SendInviteGate>
    </>
  );
}
