import Slider from "@react-native-community/slider";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  MAX_PLACE_NAME_LENGTH,
  MAX_PLACE_RADIUS_M,
  MIN_PLACE_RADIUS_M,
} from "../../../functions/domain/limits.js";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Chip from "../../components/Chip.js";
import FormError from "../../components/FormError.js";
import FormField from "../../components/FormField.js";
import { useAddress } from "../../hooks/useAddress.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { MIN_TOUCH_SIZE, floatingShadow, radius, spacing } from "../../theme/layout.js";
import { createNameValidator } from "../../utils/formRules.js";
import { joinDetails } from "../../utils/joinDetails.js";
import { PRESET_ICONS } from "./placeIcons.js";
import { usePlaceSubmission } from "./usePlaceSubmission.js";

const RADIUS_STEP_M = 50;
const PANEL_PADDING = 20;

export default function PlaceForm({ form, savedPlaceId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance, formatMeters, isolateText } = useFormatters();
  const { usesMiles } = useRuntime().device.locale.getLocale();
  const insets = useSafeAreaInsets();
  const [name, radiusM, center] = useWatch({
    control: form.control,
    name: ["name", "radiusM", "center"],
  });
  const address = useAddress(center);
  const [submitForm, isSaving] = usePlaceSubmission(form, savedPlaceId);
  const setField = (fieldName, value) =>
    form.setValue(fieldName, value, { shouldDirty: true, shouldValidate: true });

  return (
    <View style={[styles.panel, { backgroundColor: colors.card }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.fields}
      >
        <View>
          <AppText role="heading" variant="title">
            {savedPlaceId ? t("placeDetail.edit") : t("places.add")}
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            {center
              ? joinDetails(
                  address && t("placeEditor.near", { address: isolateText(address) }),
                  t("placeEditor.moveHint"),
                )
              : t("placeEditor.chooseHint")}
          </AppText>
        </View>
        <FormField
          form={form}
          name="name"
          label={t("placeEditor.name")}
          placeholder={t("placeEditor.name")}
          isLabelHidden
          validate={createNameValidator(t, MAX_PLACE_NAME_LENGTH)}
          characterLimit={MAX_PLACE_NAME_LENGTH}
          autoComplete="off"
        />
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.presetScroller}
          contentContainerStyle={styles.presets}
        >
          {Object.entries(PRESET_ICONS).map(([key, icon]) => {
            const label = t(`placeEditor.preset.${key}`);
            return (
              <Chip
                key={key}
                label={label}
                icon={icon}
                background="page"
                isSelected={name === label}
                onPress={() => setField("name", label)}
              />
            );
          })}
        </ScrollView>
        <View>
          <View style={styles.radiusLabels}>
            <AppText variant="rowTitle">{t("placeEditor.radius")}</AppText>
            <AppText variant="rowTitle" color="accent">
              {joinDetails(formatMeters(radiusM), usesMiles && formatDistance(radiusM))}
            </AppText>
          </View>
          <Slider
            // The native slider announces its value only as a percentage.
            accessibilityLabel={joinDetails(t("placeEditor.radius"), formatMeters(radiusM))}
            value={form.formState.defaultValues.radiusM}
            minimumValue={MIN_PLACE_RADIUS_M}
            maximumValue={MAX_PLACE_RADIUS_M}
            step={RADIUS_STEP_M}
            onValueChange={(value) => setField("radiusM", Math.round(value))}
            minimumTrackTintColor={colors.accentFill}
            maximumTrackTintColor={colors.divider}
            thumbTintColor={colors.accentFill}
            style={styles.slider}
          />
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <FormError form={form} />
        <Button
          label={t("placeEditor.save")}
          isDisabled={!center}
          isBusy={isSaving}
          onPress={submitForm}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...floatingShadow,
    flexShrink: 1,
    paddingTop: PANEL_PADDING,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  fields: { gap: spacing.md, paddingHorizontal: PANEL_PADDING },
  presetScroller: { marginHorizontal: -PANEL_PADDING },
  presets: { gap: spacing.sm, paddingHorizontal: PANEL_PADDING },
  radiusLabels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  slider: { height: MIN_TOUCH_SIZE },
  footer: { gap: spacing.sm, paddingHorizontal: PANEL_PADDING, paddingTop: spacing.sm },
});
