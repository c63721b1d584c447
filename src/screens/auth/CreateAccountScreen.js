import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { MAX_PERSON_NAME_LENGTH } from "../../../functions/domain/limits.js";
import { normalizeText } from "../../../functions/domain/text.js";
import Button from "../../components/Button.js";
import FormError from "../../components/FormError.js";
import FormField from "../../components/FormField.js";
import Heading from "../../components/Heading.js";
import Page from "../../components/Page.js";
import PasswordField from "../../components/PasswordField.js";
import { useFormRequest } from "../../hooks/useFormRequest.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { createAuthUser } from "../../services/authService.js";
import { createNameValidator, normalizeEmail } from "../../utils/formRules.js";
import EmailField from "./EmailField.js";

export default function CreateAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { appStore, firebase } = useRuntime();
  const form = useForm({ defaultValues: { displayName: "", email: "", password: "" } });
  const [submitForm, isBusy] = useFormRequest(form, ({ displayName, email, password }) => {
    appStore.setState({ pendingDisplayName: normalizeText(displayName) });
    return createAuthUser(firebase, { email: normalizeEmail(email), password });
  });

  return (
    <Page>
      <Heading
        variant="largeTitle"
        title={t("auth.createAccount")}
        message={t("auth.createAccountMessage")}
      />
      <FormField
        form={form}
        name="displayName"
        label={t("auth.name")}
        hint={t("auth.nameHint")}
        validate={createNameValidator(t, MAX_PERSON_NAME_LENGTH)}
        characterLimit={MAX_PERSON_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        nextFieldName="email"
      />
      <EmailField form={form} nextFieldName="password" />
      <PasswordField
        form={form}
        name="password"
        label={t("auth.password")}
        isNewPassword
        onSubmitEditing={submitForm}
      />
      <FormError form={form} />
      <Button label={t("auth.submitAccount")} isBusy={isBusy} onPress={submitForm} />
      <Button
        label={t("privacy.title")}
        variant="plain"
        isCompact
        onPress={() => navigation.navigate("Privacy")}
      />
    </Page>
  );
}
