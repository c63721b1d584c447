import { offsetCoordinate } from "../../functions/domain/geometry.js";

/** Returns the south-west and north-east corners of the square around a circle. */
export function getBoundingCorners(center, radiusM) {
  return [
    offsetCoordinate(center, { northM: -radiusM, eastM: -radiusM }),
    offsetCoordinate(center, { northM: radiusM, eastM: radiusM }),
  ];
}
