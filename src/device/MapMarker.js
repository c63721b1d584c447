import { useEffect, useRef } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";
import { toNativeCoordinate } from "./coordinates.js";

export default function MapMarker({
  coordinate,
  width,
  height,
  anchorY,
  zIndex,
  onPress,
  accessibilityLabel,
  testID,
  redrawKey,
  children,
}) {
  const markerRef = useRef(null);

  // Android shows a bitmap of the children, which it stops updating once their layout settles.
  useEffect(() => {
    markerRef.current.redraw();
  }, [redrawKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toNativeCoordinate(coordinate)}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      zIndex={zIndex}
      onPress={() => onPress?.()}
      testID={testID}
    >
      {/* The bitmap takes the size of the first child, which must not be flattened away. */}
      <View
        collapsable={false}
        style={{ width, height }}
        accessible
        accessibilityLabel={accessibilityLabel}
        accessibilityRole={onPress ? "button" : "image"}
        onAccessibilityTap={onPress}
      >
        {children}
      </View>
    </Marker>
  );
}
