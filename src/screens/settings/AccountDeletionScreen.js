import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import ExplanationCard from "../../components/ExplanationCard.js";
import FormError from "../../components/FormError.js";
import FormField from "../../components/FormField.js";
import Heading from "../../components/Heading.js";
import { LogOutIcon, MapPinOffIcon, UserMinusIcon } from "../../components/icons.js";
import Page from "../../components/Page.js";
import { useFormRequest } from "../../hooks/useFormRequest.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { signOutUser } from "../../services/authService.js";
import { deleteUserAccount } from "../../services/profileService.js";
import { normalizeInput } from "../../utils/normalizeInput.js";
import { showToast } from "../../utils/toasts.js";

const CONFIRMATION_WORD = "DELETE";
const CONSEQUENCE_ICONS = { data: MapPinOffIcon, circle: UserMinusIcon, devices: LogOutIcon };

export default function AccountDeletionScreen() {
  const { t } = useTranslation();
  const { firebase } = useRuntime();
  const form = useForm({ defaultValues: { confirmation: "" } });

  const [submitForm, isDeleting] = useFormRequest(form, async () => {
    await deleteUserAccount(firebase);
    await signOutUser(firebase);
    showToast(t("deletion.deleted"));
  });

  function validateConfirmation(text) {
    const isMatch = normalizeInput(text).toUpperCase() === CONFIRMATION_WORD;
    return isMatch || t("deletion.mismatch", { word: CONFIRMATION_WORD });
  }

  return (
    <Page
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t("deletion.submit")}
            variant="destructive"
            isBusy={isDeleting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Heading title={t("deletion.heading")} message={t("deletion.message")} />
      <ExplanationCard keyPrefix="deletion" iconsByKey={CONSEQUENCE_ICONS} tone="danger" />
      <FormField
        form={form}
        name="confirmation"
        label={t("deletion.confirmationLabel", { word: CONFIRMATION_WORD })}
        validate={validateConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Page>
  );
}
