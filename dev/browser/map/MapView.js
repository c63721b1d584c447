import "maplibre-gl/dist/maplibre-gl.css";
import { LngLatBounds, Map as MapLibreMap } from "maplibre-gl";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { attachPressListeners } from "./attachPressListeners.js";
import { createMapStyle } from "./createMapStyle.js";
import { loadStreetFeatures } from "./loadStreetFeatures.js";
import { getMetersPerPoint } from "./scale.js";
import { MAP_COLORS } from "./streetLayers.js";
import { MapContext } from "./useMarkerElement.js";

const STREET_ZOOM = 14;
const MAX_FIT_ZOOM = 16;
const FIT_DURATION_MS = 400;

export default function MapView({
  ref,
  style,
  initialCenter,
  isDark,
  isInteractive = true,
  bottomInset = 0,
  accessibilityLabel,
  onReady,
  onPress,
  onLongPress,
  onScaleChange,
  children,
}) {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const [isDrawing, setIsDrawing] = useState(true);

  const reportReady = useEffectEvent(() => onReady?.());
  const reportPress = useEffectEvent(() => onPress?.());
  const reportLongPress = useEffectEvent((coordinate) => onLongPress?.(coordinate));
  const reportScale = useEffectEvent(() =>
    onScaleChange?.(getMetersPerPoint(map.getCenter().lat, map.getZoom())),
  );
  const createMap = useEffectEvent(
    (container) =>
      new MapLibreMap({
        container,
        center: initialCenter ?? { lat: 20, lng: -40 },
        zoom: initialCenter ? STREET_ZOOM : 0,
        interactive: isInteractive,
        attributionControl: false,
        dragRotate: false,
        maxPitch: 0,
        maxZoom: 18,
        fadeDuration: 0,
        locale: { "Map.Title": accessibilityLabel ?? "Map" },
      }),
  );

  useEffect(() => {
    const createdMap = createMap(containerRef.current);
    createdMap.touchZoomRotate.disableRotation();
    createdMap.keyboard.disableRotation();
    createdMap.on("movestart", () => setIsDrawing(true));
    createdMap.on("idle", () => setIsDrawing(false));
    attachPressListeners(createdMap, {
      onPress: () => reportPress(),
      onLongPress: (coordinate) => reportLongPress(coordinate),
    });
    setMap(createdMap);
    return () => createdMap.remove();
  }, []);

  useEffect(() => {
    if (!map) return;
    map.on("moveend", () => reportScale());
    reportScale();
    reportReady();
  }, [map]);

  useEffect(() => {
    let isCurrent = true;
    loadStreetFeatures().then((features) => {
      if (isCurrent) map?.setStyle(createMapStyle(features, isDark), { diff: false });
    });
    return () => {
      isCurrent = false;
    };
  }, [map, isDark]);

  useImperativeHandle(ref, () => ({
    fitCoordinates(coordinates, { edgePadding, isAnimated }) {
      // MapLibre notices only after a delay that a hidden screen has become visible again.
      map.resize();
      const bounds = new LngLatBounds();
      for (const { lat, lng } of coordinates) bounds.extend([lng, lat]);
      map.fitBounds(bounds, {
        padding: edgePadding,
        duration: isAnimated ? FIT_DURATION_MS : 0,
        linear: true,
        maxZoom: MAX_FIT_ZOOM,
      });
    },
  }));

  const colors = isDark ? MAP_COLORS.dark : MAP_COLORS.light;
  return (
    <View
      testID="street-map"
      aria-busy={isDrawing}
      style={[{ backgroundColor: colors.land }, style]}
    >
      <div ref={containerRef} style={{ position: "absolute", inset: 0, zIndex: 0 }} />
      <small
        className="map-attribution"
        dir="ltr"
        style={{ bottom: bottomInset, color: colors.label }}
      >
        © Mapbox © OpenStreetMap contributors
      </small>
      {map && <MapContext value={map}>{children}</MapContext>}
    </View>
  );
}
