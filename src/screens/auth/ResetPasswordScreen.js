import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import FormError from "../../components/FormError.js";
import Heading from "../../components/Heading.js";
import { MailCheckIcon } from "../../components/icons.js";
import Page from "../../components/Page.js";
import StateMessage from "../../components/StateMessage.js";
import { useFormRequest } from "../../hooks/useFormRequest.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { requestPasswordReset } from "../../services/authService.js";
import { normalizeEmail } from "../../utils/formRules.js";
import EmailField from "./EmailField.js";

export default function ResetPasswordScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const { firebase } = useRuntime();
  const [requestedEmail, setRequestedEmail] = useState(null);
  const form = useForm({ defaultValues: { email: route.params.email } });
  const [submitForm, isBusy] = useFormRequest(form, async (values) => {
    const email = normalizeEmail(values.email);
    await requestPasswordReset(firebase, { email, language: i18n.language });
    setRequestedEmail(email);
  });

  if (requestedEmail) {
    return (
      <Page footer={<Button label={t("resetPassword.backToSignIn")} onPress={navigation.goBack} />}>
        <StateMessage
          icon={MailCheckIcon}
          tone="success"
          title={t("resetPassword.sentTitle")}
          message={t("resetPassword.sentMessage", { email: requestedEmail })}
        />
      </Page>
    );
  }

  return (
    <Page>
      <Heading
        variant="largeTitle"
        title={t("resetPassword.title")}
        message={t("resetPassword.message")}
      />
      <EmailField form={form} onSubmitEditing={submitForm} />
      <FormError form={form} />
      <Button label={t("resetPassword.submit")} isBusy={isBusy} onPress={submitForm} />
    </Page>
  );
}
