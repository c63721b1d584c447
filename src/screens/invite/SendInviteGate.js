import { useTranslation } from "react-i18next";
import { MAX_OPEN_INVITES } from "../../../functions/domain/limits.js";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import { LinkIcon } from "../../components/icons.js";
import Notice from "../../components/Notice.js";
import { useRequest } from "../../hooks/useRequest.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useSentInvites } from "../../hooks/useSentInvites.js";
import { useSession, useSessionStore } from "../../hooks/useSession.js";
import { useSharing } from "../../hooks/useSharing.js";
import { useTabNavigation } from "../../hooks/useTabNavigation.js";
import { getReasonMessage } from "../../i18n/errorMessages.js";
import { cancelInvite } from "../../services/inviteService.js";
import { useInviteSender } from "./useInviteSender.js";

/**
 * Renders the send button `children`, unless the invite limit is reached or the last invite is
 * unconfirmed. Android does not report whether a message was sent, so the user is asked: an unsent
 * invite must not count toward the limit, and a sent one must stay valid.
 */
export default function SendInviteGate({ children }) {
  const { t } = useTranslation();
  const { firebase } = useRuntime();
  const { store } = useSession();
  const { isSharing } = useSharing();
  const { openComposer } = useInviteSender();
  const openTab = useTabNavigation();
  const sentInvites = useSentInvites();
  const unconfirmedCode = useSessionStore((state) => state.unconfirmedInviteCode);
  const unconfirmedInvite = sentInvites.find(({ code }) => code === unconfirmedCode);
  const [discardInvite, isDiscarding] = useRequest(() => cancelInvite(firebase, unconfirmedCode));
  const [resendInvite] = useRequest(() => openComposer(unconfirmedInvite));

  if (unconfirmedInvite) {
    return (
      <Notice
        tone="accent"
        icon={LinkIcon}
        title={t("invite.unconfirmed.title")}
        message={t("invite.unconfirmed.message")}
      >
        <Button
          label={t("invite.unconfirmed.confirm")}
          isCompact
          onPress={() => store.setState({ unconfirmedInviteCode: null })}
        />
        <Button
          label={t("invite.unconfirmed.resend")}
          variant="card"
          isCompact
          onPress={resendInvite}
        />
        <Button
          label={t("invite.unconfirmed.discard")}
          variant="card"
          isCompact
          isBusy={isDiscarding}
          onPress={discardInvite}
        />
      </Notice>
    );
  }

  if (sentInvites.length >= MAX_OPEN_INVITES) {
    return (
      <Notice title={getReasonMessage(t, "invite-limit-exceeded")}>
        <Button
          label={t("circle.open")}
          variant="card"
          isCompact
          onPress={() => openTab("Circle")}
        />
      </Notice>
    );
  }

  return (
    <>
      {children}
      {isSharing && (
        <AppText variant="secondary" color="secondaryText" isCentered>
          {t("invite.sharingNote")}
        </AppText>
      )}
    </>
  );
}
