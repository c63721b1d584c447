import { Circle } from "react-native-maps";
import { toNativeCoordinate } from "./coordinates.js";

export default function MapCircle({ center, radiusM, fillColor, strokeColor }) {
  return (
    <Circle
      center={toNativeCoordinate(center)}
      radius={radiusM}
      fillColor={fillColor}
      strokeColor={strokeColor}
      strokeWidth={2}
    />
  );
}
