import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import FormError from "../../components/FormError.js";
import { CheckIcon, SmartphoneIcon } from "../../components/icons.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import PasswordField from "../../components/PasswordField.js";
import { useCloseScreen } from "../../hooks/useCloseScreen.js";
import { useFormRequest } from "../../hooks/useFormRequest.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useSession } from "../../hooks/useSession.js";
import { changePassword } from "../../services/authService.js";
import { disconnectOtherDevices } from "../../state/otherDevices.js";
import { showToast } from "../../utils/toasts.js";

export default function ChangePasswordScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { store } = useSession();
  const closeScreen = useCloseScreen();
  // If the second step fails, submitting again repeats only that step.
  const [isPasswordChanged, setIsPasswordChanged] = useState(false);
  const form = useForm({ defaultValues: { currentPassword: "", newPassword: "" } });

  const [submitForm, isBusy] = useFormRequest(form, async (passwords) => {
    if (!isPasswordChanged) await changePassword(runtime.firebase, passwords);
    setIsPasswordChanged(true);
    await disconnectOtherDevices(runtime, store);
    showToast(t("changePassword.changed"));
    closeScreen();
  });

  return (
    <Page
      footer={
        <Button
          label={isPasswordChanged ? t("changePassword.signOutOthers") : t("changePassword.title")}
          isBusy={isBusy}
          onPress={submitForm}
        />
      }
    >
      {isPasswordChanged ? (
        <Notice tone="success" icon={CheckIcon} title={t("changePassword.changed")} />
      ) : (
        <>
          <PasswordField
            form={form}
            name="currentPassword"
            label={t("changePassword.current")}
            nextFieldName="newPassword"
          />
          <PasswordField
            form={form}
            name="newPassword"
            label={t("changePassword.new")}
            isNewPassword
            onSubmitEditing={submitForm}
          />
        </>
      )}
      <FormError form={form} />
      <Notice
        tone="accent"
        icon={SmartphoneIcon}
        title={t("changePassword.noteTitle")}
        message={t("changePassword.noteMessage")}
      />
    </Page>
  );
}
