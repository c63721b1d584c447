// The dataset has one string per band of one degree of latitude, so a query decodes at most two.
// Each string is ASCII-only JSON, which Hermes bytecode stores at one byte per character.
import { POI_CATEGORIES } from "./categories.js";

// A resolution of about 11 m.
const UNITS_PER_DEGREE = 10_000;

export function getBandKey(lat) {
  return Math.floor(lat);
}

function escapeNonAscii(json) {
  return json.replace(
    /[^ -~]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

/** Encodes `{ name, category, lat, lng }` points as an object of strings by band key. */
export function encodeBands(points) {
  const rowsByBand = {};
  for (const { name, category, lat, lng } of points) {
    const units = [lat, lng].map((degrees) => Math.round(degrees * UNITS_PER_DEGREE));
    const bandKey = getBandKey(lat);
    rowsByBand[bandKey] ??= [];
    rowsByBand[bandKey].push([name, POI_CATEGORIES.indexOf(category), ...units]);
  }
  return Object.fromEntries(
    Object.entries(rowsByBand).map(([bandKey, rows]) => [
      bandKey,
      escapeNonAscii(JSON.stringify(rows)),
    ]),
  );
}

/** Returns the points of `encodedBands[bandKey]`, each with an `id` that is unique in the dataset. */
export function decodeBand(encodedBands, bandKey) {
  const rows = JSON.parse(encodedBands[bandKey] ?? "[]");
  return rows.map(([name, categoryIndex, latUnits, lngUnits], rowIndex) => ({
    id: `${bandKey}:${rowIndex}`,
    name,
    category: POI_CATEGORIES[categoryIndex],
    lat: latUnits / UNITS_PER_DEGREE,
    lng: lngUnits / UNITS_PER_DEGREE,
  }));
}
