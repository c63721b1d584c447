import { useRuntime } from "../hooks/useRuntime.js";
import { useTheme } from "../hooks/useTheme.js";

/** Draws the radius of `place` on a map. */
export default function PlaceArea({ place }) {
  const { colors } = useTheme();
  const { MapCircle } = useRuntime().device;
  return (
    <MapCircle
      center={place}
      radiusM={place.radiusM}
      fillColor={colors.placeAreaFill}
      strokeColor={colors.placeAreaStroke}
    />
  );
}
