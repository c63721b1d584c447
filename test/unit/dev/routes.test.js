import { getRouteCoordinate } from "../../../dev/demo/routes.js";
import { getDistanceM, offsetCoordinate } from "../../../functions/domain/geometry.js";

const START = { lat: 40, lng: -75 };
const ROUTE = [
  START,
  offsetCoordinate(START, { northM: 100 }),
  offsetCoordinate(START, { northM: 100, eastM: 100 }),
];

test.each([
  ["starts at the first vertex", 0, {}],
  ["follows a corner", 150, { northM: 100, eastM: 50 }],
  ["reverses at the last vertex", 330, { northM: 70 }],
  ["repeats after a round trip", 420, { northM: 20 }],
])("a route %s", (_, distanceM, expectedOffset) => {
  const coordinate = getRouteCoordinate(ROUTE, distanceM);
  expect(getDistanceM(coordinate, offsetCoordinate(START, expectedOffset))).toBeLessThan(0.1);
});
