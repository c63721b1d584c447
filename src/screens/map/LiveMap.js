import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import PlaceArea from "../../components/PlaceArea.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useRecords } from "../../hooks/useSession.js";
import { useTheme } from "../../hooks/useTheme.js";
import MemberMarkers from "./MemberMarkers.js";
import OwnMarker from "./OwnMarker.js";
import { useMapCamera } from "./useMapCamera.js";

export default function LiveMap({ onSelectMember, onSelectGroup, ...cameraOptions }) {
  const { t } = useTranslation();
  const { MapView } = useRuntime().device;
  const { isDark } = useTheme();
  const places = useRecords("places");
  const mapRef = useRef(null);
  const [metersPerPoint, setMetersPerPoint] = useState(1);
  const { handleMapReady, handleMapTouch } = useMapCamera(mapRef, cameraOptions);

  return (
    <View style={StyleSheet.absoluteFill} onStartShouldSetResponderCapture={handleMapTouch}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={t("map.label")}
        initialCenter={null}
        isDark={isDark}
        bottomInset={cameraOptions.bottomInset}
        onReady={handleMapReady}
        onScaleChange={setMetersPerPoint}
      >
        {places.map((place) => (
          <PlaceArea key={place.id} place={place} />
        ))}
        <OwnMarker />
        <MemberMarkers
          selectedId={cameraOptions.selectedId}
          metersPerPoint={metersPerPoint}
          onSelectMember={onSelectMember}
          onSelectGroup={onSelectGroup}
        />
      </MapView>
    </View>
  );
}
