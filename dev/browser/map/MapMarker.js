import { createPortal } from "react-dom";
import { Pressable, StyleSheet, View } from "react-native";
import { useMarkerElement } from "./useMarkerElement.js";

export default function MapMarker({
  coordinate,
  width,
  height,
  anchorY,
  zIndex = 0,
  onPress,
  accessibilityLabel,
  testID,
  children,
}) {
  // Circles are at z-index 0, below every marker.
  const element = useMarkerElement(coordinate, zIndex + 1);
  const Container = onPress ? Pressable : View;
  return createPortal(
    <Container
      role={onPress ? "button" : "img"}
      aria-label={accessibilityLabel}
      testID={testID}
      onPress={onPress}
      style={[
        styles.marker,
        !onPress && styles.inert,
        { width, height, left: -width / 2, top: -height * anchorY },
      ]}
    >
      {children}
    </Container>,
    element,
  );
}

const styles = StyleSheet.create({
  marker: { position: "absolute" },
  inert: { pointerEvents: "none" },
});
