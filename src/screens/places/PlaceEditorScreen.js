import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { normalizeLongitude } from "../../../functions/domain/geometry.js";
import { DEFAULT_PLACE_RADIUS_M } from "../../../functions/domain/limits.js";
import IconButton from "../../components/IconButton.js";
import { LocateFixedIcon } from "../../components/icons.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import { useLocationPermission } from "../../hooks/useLocationPermission.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { CONTROL_HEIGHT, spacing } from "../../theme/layout.js";
import { showErrorToast } from "../../utils/toasts.js";
import AddressSearchBar from "./AddressSearchBar.js";
import PlaceForm from "./PlaceForm.js";
import { getPlaceIcon } from "./placeIcons.js";
import PlaceMap from "./PlaceMap.js";

const toCenter = ({ lat, lng }) => ({ lat, lng: normalizeLongitude(lng) });

/** Edits the saved place `placeId`, or adds a place. `initialPlace` supplies the first values. */
export default function PlaceEditorScreen({ route }) {
  const { placeId, initialPlace } = route.params ?? {};
  const { t } = useTranslation();
  const { device, tracker } = useRuntime();
  const { ensureLocationPermission } = useLocationPermission();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [formHeight, setFormHeight] = useState(0);
  const initialCoordinate = initialPlace ?? tracker.store.getState().ownPosition;
  const form = useForm({
    defaultValues: {
      name: initialPlace?.name ?? "",
      radiusM: initialPlace?.radiusM ?? DEFAULT_PLACE_RADIUS_M,
      center: initialCoordinate && toCenter(initialCoordinate),
    },
  });
  const [name, radiusM, center] = useWatch({
    control: form.control,
    name: ["name", "radiusM", "center"],
  });

  function moveCenter(coordinate) {
    device.haptics.playSelection();
    form.setValue("center", toCenter(coordinate), { shouldDirty: true });
  }

  async function moveToOwnPosition() {
    if (!(await ensureLocationPermission())) return;
    const position = await tracker.refreshOwnPosition();
    if (position) moveCenter(position);
    else showErrorToast(t("errors.position-unavailable"));
  }

  const searchBarTop = insets.top + spacing.sm;

  return (
    <View style={styles.screen}>
      <PlaceMap
        center={center}
        radiusM={radiusM}
        icon={getPlaceIcon(t, name)}
        topInset={searchBarTop + CONTROL_HEIGHT}
        bottomInset={formHeight}
        onPress={() => Keyboard.dismiss()}
        onLongPress={moveCenter}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: searchBarTop }]}
      >
        <AddressSearchBar onFound={moveCenter} />
        <View style={styles.mapControls}>
          <OfflineBanner style={styles.offlineBanner} />
          <IconButton
            icon={LocateFixedIcon}
            label={t("placeEditor.useCurrentLocation")}
            color="accent"
            isFloating
            onPress={moveToOwnPosition}
            style={styles.locateButton}
          />
        </View>
        <View
          onLayout={(event) => setFormHeight(event.nativeEvent.layout.height)}
          style={[styles.formContainer, { maxHeight: frame.height * 0.55 }]}
        >
          <PlaceForm form={form} savedPlaceId={placeId} />
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, pointerEvents: "box-none" },
  mapControls: { flex: 1, minHeight: spacing.sm, overflow: "hidden", pointerEvents: "box-none" },
  offlineBanner: { marginTop: spacing.sm },
  locateButton: { position: "absolute", end: spacing.lg, bottom: spacing.lg },
  formContainer: { flexShrink: 1 },
});
