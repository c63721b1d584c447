import { getDistanceM } from "../../../functions/domain/geometry.js";
import { interpolateCoordinate } from "../../demo/routes.js";
import { getVertices } from "../map/getVertices.js";
import { selectFeatures } from "../map/streetLayers.js";

const MAX_STREET_DISTANCE_M = 300;
const SAMPLES_PER_SEGMENT = 20;
const IGNORED_WORD_PATTERN = /^(\d+|st|street|ave|avenue|blvd|boulevard)$/;

// A straight street has vertices only at its ends, which can be a kilometer apart.
function sampleStreet({ type, coordinates }) {
  const lines = type === "MultiLineString" ? coordinates : [coordinates];
  return lines.flatMap((line) => {
    const vertices = getVertices({ coordinates: line });
    return vertices
      .slice(1)
      .flatMap((end, index) =>
        Array.from({ length: SAMPLES_PER_SEGMENT + 1 }, (_, sampleIndex) =>
          interpolateCoordinate(vertices[index], end, sampleIndex / SAMPLES_PER_SEGMENT),
        ),
      );
  });
}

function getSearchWords(text) {
  const words = text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
  return words.filter((word) => !IGNORED_WORD_PATTERN.test(word));
}

/** Returns a geocoder over the named tile features from `loadFeatures`. It ignores house numbers. */
export function createGeocoder(loadFeatures) {
  return {
    async getAddress(coordinate) {
      const streets = selectFeatures(await loadFeatures(), { layerName: "road_label" });
      let nearest = { name: null, distanceM: MAX_STREET_DISTANCE_M };
      for (const { geometry, properties } of streets) {
        for (const sample of sampleStreet(geometry)) {
          const distanceM = getDistanceM(coordinate, sample);
          if (distanceM < nearest.distanceM) nearest = { name: properties.name, distanceM };
        }
      }
      return nearest.name;
    },
    async searchAddress(query) {
      const queryWords = getSearchWords(query.split(",")[0]);
      if (queryWords.length === 0) return [];
      const match = (await loadFeatures()).find(({ properties }) => {
        const nameWords = getSearchWords(properties.name ?? "");
        return queryWords.every((word) => nameWords.includes(word));
      });
      return match ? getVertices(match.geometry).slice(0, 1) : [];
    },
  };
}
