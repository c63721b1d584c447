/** "safety" is police and fire stations; "transit" includes airports. */
export const POI_CATEGORIES = [
  "food",
  "shop",
  "school",
  "health",
  "safety",
  "park",
  "transit",
  "town",
];
