import { getMetersPerLongitudeDegree, METERS_PER_DEGREE } from "../../functions/domain/geometry.js";
import { toNativeCoordinate } from "./coordinates.js";

const WORLD_REGION = { latitude: 20, longitude: 0, latitudeDelta: 120, longitudeDelta: 120 };
const INITIAL_SPAN_M = 1500;

export function getInitialRegion(center) {
  if (!center) return WORLD_REGION;
  return {
    ...toNativeCoordinate(center),
    latitudeDelta: INITIAL_SPAN_M / METERS_PER_DEGREE,
    longitudeDelta: INITIAL_SPAN_M / getMetersPerLongitudeDegree(center.lat),
  };
}

export function getRegionWidthM({ latitude, longitudeDelta }) {
  // Android's delta is negative when the region crosses the antimeridian.
  const spanDegrees = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return spanDegrees * getMetersPerLongitudeDegree(latitude);
}
