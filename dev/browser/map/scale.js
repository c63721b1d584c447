import { getMetersPerLongitudeDegree } from "../../../functions/domain/geometry.js";

const TILE_SIZE_POINTS = 512;

/** Returns the Web Mercator scale at latitude `lat` and MapLibre zoom level `zoom`. */
export function getMetersPerPoint(lat, zoom) {
  const circumferenceM = 360 * getMetersPerLongitudeDegree(lat);
  return circumferenceM / (TILE_SIZE_POINTS * 2 ** zoom);
}
