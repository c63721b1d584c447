import { getDistanceM, METERS_PER_DEGREE } from "../../functions/domain/geometry.js";
import { getBoundingCorners } from "../utils/mapBounds.js";
import { toNativeCoordinate } from "./coordinates.js";

const WORLD_REGION = { latitude: 20, longitude: 0, latitudeDelta: 120, longitudeDelta: 120 };
const INITIAL_SPAN_M = 1500;
const MIN_FIT_RADIUS_M = 100;

function getMetersPerLongitudeDegree(latitude) {
  return METERS_PER_DEGREE * Math.cos((latitude * Math.PI) / 180);
}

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

/** Widens `coordinates` that are all at one spot, which a map would fit at its maximum zoom. */
export function getCoordinatesToFit(coordinates) {
  const [first] = coordinates;
  const isOneSpot = coordinates.every((other) => getDistanceM(first, other) < MIN_FIT_RADIUS_M);
  const corners = isOneSpot ? getBoundingCorners(first, MIN_FIT_RADIUS_M) : coordinates;
  return corners.map(toNativeCoordinate);
}
