import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import FormError from "../../components/FormError.js";
import FormField from "../../components/FormField.js";
import { MessageSquareIcon } from "../../components/icons.js";
import { useFormRequest } from "../../hooks/useFormRequest.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { parsePhoneNumber } from "../../utils/phoneNumbers.js";
import { showToast } from "../../utils/toasts.js";
import InviteCard from "./InviteCard.js";
import SendInviteGate from "./SendInviteGate.js";
import { useInviteSender } from "./useInviteSender.js";

export default function PhoneTab({ form }) {
  const { t } = useTranslation();
  const { regionCode } = useRuntime().device.locale.getLocale();
  const { sendNewInvite } = useInviteSender();

  const [submitForm, isBusy] = useFormRequest(form, async ({ phoneNumber }) => {
    const outcome = await sendNewInvite(parsePhoneNumber(phoneNumber, regionCode).phoneE164);
    if (outcome !== "dismissed") form.resetField("phoneNumber");
    if (outcome === "sent") showToast(t("invite.created"));
  });

  function validatePhoneNumber(phoneNumber) {
    const { error } = parsePhoneNumber(phoneNumber, regionCode);
    return !error || t(`validation.phone.${error}`);
  }

  return (
    <>
      <InviteCard tabId="phone" icon={MessageSquareIcon}>
        <FormField
          form={form}
          name="phoneNumber"
          label={t("invite.phone.label")}
          validate={validatePhoneNumber}
          inputMode="tel"
          autoComplete="off"
          onSubmitEditing={submitForm}
        />
      </InviteCard>
      <FormError form={form} />
      <SendInviteGate>
        <Button label={t("invite.phone.compose")} isBusy={isBusy} onPress={submitForm} />
      </SendInviteGate>
    </>
  );
}
