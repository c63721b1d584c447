import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import {
  CalendarXIcon,
  HourglassIcon,
  LinkIcon,
  SearchXIcon,
  UserCheckIcon,
  UsersIcon,
} from "../../components/icons.js";
import LoadError from "../../components/LoadError.js";
import Page from "../../components/Page.js";
import StateMessage from "../../components/StateMessage.js";
import { useCloseScreen } from "../../hooks/useCloseScreen.js";
import { useRequest } from "../../hooks/useRequest.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useRecords } from "../../hooks/useSession.js";
import { useTabNavigation } from "../../hooks/useTabNavigation.js";
import { getErrorMessage, getErrorReason } from "../../i18n/errorMessages.js";
import { declineInvite } from "../../services/inviteService.js";

const STATES_BY_REASON = {
  "invite-not-found": { icon: SearchXIcon, tone: "warning" },
  "invite-expired": { icon: CalendarXIcon, tone: "warning" },
  "invite-used": { icon: LinkIcon, tone: "warning" },
  "already-connected": { icon: UserCheckIcon, tone: "success", shouldOpenCircle: true },
  "connection-limit-exceeded": { icon: UsersIcon, tone: "warning", shouldOpenCircle: true },
  "inviter-limit-exceeded": { icon: UsersIcon, tone: "warning" },
  "rate-limited": { icon: HourglassIcon, tone: "warning" },
};

/** Explains why the invitation `code` cannot be accepted. */
export default function InviteRefusal({ code, error, onRetry }) {
  const { t } = useTranslation();
  const { firebase } = useRuntime();
  const openTab = useTabNavigation();
  const closeScreen = useCloseScreen();
  const hasPendingRow = useRecords("connections").some(({ inviteCode }) => inviteCode === code);
  const [removePendingRow, isRemoving] = useRequest(async () => {
    await declineInvite(firebase, code);
    closeScreen();
  });
  const reason = getErrorReason(error);
  const state = STATES_BY_REASON[reason];

  if (!state) {
    return (
      <Page>
        <LoadError error={error} onRetry={onRetry} />
      </Page>
    );
  }

  return (
    <Page
      footer={
        <>
          {state.shouldOpenCircle ? (
            <Button label={t("circle.open")} onPress={() => openTab("Circle")} />
          ) : (
            <Button label={t("common.close")} onPress={closeScreen} />
          )}
          {hasPendingRow && (
            <Button
              label={t("accept.removeInvitation")}
              variant="plain"
              isBusy={isRemoving}
              onPress={removePendingRow}
            />
          )}
        </>
      }
    >
      <StateMessage
        icon={state.icon}
        tone={state.tone}
        title={t(`accept.refusal.${reason}`)}
        message={getErrorMessage(t, error)}
      />
    </Page>
  );
}
