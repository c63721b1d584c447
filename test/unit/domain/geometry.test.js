import {
  getDistanceM,
  normalizeLongitude,
  offsetCoordinate,
} from "../../../functions/domain/geometry.js";

test.each([
  ["London to Paris", { lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }, 344],
  ["across the antimeridian", { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
  ["between antipodes", { lat: 40, lng: -75 }, { lat: -40, lng: 105 }, 20_015],
])("getDistanceM measures %s", (title, origin, destination, expectedKm) => {
  expect(Math.round(getDistanceM(origin, destination) / 1000)).toBe(expectedKm);
});

test.each([
  [-367.8, -7.8],
  [190, -170],
  [180, 180],
])("normalizeLongitude(%d) is %d", (lng, expectedLng) => {
  expect(normalizeLongitude(lng)).toBeCloseTo(expectedLng, 9);
});

test("offsetCoordinate moves by the given meters", () => {
  const origin = { lat: 40, lng: -75 };
  expect(getDistanceM(origin, offsetCoordinate(origin, { northM: 300, eastM: 400 }))).toBeCloseTo(
    500,
    1,
  );
});
