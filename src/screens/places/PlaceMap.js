import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import PlaceArea from "../../components/PlaceArea.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { radius, spacing } from "../../theme/layout.js";
import { getBoundingCorners } from "../../utils/mapBounds.js";

const MARKER_SIZE = { width: 36, height: 36 };

/** A map that keeps the circle of `radiusM` around `center` in view. `center` may be null. */
export default function PlaceMap({
  center,
  radiusM,
  icon: Icon,
  topInset = 0,
  bottomInset = 0,
  ...mapProps
}) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { MapView, MapMarker } = useRuntime().device;
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef(null);
  const [readyCount, setReadyCount] = useState(0);
  const { lat, lng } = center ?? {};

  useEffect(() => {
    if (readyCount === 0 || lat === undefined) return;
    const margin = spacing.xl;
    mapRef.current.fitCoordinates(getBoundingCorners({ lat, lng }, radiusM * 1.25), {
      edgePadding: {
        top: topInset + margin,
        bottom: bottomInset + margin,
        left: margin,
        right: margin,
      },
      isAnimated: !isMotionReduced,
    });
  }, [readyCount, lat, lng, radiusM, topInset, bottomInset, isMotionReduced]);

  return (
    <MapView
      {...mapProps}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={t("map.title")}
      initialCenter={center}
      isDark={isDark}
      bottomInset={bottomInset}
      onReady={() => setReadyCount((count) => count + 1)}
    >
      {center && <PlaceArea place={{ lat, lng, radiusM }} />}
      {center && (
        <MapMarker
          {...MARKER_SIZE}
          coordinate={center}
          anchorY={0.5}
          accessibilityLabel={t("placeDetail.title")}
          redrawKey={Icon.displayName}
        >
          <View
            style={[
              styles.marker,
              { backgroundColor: colors.accentFill, borderColor: colors.onFill },
            ]}
          >
            <Icon size={16} color={colors.onFill} />
          </View>
        </MapMarker>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  marker: {
    ...MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderRadius: radius.pill,
  },
});
