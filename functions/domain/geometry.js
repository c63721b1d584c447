const EARTH_RADIUS_M = 6_371_008.8;

export const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance in meters between two `{ lat, lng }` coordinates. */
export function getDistanceM(origin, destination) {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Wraps `lng` into [-180, 180]. A map panned across the antimeridian reports values outside it. */
export function normalizeLongitude(lng) {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

export function getMetersPerLongitudeDegree(lat) {
  return METERS_PER_DEGREE * Math.cos(toRadians(lat));
}

/** Returns `origin` translated by `northM` and `eastM` meters, on a locally flat projection. */
export function offsetCoordinate(origin, { northM = 0, eastM = 0 }) {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: normalizeLongitude(origin.lng + eastM / getMetersPerLongitudeDegree(origin.lat)),
  };
}
