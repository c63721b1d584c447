import { offsetCoordinate } from "../../../functions/domain/geometry.js";
import { getMeanCoordinate, groupOverlappingPins } from "../../../src/utils/pinGroups.js";

const ORIGIN = { lat: 40, lng: -75 };
const DISTANT_FIXES = { a: ORIGIN, b: offsetCoordinate(ORIGIN, { eastM: 500 }) };

test("members at one address share a pin", () => {
  expect(groupOverlappingPins(["a", "b"], { a: ORIGIN, b: ORIGIN }, 0.1)).toEqual([["a", "b"]]);
});

test("members 500 m apart have separate pins at street scale", () => {
  expect(groupOverlappingPins(["a", "b"], DISTANT_FIXES, 2)).toEqual([["a"], ["b"]]);
});

test("members 500 m apart share a pin at city scale", () => {
  expect(groupOverlappingPins(["a", "b"], DISTANT_FIXES, 50)).toEqual([["a", "b"]]);
});

test("members on both sides of the antimeridian share a pin", () => {
  const fixes = { a: { lat: 0, lng: 179.9999 }, b: { lat: 0, lng: -179.9999 } };
  expect(groupOverlappingPins(["a", "b"], fixes, 1)).toEqual([["a", "b"]]);
});

test("a member without a fix has no pin", () => {
  expect(groupOverlappingPins(["a", "b"], { b: ORIGIN }, 1)).toEqual([["b"]]);
});

test("the mean of coordinates across the antimeridian lies between them", () => {
  const coordinates = [
    { lat: 10, lng: 179 },
    { lat: 20, lng: -177 },
  ];
  expect(getMeanCoordinate(coordinates)).toEqual({ lat: 15, lng: -179 });
});
