import { useTranslation } from "react-i18next";
import { buildInviteLink, formatInviteCode } from "../../../functions/domain/inviteCode.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useSession } from "../../hooks/useSession.js";
import { cancelInvite, createInvite } from "../../services/inviteService.js";

/** Passes single-use invites to the OS, and cancels those that were not sent. */
export function useInviteSender() {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const { config, device, firebase } = useRuntime();
  const { store } = useSession();

  async function openComposer({ code, phoneE164 }) {
    const link = buildInviteLink(config.linkBaseUrl, code);
    const message = t("invite.messageText", { link, code: isolateText(formatInviteCode(code)) });
    const smsOutcome = phoneE164
      ? await device.sms.composeMessage(phoneE164, message)
      : "unavailable";
    return smsOutcome === "unavailable" ? device.shareSheet.shareText(message) : smsOutcome;
  }

  /** Resolves to "sent", "dismissed" or "unknown". */
  async function sendNewInvite(phoneE164) {
    const { code } = await createInvite(firebase, phoneE164);
    let outcome = "dismissed";
    try {
      outcome = await openComposer({ code, phoneE164 });
    } finally {
      if (outcome === "dismissed") await cancelInvite(firebase, code);
    }
    if (outcome === "unknown") store.setState({ unconfirmedInviteCode: code });
    return outcome;
  }

  return { openComposer, sendNewInvite };
}
