import { getDistanceM } from "../../functions/domain/geometry.js";

export const NEARBY_RADIUS_M = 50_000;

const DEFAULT_LIMIT = 30;

/** Returns up to `limit` of the `points` within NEARBY_RADIUS_M, nearest first, with `distanceM`. */
export function selectNearest(points, { lat, lng, category, limit = DEFAULT_LIMIT }) {
  const origin = { lat, lng };
  return points
    .filter((point) => !category || point.category === category)
    .map((point) => ({ point, distanceM: getDistanceM(origin, point) }))
    .filter(({ distanceM }) => distanceM <= NEARBY_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, limit)
    .map(({ point, distanceM }) => ({ ...point, distanceM }));
}
