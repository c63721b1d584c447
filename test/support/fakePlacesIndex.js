import { selectNearest } from "../../src/nearby/selectNearest.js";

/** Returns a PlacesIndex over `points`: `{ id?, name, category, lat, lng }`. */
export function createFakePlacesIndex(points = []) {
  const identifiedPoints = points.map((point, index) => ({ id: `point-${index}`, ...point }));
  return { findNearby: async (query) => selectNearest(identifiedPoints, query) };
}
