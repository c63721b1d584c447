import { getDistanceM, offsetCoordinate } from "../../functions/domain/geometry.js";

/** Returns the south-west and north-east corners of the square around a circle. */
export function getBoundingCorners(center, radiusM) {
  return [
    offsetCoordinate(center, { northM: -radiusM, eastM: -radiusM }),
    offsetCoordinate(center, { northM: radiusM, eastM: radiusM }),
  ];
}

/** Widens `coordinates` that all lie within `radiusM`, so that fitting them still shows streets. */
export function padToMinimumRadius(coordinates, radiusM) {
  const [first] = coordinates;
  const isWithinRadius = coordinates.every((other) => getDistanceM(first, other) < radiusM);
  return isWithinRadius ? getBoundingCorners(first, radiusM) : coordinates;
}
