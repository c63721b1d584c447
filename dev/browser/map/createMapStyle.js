import { feature } from "topojson-client";
import worldTopology from "world-atlas/land-110m.json";
import { normalizeLongitude } from "../../../functions/domain/geometry.js";
import { DEMO_PLACES } from "../../demo/geography.js";
import { getMetersPerPoint } from "./scale.js";
import { MAP_COLORS, selectFeatures, STREET_LAYERS } from "./streetLayers.js";

// Above this zoom level the world's coarse coastline would cut through towns.
const MAX_WORLD_ZOOM = 7;
const MAX_ZOOM = 22;
const LABEL_FONT = ["Inter", "sans-serif"];

// The tiles exist only at zoom 15, so they are drawn as GeoJSON, which MapLibre scales to any zoom.
function createSource(features) {
  return { type: "geojson", data: { type: "FeatureCollection", features } };
}

// A ring that jumps from longitude 180 to -180 would be drawn as a stripe around the world.
function unwrapRing(ring) {
  let unwrappedLng = ring[0][0];
  return ring.map(([lng, lat]) => {
    unwrappedLng += normalizeLongitude(lng - unwrappedLng);
    return [unwrappedLng, lat];
  });
}

function createWorldSource() {
  const [{ geometry }] = feature(worldTopology, "land").features;
  // Holes are omitted, because unwrapping can move the outer ring 360° away from them.
  const coordinates = geometry.coordinates.map(([outerRing]) => [unwrapRing(outerRing)]);
  return { type: "geojson", data: { ...geometry, coordinates } };
}

function createStreetLayer({ id, widthM, minZoom }, colors) {
  const layer = { id, source: id, minzoom: minZoom };
  if (!widthM) return { ...layer, type: "fill", paint: { "fill-color": colors[id] } };
  const getWidth = (zoom) => widthM / getMetersPerPoint(DEMO_PLACES.home.coordinate.lat, zoom);
  const widthStops = [0, getWidth(0), MAX_ZOOM, getWidth(MAX_ZOOM)];
  return {
    ...layer,
    type: "line",
    layout: { "line-cap": "round", "line-join": "round" },
    paint: {
      "line-color": colors[id],
      "line-width": ["interpolate", ["exponential", 2], ["zoom"], ...widthStops],
    },
  };
}

function createLabelLayer({ id, minZoom, layout }, colors) {
  return {
    id,
    source: id,
    type: "symbol",
    minzoom: minZoom,
    layout: { "text-field": ["get", "name"], "text-font": LABEL_FONT, "text-size": 11, ...layout },
    paint: { "text-color": colors.label, "text-halo-color": colors.land, "text-halo-width": 1 },
  };
}

const LABEL_LAYERS = [
  {
    id: "streetName",
    layerName: "road_label",
    minZoom: 15,
    layout: { "symbol-placement": "line" },
  },
  {
    id: "districtName",
    layerName: "place_label",
    minZoom: 10,
    layout: { "text-transform": "uppercase", "text-letter-spacing": 0.08, "text-max-width": 20 },
  },
];

/** Returns a MapLibre style that draws the tile `features` and makes no network request. */
export function createMapStyle(features, isDark) {
  const colors = isDark ? MAP_COLORS.dark : MAP_COLORS.light;
  const sourceEntries = [...STREET_LAYERS, ...LABEL_LAYERS].map((layer) => [
    layer.id,
    createSource(selectFeatures(features, layer)),
  ]);
  return {
    version: 8,
    sources: {
      world: createWorldSource(),
      ...Object.fromEntries(sourceEntries),
    },
    layers: [
      {
        id: "ocean",
        type: "background",
        maxzoom: MAX_WORLD_ZOOM,
        paint: { "background-color": colors.water },
      },
      {
        id: "world",
        source: "world",
        type: "fill",
        maxzoom: MAX_WORLD_ZOOM,
        paint: { "fill-color": colors.land },
      },
      ...STREET_LAYERS.map((layer) => createStreetLayer(layer, colors)),
      ...LABEL_LAYERS.map((layer) => createLabelLayer(layer, colors)),
    ],
  };
}
