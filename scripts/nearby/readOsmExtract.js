import { createOSMStream } from "osm-pbf-parser-node";
import { createOsmPoint, isNearbyFeature } from "./osmPoints.js";

/** Returns the Nearby points among the nodes and ways of the .osm.pbf file at `extractPath`. */
export async function readOsmExtract(extractPath) {
  const points = [];
  const ways = [];
  for await (const element of createOSMStream(extractPath)) {
    if (!isNearbyFeature(element.tags)) continue;
    if (element.type === "node")
      points.push(createOsmPoint(element.tags, [{ lat: element.lat, lng: element.lon }]));
    if (element.type === "way") ways.push(element);
  }

  // A way lists only node ids. A second pass avoids holding every node of the extract in memory.
  const requiredNodeIds = new Set(ways.flatMap((way) => way.refs));
  const coordinatesByNodeId = new Map();
  for await (const { type, id, lat, lon } of createOSMStream(extractPath, { withTags: false })) {
    if (type === "node" && requiredNodeIds.has(id)) coordinatesByNodeId.set(id, { lat, lng: lon });
  }
  for (const { tags, refs } of ways) {
    const vertices = refs.flatMap((nodeId) => coordinatesByNodeId.get(nodeId) ?? []);
    if (vertices.length > 0) points.push(createOsmPoint(tags, vertices));
  }
  return points;
}
