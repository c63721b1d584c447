import { getDistanceM, normalizeLongitude } from "../../functions/domain/geometry.js";

// Two pins cover each other if they are within one of these distances, in points, on both axes.
const OVERLAP_DISTANCES = [
  { horizontal: 84, vertical: 70 }, // An avatar inside the other pin's touch rectangle.
  { horizontal: 112, vertical: 26 }, // A label over a label.
];

function arePinsOverlapping(first, second, metersPerPoint) {
  const horizontalM = getDistanceM(first, { lat: first.lat, lng: second.lng });
  const verticalM = getDistanceM(first, { lat: second.lat, lng: first.lng });
  return OVERLAP_DISTANCES.some(
    ({ horizontal, vertical }) =>
      horizontalM <= horizontal * metersPerPoint && verticalM <= vertical * metersPerPoint,
  );
}

/**
 * Partitions `memberIds` into arrays of members whose pins would overlap at `metersPerPoint`.
 * Members without a fix are omitted.
 */
export function groupOverlappingPins(memberIds, fixes, metersPerPoint) {
  const groups = [];
  for (const memberId of memberIds.filter((id) => fixes[id])) {
    const overlappedGroup = groups.find(([firstId]) =>
      arePinsOverlapping(fixes[firstId], fixes[memberId], metersPerPoint),
    );
    if (overlappedGroup) overlappedGroup.push(memberId);
    else groups.push([memberId]);
  }
  return groups;
}

/** Returns the mean of `coordinates`, which may lie on both sides of the antimeridian. */
export function getMeanCoordinate(coordinates) {
  const referenceLng = coordinates[0].lng;
  const getMean = (getValue) =>
    coordinates.reduce((sum, coordinate) => sum + getValue(coordinate), 0) / coordinates.length;
  return {
    lat: getMean(({ lat }) => lat),
    lng: normalizeLongitude(
      referenceLng + getMean(({ lng }) => normalizeLongitude(lng - referenceLng)),
    ),
  };
}
