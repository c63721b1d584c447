import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import { CopyIcon, KeyRoundIcon } from "../../components/icons.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { showToast } from "../../utils/toasts.js";
import InviteCard from "./InviteCard.js";
import PersonalCode from "./PersonalCode.js";

export default function CodeTab({ personalInvite }) {
  const { t } = useTranslation();
  const { clipboard } = useRuntime().device;
  const { invite } = personalInvite;

  async function copyCode() {
    await clipboard.copyText(invite.code);
    showToast(t("invite.code.copied"));
  }

  return (
    <>
      <InviteCard tabId="code" icon={KeyRoundIcon}>
        <PersonalCode {...personalInvite} />
      </InviteCard>
      <Button
        label={t("invite.code.copy")}
        icon={CopyIcon}
        variant="tinted"
        isDisabled={!invite}
        onPress={copyCode}
      />
    </>
  );
}
