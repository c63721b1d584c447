import { useEffect, useRef } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";
import { toNativeCoordinate } from "./coordinates.js";
import { useIsScreenReaderEnabled } from "./useIsScreenReaderEnabled.js";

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
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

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
      // Both maps give a screen reader only `title`, which also makes each tap open a callout.
      title={isScreenReaderEnabled ? accessibilityLabel : undefined}
      onPress={() => onPress?.()}
      testID={testID}
    >
      {/* The bitmap takes the size of the first child, which must not be flattened away. */}
      <View collapsable={false} style={{ width, height }}>
        {children}
      </View>
    </Marker>
  );
}
