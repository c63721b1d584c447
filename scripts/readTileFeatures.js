import { readdirSync, readFileSync } from "node:fs";
import { decodeTile } from "../dev/browser/map/decodeTile.js";

/** Returns the GeoJSON features of every tile of `regionName` in @mapbox/mvt-fixtures. */
export function readTileFeatures(regionName) {
  const packageUrl = import.meta.resolve("@mapbox/mvt-fixtures/package.json");
  const directoryUrl = new URL(`real-world/${regionName}/`, packageUrl);
  return readdirSync(directoryUrl).flatMap((fileName) =>
    decodeTile(fileName, readFileSync(new URL(fileName, directoryUrl))),
  );
}
