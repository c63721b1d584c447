import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import { createEmailValidator } from "../../utils/formRules.js";

export default function EmailField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t("auth.email")}
      validate={createEmailValidator(t)}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
