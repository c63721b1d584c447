import { getDistanceM } from "../../functions/domain/geometry.js";

/** Returns the coordinate at `fraction` (0 to 1) of the short segment from `start` to `end`. */
export function interpolateCoordinate(start, end, fraction) {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

/** Returns the coordinate reached after traveling `distanceM` back and forth along `route`. */
export function getRouteCoordinate(route, distanceM) {
  const roundTrip = [...route, ...route.slice(1, -1).reverse()];
  let remainingM = distanceM;
  for (let index = 0; ; index += 1) {
    const start = roundTrip[index % roundTrip.length];
    const end = roundTrip[(index + 1) % roundTrip.length];
    const segmentLengthM = getDistanceM(start, end);
    if (remainingM < segmentLengthM)
      return interpolateCoordinate(start, end, remainingM / segmentLengthM);
    remainingM -= segmentLengthM;
  }
}
