import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { Platform } from "react-native";
import NativeMapView from "react-native-maps";
import { fromNativeCoordinate, toNativeCoordinate } from "./coordinates.js";
import { getInitialRegion, getRegionWidthM } from "./mapRegions.js";

/** One native map, from its creation to its removal. */
function MapInstance({
  ref,
  style,
  startRegion,
  isDark,
  isInteractive = true,
  bottomInset = 0,
  accessibilityLabel,
  onReady,
  onPress,
  onLongPress,
  onRegionChange,
  onScaleChange,
  children,
}) {
  const mapRef = useRef(null);
  const [initialProps] = useState({ region: startRegion, bottomInset });
  const [width, setWidth] = useState(0);
  const [isMapCreated, setIsMapCreated] = useState(false);

  // Android throws on a fit before layout, and on a padding change before the map is created.
  const isReady = isMapCreated && width > 0;
  const bottomPadding = isMapCreated ? bottomInset : initialProps.bottomInset;

  const notifyReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    if (isReady) notifyReady();
  }, [isReady]);

  useImperativeHandle(ref, () => ({
    fitCoordinates(coordinates, { edgePadding, isAnimated }) {
      if (coordinates.length === 0) return;
      mapRef.current.fitToCoordinates(coordinates.map(toNativeCoordinate), {
        // The native map adds `mapPadding` to `edgePadding`.
        edgePadding: { ...edgePadding, bottom: edgePadding.bottom - bottomPadding },
        animated: isAnimated,
      });
    },
  }));

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== "marker-press") onPress?.();
  }

  function handleRegionChange(region) {
    onRegionChange(region);
    if (width > 0) onScaleChange?.(getRegionWidthM(region) / width);
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={style}
      accessibilityLabel={accessibilityLabel}
      initialRegion={initialProps.region}
      userInterfaceStyle={isDark ? "dark" : "light"}
      mapPadding={{ top: 0, right: 0, bottom: bottomPadding, left: 0 }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onMapReady={() => setIsMapCreated(true)}
      onPress={handlePress}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromNativeCoordinate(nativeEvent.coordinate))}
      onRegionChangeComplete={handleRegionChange}
    >
      {children}
    </NativeMapView>
  );
}

/** Android reads the color scheme only at creation, so a change recreates the map where it was. */
export default function MapView({ initialCenter, ...props }) {
  const [lastRegion, setLastRegion] = useState(null);
  return (
    <MapInstance
      key={Platform.OS === "android" && props.isDark ? "dark" : "default"}
      {...props}
      startRegion={lastRegion ?? getInitialRegion(initialCenter)}
      onRegionChange={setLastRegion}
    />
  );
}
