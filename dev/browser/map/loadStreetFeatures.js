import northWestUrl from "@mapbox/mvt-fixtures/real-world/sanfrancisco/15-5237-12665.mvt";
import middleWestUrl from "@mapbox/mvt-fixtures/real-world/sanfrancisco/15-5237-12666.mvt";
import southWestUrl from "@mapbox/mvt-fixtures/real-world/sanfrancisco/15-5237-12667.mvt";
import northCenterUrl from "@mapbox/mvt-fixtures/real-world/sanfrancisco/15-5238-12665.mvt";
import middleCenterUrl from "@mapbox/mvt-fixtures/real-world/sanfrancisco/15-5238-12666.mvt";
import southCenterUrl from "@mapbox/mvt-fixtures/real-world/sanfrancisco/15-5238-12667.mvt";
import northEastUrl from "@mapbox/mvt-fixtures/real-world/sanfrancisco/15-5239-12665.mvt";
import middleEastUrl from "@mapbox/mvt-fixtures/real-world/sanfrancisco/15-5239-12666.mvt";
import southEastUrl from "@mapbox/mvt-fixtures/real-world/sanfrancisco/15-5239-12667.mvt";
import { decodeTile } from "./decodeTile.js";

const TILE_URLS = [
  northWestUrl,
  middleWestUrl,
  southWestUrl,
  northCenterUrl,
  middleCenterUrl,
  southCenterUrl,
  northEastUrl,
  middleEastUrl,
  southEastUrl,
];

let featuresPromise;

async function fetchTileFeatures(tileUrl) {
  const response = await fetch(tileUrl);
  return decodeTile(decodeURIComponent(tileUrl), await response.arrayBuffer());
}

/** Resolves with the GeoJSON features of central San Francisco. © OpenStreetMap contributors. */
export function loadStreetFeatures() {
  featuresPromise ??= Promise.all(TILE_URLS.map(fetchTileFeatures)).then((tiles) => tiles.flat());
  return featuresPromise;
}
