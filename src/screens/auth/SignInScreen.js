import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import FormError from "../../components/FormError.js";
import Heading from "../../components/Heading.js";
import Page from "../../components/Page.js";
import PasswordField from "../../components/PasswordField.js";
import { useFormRequest } from "../../hooks/useFormRequest.js";
import { useIsOnline, useRuntime } from "../../hooks/useRuntime.js";
import { signInUser } from "../../services/authService.js";
import { normalizeEmail } from "../../utils/formRules.js";
import EmailField from "./EmailField.js";

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { firebase } = useRuntime();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { email: "", password: "" } });
  const [submitForm, isBusy] = useFormRequest(form, ({ email, password }) =>
    signInUser(firebase, { email: normalizeEmail(email), password }),
  );

  return (
    <Page>
      <Heading
        variant="largeTitle"
        title={t("auth.signInTitle")}
        message={t("auth.signInMessage")}
      />
      <EmailField form={form} nextFieldName="password" />
      <PasswordField
        form={form}
        name="password"
        label={t("auth.password")}
        onSubmitEditing={submitForm}
      />
      <FormError form={form} />
      <Button
        label={isOnline ? t("auth.signIn") : t("auth.connectToSignIn")}
        isDisabled={!isOnline}
        isBusy={isBusy}
        onPress={submitForm}
      />
      <Button
        label={t("auth.forgotPassword")}
        variant="plain"
        isCompact
        onPress={() => navigation.navigate("ResetPassword", { email: form.getValues("email") })}
      />
    </Page>
  );
}
