import { statSync } from "node:fs";
import { POI_CATEGORIES } from "../../../src/nearby/categories.js";
import { loadEncodedBands } from "../../../src/nearby/dataset.js";
import { decodeBand } from "../../../src/nearby/datasetFormat.js";
import { createPlacesIndex } from "../../../src/nearby/placesIndex.js";

const encodedBands = loadEncodedBands();
const points = Object.keys(encodedBands).flatMap((bandKey) => decodeBand(encodedBands, bandKey));

test("the dataset has at most 1.5 MB", () => {
  expect(statSync(require.resolve("../../../src/nearby/dataset.js")).size).toBeLessThanOrEqual(
    1_500_000,
  );
});

test("every band is ASCII", () => {
  expect(
    Object.values(encodedBands)
      .join("")
      .match(/[^ -~]/g),
  ).toBeNull();
});

test("the dataset has exactly the app's categories", () => {
  expect(new Set(points.map(({ category }) => category))).toEqual(new Set(POI_CATEGORIES));
});

test("every point has a name and a valid coordinate", () => {
  const isValid = ({ name, lat, lng }) =>
    name !== "" && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  expect(points.filter((point) => !isValid(point))).toEqual([]);
});

test.each([
  ["Buena Vista Park", { lat: 37.768, lng: -122.4415, category: "park" }],
  ["Paris", { lat: 48.8534, lng: 2.3488, category: "town" }],
  ["London Heathrow Airport", { lat: 51.47, lng: -0.46, category: "transit" }],
])("%s is the first result at its location", async (expectedName, query) => {
  const [nearest] = await createPlacesIndex().findNearby(query);
  expect(nearest.name).toBe(expectedName);
});
