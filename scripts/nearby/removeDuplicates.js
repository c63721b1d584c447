import { getDistanceM } from "../../functions/domain/geometry.js";

const DUPLICATE_DISTANCE_M = 150;

/** Keeps the first of the `points` that share a name and category and are close together. */
export function removeDuplicates(points) {
  const pointsByKey = new Map();
  for (const point of points) {
    const key = `${point.category}:${point.name}`;
    const keptPoints = pointsByKey.get(key) ?? [];
    if (keptPoints.every((keptPoint) => getDistanceM(keptPoint, point) > DUPLICATE_DISTANCE_M)) {
      pointsByKey.set(key, [...keptPoints, point]);
    }
  }
  return [...pointsByKey.values()].flat();
}
