import { offsetCoordinate } from "../../../functions/domain/geometry.js";
import {
  createOsmPoint,
  getOsmCategory,
  isNearbyFeature,
} from "../../../scripts/nearby/osmPoints.js";
import { removeDuplicates } from "../../../scripts/nearby/removeDuplicates.js";

const CAFE = { name: "Cafe", category: "food", lat: 40, lng: -75 };

test.each([
  [{ amenity: "pharmacy", shop: "chemist" }, "health"],
  [{ amenity: "fire_station" }, "safety"],
  [{ railway: "station" }, "transit"],
  [{ shop: "books" }, "shop"],
  [{ shop: "vacant" }, null],
  [{ amenity: "bench" }, null],
])("tags %j have category %s", (tags, expectedCategory) => {
  expect(getOsmCategory(tags)).toBe(expectedCategory);
});

test("a feature without a name is excluded", () => {
  expect(isNearbyFeature({ amenity: "cafe" })).toBe(false);
});

test("an area's point is the center of its bounding box", () => {
  const vertices = [
    { lat: 1, lng: 10 },
    { lat: 1, lng: 12 },
    { lat: 3, lng: 12 },
  ];
  expect(createOsmPoint({ name: "Green", leisure: "park" }, vertices)).toEqual({
    name: "Green",
    category: "park",
    lat: 2,
    lng: 11,
  });
});

test("a point repeated 20 m away is removed", () => {
  const duplicate = { ...CAFE, ...offsetCoordinate(CAFE, { northM: 20 }) };
  expect(removeDuplicates([CAFE, duplicate])).toEqual([CAFE]);
});

test("a point with the same name 500 m away is kept", () => {
  const secondCafe = { ...CAFE, ...offsetCoordinate(CAFE, { northM: 500 }) };
  expect(removeDuplicates([CAFE, secondCafe])).toEqual([CAFE, secondCafe]);
});
