import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import Button from "../../components/Button.js";
import Chip from "../../components/Chip.js";
import { MapPinOffIcon } from "../../components/icons.js";
import Page from "../../components/Page.js";
import StateMessage from "../../components/StateMessage.js";
import { useLocationPermission } from "../../hooks/useLocationPermission.js";
import { useTrackerStore } from "../../hooks/useRuntime.js";
import { POI_CATEGORIES } from "../../nearby/categories.js";
import { spacing } from "../../theme/layout.js";
import { isLocationGranted } from "../../utils/locationPermission.js";
import NearbyResults from "./NearbyResults.js";
import { CATEGORY_ICONS } from "./placeIcons.js";

export default function NearbyScreen() {
  const { t } = useTranslation();
  const { ensureLocationPermission } = useLocationPermission();
  const isGranted = useTrackerStore((state) => isLocationGranted(state.permission));
  const [category, setCategory] = useState(undefined);

  if (!isGranted) {
    return (
      <Page>
        <StateMessage
          icon={MapPinOffIcon}
          title={t("nearby.permissionTitle")}
          message={t("nearby.permissionMessage")}
        >
          <Button label={t("common.allowLocation")} onPress={ensureLocationPermission} />
        </StateMessage>
      </Page>
    );
  }

  return (
    <Page>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.filters}
        contentContainerStyle={styles.filterContent}
      >
        <Chip
          label={t("nearby.all")}
          isSelected={!category}
          onPress={() => setCategory(undefined)}
        />
        {POI_CATEGORIES.map((option) => (
          <Chip
            key={option}
            label={t(`nearby.category.${option}`)}
            icon={CATEGORY_ICONS[option]}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ScrollView>
      <NearbyResults category={category} />
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: { flexGrow: 0, marginHorizontal: -spacing.lg },
  filterContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
