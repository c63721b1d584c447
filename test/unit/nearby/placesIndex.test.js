import { offsetCoordinate } from "../../../functions/domain/geometry.js";
import { encodeBands } from "../../../src/nearby/datasetFormat.js";
import { createPlacesIndex } from "../../../src/nearby/placesIndex.js";
import { createFakePlacesIndex } from "../../support/fakePlacesIndex.js";

const ORIGIN = { lat: 40, lng: -75 };

function createPoint(name, northM, category = "food") {
  return { name, category, ...offsetCoordinate(ORIGIN, { northM }) };
}

describe.each([
  ["createPlacesIndex", (points) => createPlacesIndex(() => encodeBands(points))],
  ["createFakePlacesIndex", createFakePlacesIndex],
])("%s", (_, createIndex) => {
  async function findNames(points, query) {
    const results = await createIndex(points).findNearby({ ...ORIGIN, ...query });
    return results.map(({ name }) => name);
  }

  test("returns a point with its id and distance", async () => {
    const point = { name: "Cafe", category: "food", lat: 40.01, lng: -75 };
    expect(await createIndex([point]).findNearby(ORIGIN)).toEqual([
      { ...point, id: expect.any(String), distanceM: expect.closeTo(1112, 0) },
    ]);
  });

  test("sorts by distance across a band boundary", async () => {
    const points = [
      createPoint("Third", 900),
      createPoint("First", 100),
      createPoint("Second", -500),
    ];
    expect(await findNames(points)).toEqual(["First", "Second", "Third"]);
  });

  test("omits points beyond 50 km", async () => {
    const points = [createPoint("Inside", 49_950), createPoint("Outside", 50_050)];
    expect(await findNames(points)).toEqual(["Inside"]);
  });

  test("filters by category before applying the limit", async () => {
    const points = [
      createPoint("Cafe", 100),
      createPoint("Green", 200, "park"),
      createPoint("Wood", 300, "park"),
    ];
    expect(await findNames(points, { category: "park", limit: 1 })).toEqual(["Green"]);
  });

  test("returns 30 points by default", async () => {
    const points = Array.from({ length: 31 }, (_, index) => createPoint("Cafe", index * 100));
    expect(await findNames(points)).toHaveLength(30);
  });

  test("finds a point across the antimeridian", async () => {
    const points = [{ name: "Matei", category: "transit", lat: -16.69, lng: -179.88 }];
    expect(await findNames(points, { lat: -16.69, lng: 179.95 })).toEqual(["Matei"]);
  });

  test("finds a point across a pole", async () => {
    const points = [{ name: "Station", category: "town", lat: -89.9, lng: 0 }];
    expect(await findNames(points, { lat: -89.9, lng: 180 })).toEqual(["Station"]);
  });

  test("preserves quotes, backslashes and non-ASCII characters in a name", async () => {
    const name = 'Mum\'s "Кафе" \\ 李 💖';
    expect(await findNames([createPoint(name, 0)])).toEqual([name]);
  });
});

test("does not load the dataset before the first query", () => {
  const loadBands = jest.fn();
  createPlacesIndex(loadBands);
  expect(loadBands).not.toHaveBeenCalled();
});
