import { getDistanceM } from "../../functions/domain/geometry.js";

// Pins closer than this on both axes, in points, would cover each other.
const MIN_HORIZONTAL_GAP = 112;
const MIN_VERTICAL_GAP = 76;

function arePinsOverlapping(first, second, metersPerPoint) {
  const horizontalM = getDistanceM(first, { lat: first.lat, lng: second.lng });
  const verticalM = getDistanceM(first, { lat: second.lat, lng: first.lng });
  return (
    horizontalM <= MIN_HORIZONTAL_GAP * metersPerPoint &&
    verticalM <= MIN_VERTICAL_GAP * metersPerPoint
  );
}

/**
 * Partitions `memberIds` into arrays of members whose pins would overlap at `metersPerPoint`.
 * The group's pin belongs at the fix of its first member. Members without a fix are omitted.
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
