/** Returns every vertex of a GeoJSON `geometry` as `{ lat, lng }`. */
export function getVertices(geometry) {
  const numbers = geometry.coordinates.flat(Infinity);
  return Array.from({ length: numbers.length / 2 }, (_, index) => ({
    lat: numbers[2 * index + 1],
    lng: numbers[2 * index],
  }));
}
