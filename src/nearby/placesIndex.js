import { METERS_PER_DEGREE } from "../../functions/domain/geometry.js";
import { loadEncodedBands } from "./dataset.js";
import { decodeBand, getBandKey } from "./datasetFormat.js";
import { NEARBY_RADIUS_M, selectNearest } from "./selectNearest.js";

const RADIUS_DEGREES = NEARBY_RADIUS_M / METERS_PER_DEGREE;

/** Returns the PlacesIndex over the bundled dataset. It decodes each band on first use. */
export function createPlacesIndex(loadBands = loadEncodedBands) {
  const pointsByBand = new Map();

  function getBandPoints(bandKey) {
    if (!pointsByBand.has(bandKey)) pointsByBand.set(bandKey, decodeBand(loadBands(), bandKey));
    return pointsByBand.get(bandKey);
  }

  return {
    async findNearby(query) {
      // The search circle is less than one band high, so it has no band between these two.
      const southKey = getBandKey(query.lat - RADIUS_DEGREES);
      const northKey = getBandKey(query.lat + RADIUS_DEGREES);
      const bandKeys = southKey === northKey ? [southKey] : [southKey, northKey];
      return selectNearest(bandKeys.flatMap(getBandPoints), query);
    },
  };
}
