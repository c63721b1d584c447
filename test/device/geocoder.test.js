import * as Location from "expo-location";
import * as geocoder from "../../src/device/geocoder.js";

jest.mock("expo-location");

test.each([
  ["1563 Page St", { name: "1563 Page St", street: "Page St", streetNumber: "1563" }],
  ["1563 Page St", { name: "Urban School", street: "Page St", streetNumber: "1563" }],
  [
    "Torstraße 5",
    {
      name: "5",
      street: "Torstraße",
      streetNumber: "5",
      formattedAddress: "Torstraße 5, Berlin",
    },
  ],
  ["Page St", { name: null, street: "Page St", streetNumber: null }],
  ["Berlin", { name: "GC93+2X", street: null, district: null, city: "Berlin" }],
  [null, undefined],
])("getAddress returns %p for %j", async (expectedAddress, result) => {
  Location.reverseGeocodeAsync.mockResolvedValue(result ? [result] : []);

  expect(await geocoder.getAddress({ lat: 40, lng: -75 })).toBe(expectedAddress);
});

test("a search returns coordinates", async () => {
  Location.geocodeAsync.mockResolvedValue([{ latitude: 52.52, longitude: 13.405, altitude: 0 }]);

  expect(await geocoder.searchAddress("Berlin")).toEqual([{ lat: 52.52, lng: 13.405 }]);
});
