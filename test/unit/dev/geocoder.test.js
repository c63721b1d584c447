import { createGeocoder } from "../../../dev/browser/standIns/geocoder.js";

const PAGE_STREET = {
  properties: { layerName: "road_label", name: "Page St" },
  geometry: {
    type: "LineString",
    coordinates: [
      [-75, 40],
      [-74.99, 40],
    ],
  },
};
const geocoder = createGeocoder(async () => [PAGE_STREET]);

test("names a street between its vertices", async () => {
  expect(await geocoder.getAddress({ lat: 40.0001, lng: -74.995 })).toBe("Page St");
});

test("has no address far from every street", async () => {
  expect(await geocoder.getAddress({ lat: 41, lng: -75 })).toBeNull();
});

test("finds a street typed with a house number and a city", async () => {
  expect(await geocoder.searchAddress("1563 page Street, San Francisco")).toEqual([
    { lat: 40, lng: -75 },
  ]);
});

test.each(["Oak St", "123"])("finds nothing for %j", async (query) => {
  expect(await geocoder.searchAddress(query)).toEqual([]);
});
