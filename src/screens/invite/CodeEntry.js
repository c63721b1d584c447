import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { INVITE_CODE_LENGTH, parseInviteCode } from "../../../functions/domain/inviteCode.js";
import Button from "../../components/Button.js";
import FormField from "../../components/FormField.js";
import SectionLabel from "../../components/SectionLabel.js";
import { spacing } from "../../theme/layout.js";

export default function CodeEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { code: "" } });
  const submitForm = form.handleSubmit((values) =>
    navigation.navigate("AcceptInvite", { code: parseInviteCode(values.code).code }),
  );

  function validateCode(text) {
    const { error, character } = parseInviteCode(text);
    return !error || t(`validation.code.${error}`, { character, codeLength: INVITE_CODE_LENGTH });
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{t("invite.enterCode")}</SectionLabel>
      <FormField
        form={form}
        name="code"
        label={t("invite.enterCode")}
        isLabelHidden
        placeholder={t("invite.codePlaceholder", { codeLength: INVITE_CODE_LENGTH })}
        validate={validateCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submitForm}
        trailing={
          <Button
            label={t("common.continue")}
            isCompact
            onPress={submitForm}
            style={styles.button}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  button: { marginVertical: spacing.sm, marginEnd: -spacing.sm },
});
