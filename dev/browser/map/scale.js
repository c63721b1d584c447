import { METERS_PER_DEGREE } from "../../../functions/domain/geometry.js";

const TILE_SIZE_POINTS = 512;

/** Returns the Web Mercator scale at latitude `lat` and MapLibre zoom level `zoom`. */
export function getMetersPerPoint(lat, zoom) {
  const circumferenceM = 360 * METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  return circumferenceM / (TILE_SIZE_POINTS * 2 ** zoom);
}
