import { VectorTile } from "@mapbox/vector-tile";
import Pbf from "pbf";

/**
 * Returns the GeoJSON features of the vector tile in `bytes`, each with its layer's name in
 * `properties.layerName`. `tilePath` is a path or URL that contains "<zoom>-<x>-<y>.".
 */
export function decodeTile(tilePath, bytes) {
  const [, zoom, x, y] = tilePath.match(/(\d+)-(\d+)-(\d+)\.[^/\\]*$/).map(Number);
  const { layers } = new VectorTile(new Pbf(bytes));
  return Object.entries(layers).flatMap(([layerName, layer]) =>
    Array.from({ length: layer.length }, (_, index) => {
      const { geometry, properties } = layer.feature(index).toGeoJSON(x, y, zoom);
      return { type: "Feature", geometry, properties: { ...properties, layerName } };
    }),
  );
}
