export const MAP_COLORS = {
  light: {
    land: "#F1EFE9",
    water: "#B9DCF2",
    park: "#CBE8BE",
    building: "#E7E4DC",
    path: "#E4F2DC",
    street: "#FFFFFF",
    avenue: "#FCE5AE",
    label: "#7C788F",
  },
  dark: {
    land: "#272B3A",
    water: "#18203A",
    park: "#1F3B32",
    building: "#222533",
    path: "#2A463D",
    street: "#3B3F55",
    avenue: "#53567A",
    label: "#9490AB",
  },
};

/**
 * What a street map draws, bottom first. `id` is a key of MAP_COLORS. A layer with `widthM` is a
 * line and any other is an area. `minZoom` is the MapLibre zoom level at which it appears.
 */
export const STREET_LAYERS = [
  { id: "park", layerName: "landuse", classes: ["park", "grass", "wood", "pitch"], minZoom: 8 },
  { id: "water", layerName: "water", minZoom: 8 },
  { id: "building", layerName: "building", minZoom: 13 },
  { id: "path", layerName: "road", classes: ["path"], widthM: 4, minZoom: 13 },
  {
    id: "street",
    layerName: "road",
    classes: ["street", "street_limited", "tertiary", "secondary", "link"],
    widthM: 13,
    minZoom: 11,
  },
  { id: "avenue", layerName: "road", classes: ["primary"], widthM: 20, minZoom: 8 },
];

/** Returns the tile features in `layerName`, limited to `classes` if that is given. */
export function selectFeatures(features, { layerName, classes }) {
  return features.filter(
    ({ properties }) =>
      properties.layerName === layerName && (!classes || classes.includes(properties.class)),
  );
}
