// Renders assets/*.png. The Welcome pictures show map data © OpenStreetMap contributors (ODbL).
import path from "node:path";
import sharp from "sharp";
import { MAP_COLORS, selectFeatures, STREET_LAYERS } from "../dev/browser/map/streetLayers.js";
import { getMetersPerLongitudeDegree, METERS_PER_DEGREE } from "../functions/domain/geometry.js";
import { readTileFeatures } from "./readTileFeatures.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../assets");

// The mark's coordinates are centered on a tile that is 100 units wide.
const LANTERN_PATH = "M0-36 27-15V8L0 36-27 8V-15Z";
const LANTERN_PAINT = 'fill="#FFF" stroke="#FFF" stroke-width="4" stroke-linejoin="round"';
const MARK = `<path d="${LANTERN_PATH}" ${LANTERN_PAINT}/>
  <circle cy="-3" r="17" fill="#FFE9C2"/><circle cy="-3" r="11" fill="#FFB020"/>`;
// Android tints these icons by their alpha channel, so the light's halo is a hole.
const MONOCHROME_MARK = `<circle cy="-3" r="11" fill="#FFF"/>
  <path d="${LANTERN_PATH}M-19-3a19 19 0 0 0 38 0 19 19 0 0 0-38 0Z" fill-rule="evenodd" ${LANTERN_PAINT}/>`;
const ROUNDED_TILE = '<rect x="-50" y="-50" width="100" height="100" rx="27" fill="#5B3DF5"/>';
const FULL_BLEED_TILE = '<rect x="-100" y="-100" width="200" height="200" fill="#5B3DF5"/>';

const WELCOME_CENTER = { lat: 37.7692, lng: -122.4508 };
const WELCOME_SIZE = { width: 1170, height: 1080 };

function renderSvg(content, { width, height }, viewWidth) {
  const viewHeight = (viewWidth * height) / width;
  const viewBox = [-viewWidth / 2, -viewHeight / 2, viewWidth, viewHeight].join(" ");
  const attributes = `width="${width}" height="${height}" viewBox="${viewBox}"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`),
  );
}

function renderIcon(content, { sizePx, viewWidth }) {
  return renderSvg(content, { width: sizePx, height: sizePx }, viewWidth);
}

function projectToMeters([lng, lat]) {
  const eastM = (lng - WELCOME_CENTER.lng) * getMetersPerLongitudeDegree(WELCOME_CENTER.lat);
  const southM = (WELCOME_CENTER.lat - lat) * METERS_PER_DEGREE;
  return `${eastM.toFixed(1)},${southM.toFixed(1)}`;
}

function toPathData(coordinates) {
  const isLine = typeof coordinates[0][0] === "number";
  return isLine
    ? `M${coordinates.map(projectToMeters).join(" ")}`
    : coordinates.map(toPathData).join("");
}

function renderWelcomeMap(features, colors) {
  const groups = STREET_LAYERS.map((layer) => {
    const paint = layer.widthM
      ? `fill="none" stroke="${colors[layer.id]}" stroke-width="${layer.widthM}"`
      : `fill="${colors[layer.id]}"`;
    const paths = selectFeatures(features, layer).map(
      ({ geometry }) => `<path d="${toPathData(geometry.coordinates)}"/>`,
    );
    return `<g ${paint} stroke-linecap="round" stroke-linejoin="round">${paths.join("")}</g>`;
  });
  return renderSvg(groups.join(""), WELCOME_SIZE, 1000)
    .flatten({ background: colors.land })
    .png({ colors: 16, dither: 0 });
}

const streetFeatures = readTileFeatures("sanfrancisco");
const images = {
  // The App Store rejects an icon that has an alpha channel.
  icon: renderIcon(FULL_BLEED_TILE + MARK, { sizePx: 1024, viewWidth: 108 }).removeAlpha(),
  // Android's launcher masks everything outside the central 61% of an adaptive icon.
  "adaptive-icon": renderIcon(MARK, { sizePx: 1024, viewWidth: 160 }),
  "adaptive-icon-monochrome": renderIcon(MONOCHROME_MARK, { sizePx: 1024, viewWidth: 160 }),
  "notification-icon": renderIcon(MONOCHROME_MARK, { sizePx: 96, viewWidth: 84 }),
  "splash-icon": renderIcon(ROUNDED_TILE + MARK, { sizePx: 1024, viewWidth: 100 }),
  logo: renderIcon(ROUNDED_TILE + MARK, { sizePx: 144, viewWidth: 100 }),
  "welcome-map-light": renderWelcomeMap(streetFeatures, MAP_COLORS.light),
  "welcome-map-dark": renderWelcomeMap(streetFeatures, MAP_COLORS.dark),
};

for (const [name, image] of Object.entries(images)) {
  const { size } = await image.toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  console.log(`assets/${name}.png: ${size} bytes`);
}
