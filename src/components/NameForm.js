import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { MAX_PERSON_NAME_LENGTH } from "../../functions/domain/limits.js";
import { normalizeText } from "../../functions/domain/text.js";
import { useCloseScreen } from "../hooks/useCloseScreen.js";
import { useDiscardGuard } from "../hooks/useDiscardGuard.js";
import { useFormRequest } from "../hooks/useFormRequest.js";
import { createNameValidator } from "../utils/formRules.js";
import Button from "./Button.js";
import FormError from "./FormError.js";
import FormField from "./FormField.js";
import Page from "./Page.js";

/** A page that edits one person's name, and closes after `onSave(name)` resolves. */
export default function NameForm({ initialName, isOptional, onSave, ...fieldProps }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const form = useForm({ defaultValues: { name: initialName } });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const [submitForm, isSaving] = useFormRequest(form, async ({ name }) => {
    await onSave(normalizeText(name));
    markSaved();
    closeScreen();
  });

  return (
    <Page footer={<Button label={t("common.save")} isBusy={isSaving} onPress={submitForm} />}>
      <FormField
        {...fieldProps}
        form={form}
        name="name"
        validate={createNameValidator(t, MAX_PERSON_NAME_LENGTH, { isOptional })}
        characterLimit={MAX_PERSON_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
      <FormError form={form} />
    </Page>
  );
}
