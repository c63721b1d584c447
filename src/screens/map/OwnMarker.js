import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRuntime, useTrackerStore } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { floatingShadow, radius } from "../../theme/layout.js";

const SIZE = { width: 44, height: 44 };

export default function OwnMarker() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { MapMarker } = useRuntime().device;
  const ownPosition = useTrackerStore((state) => state.ownPosition);
  if (!ownPosition) return null;
  return (
    <MapMarker
      {...SIZE}
      coordinate={ownPosition}
      anchorY={0.5}
      zIndex={0}
      accessibilityLabel={t("map.ownPosition")}
      testID="own-position"
    >
      <View style={[styles.halo, { backgroundColor: colors.ownPositionHalo }]}>
        <View
          style={[
            styles.dot,
            { backgroundColor: colors.ownPositionFill, borderColor: colors.onFill },
          ]}
        />
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  halo: { ...SIZE, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  dot: { ...floatingShadow, width: 20, height: 20, borderWidth: 3, borderRadius: radius.pill },
});
