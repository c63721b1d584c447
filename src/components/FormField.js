import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { countCharacters, normalizeText } from "../../functions/domain/text.js";
import { useTheme } from "../hooks/useTheme.js";
import { CONTROL_HEIGHT, radius, spacing } from "../theme/layout.js";
import AppText from "./AppText.js";
import AppTextInput from "./AppTextInput.js";
import FieldError from "./FieldError.js";

/**
 * A labelled field of `form`. `characterLimit` shows a counter, and never truncates the input.
 * With `nextFieldName`, the return key moves the focus there.
 */
export default function FormField({
  form,
  name,
  validate,
  label,
  hint,
  characterLimit,
  nextFieldName,
  trailing,
  isLabelHidden = false,
  ...inputProps
}) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control: form.control, name, rules: { validate } });
  const { ref: registerInput, value, onChange } = field;
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.inputBorder;
  const borderColor = fieldState.error ? colors.danger : validBorderColor;
  const returnKeyProps = nextFieldName
    ? {
        returnKeyType: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => form.setFocus(nextFieldName),
      }
    : { returnKeyType: "done" };

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.frame, { backgroundColor: colors.card, borderColor }]}>
        <AppTextInput
          {...returnKeyProps}
          {...inputProps}
          ref={registerInput}
          label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {characterLimit && (
          <AppText variant="secondary" color="secondaryText">
            {`${countCharacters(normalizeText(value))}/${characterLimit}`}
          </AppText>
        )}
        {trailing}
      </View>
      <FieldError message={fieldState.error?.message} />
      {hint && !fieldState.error && (
        <AppText variant="secondary" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderRadius: radius.input,
  },
});
