import { createOSMStream } from "osm-pbf-parser-node";
import { readOsmExtract } from "../../../scripts/nearby/readOsmExtract.js";

jest.mock("osm-pbf-parser-node", () => ({ createOSMStream: jest.fn() }));

const HEADER = { required_features: ["OsmSchema-V0.6"] };
const PARK = { type: "way", id: 1, refs: [1, 2], tags: { name: "Green", leisure: "park" } };

const buildNode = (id, lat, lon, tags) => ({ type: "node", id, lat, lon, tags });

function readElements(elements) {
  createOSMStream.mockReturnValue([HEADER, ...elements]);
  return readOsmExtract("region.osm.pbf");
}

test("a named node with a Nearby category is a point", async () => {
  const points = await readElements([buildNode(1, 43, 7, { name: "Cafe", amenity: "cafe" })]);
  expect(points).toEqual([{ name: "Cafe", category: "food", lat: 43, lng: 7 }]);
});

test("a way's point is the center of its own nodes", async () => {
  const nodes = [buildNode(1, 1, 10), buildNode(2, 3, 12), buildNode(3, 50, 50)];
  expect(await readElements([...nodes, PARK])).toMatchObject([{ name: "Green", lat: 2, lng: 11 }]);
});

test("a way that crosses the extract's boundary uses the nodes inside it", async () => {
  expect(await readElements([buildNode(1, 1, 10), PARK])).toMatchObject([{ lat: 1, lng: 10 }]);
});

test("a way with no node in the extract is skipped", async () => {
  expect(await readElements([PARK])).toEqual([]);
});
