import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { normalizeText } from "../../../functions/domain/text.js";
import AppTextInput from "../../components/AppTextInput.js";
import IconButton from "../../components/IconButton.js";
import { ChevronLeftIcon, ChevronRightIcon, SearchIcon } from "../../components/icons.js";
import { useRequest } from "../../hooks/useRequest.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { floatingShadow, radius, spacing } from "../../theme/layout.js";
import { showErrorToast } from "../../utils/toasts.js";

/** Searches on submit only, because the OS rate-limits geocoding. */
export default function AddressSearchBar({ onFound }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { geocoder, locale } = useRuntime().device;
  const [text, setText] = useState("");

  const [searchAddress, isSearching] = useRequest(
    async () => {
      const query = normalizeText(text);
      if (query === "") return;
      const [coordinate] = await geocoder.searchAddress(query);
      if (coordinate) onFound(coordinate);
      else showErrorToast(t("placeEditor.addressNotFound", { query }));
    },
    () => showErrorToast(t("placeEditor.searchUnavailable")),
  );

  return (
    <View style={styles.bar}>
      <IconButton
        icon={locale.isRightToLeft() ? ChevronRightIcon : ChevronLeftIcon}
        label={t("common.back")}
        color="text"
        isFloating
        onPress={navigation.goBack}
      />
      <View style={[styles.field, { backgroundColor: colors.card }]}>
        {isSearching ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <SearchIcon size={20} color={colors.secondaryText} />
        )}
        <AppTextInput
          label={t("placeEditor.search")}
          placeholder={t("placeEditor.search")}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => searchAddress()}
          autoComplete="street-address"
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: spacing.sm, marginHorizontal: spacing.lg },
  field: {
    ...floatingShadow,
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
});
