import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../theme/layout.js";
import {
  MIN_PASSWORD_LENGTH,
  createNewPasswordValidator,
  createPasswordValidator,
} from "../utils/formRules.js";
import FormField from "./FormField.js";
import IconButton from "./IconButton.js";
import { EyeIcon, EyeOffIcon } from "./icons.js";

export default function PasswordField({ isNewPassword = false, ...fieldProps }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      {...fieldProps}
      validate={isNewPassword ? createNewPasswordValidator(t) : createPasswordValidator(t)}
      hint={isNewPassword && t("auth.passwordHint", { minLength: MIN_PASSWORD_LENGTH })}
      autoComplete={isNewPassword ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOffIcon : EyeIcon}
          label={isRevealed ? t("auth.hidePassword") : t("auth.showPassword")}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  revealButton: { marginEnd: -spacing.md },
});
