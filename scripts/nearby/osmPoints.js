const TAG_VALUES_BY_CATEGORY = {
  food: { amenity: ["restaurant", "cafe", "fast_food", "pub", "bar", "ice_cream", "food_court"] },
  school: { amenity: ["school", "kindergarten", "college", "university", "library"] },
  health: { amenity: ["hospital", "clinic", "doctors", "dentist", "pharmacy"] },
  safety: { amenity: ["police", "fire_station"] },
  park: { leisure: ["park", "playground", "garden", "dog_park", "nature_reserve"] },
  transit: {
    amenity: ["bus_station", "ferry_terminal"],
    railway: ["station", "halt", "tram_stop"],
  },
};

/** Returns the Nearby category of a feature with the OpenStreetMap `tags`, or null. */
export function getOsmCategory(tags) {
  for (const [category, valuesByKey] of Object.entries(TAG_VALUES_BY_CATEGORY)) {
    const isMatch = Object.entries(valuesByKey).some(([key, values]) => values.includes(tags[key]));
    if (isMatch) return category;
  }
  return tags.shop && !["no", "vacant"].includes(tags.shop) ? "shop" : null;
}

export function isNearbyFeature(tags = {}) {
  return Boolean(tags.name) && getOsmCategory(tags) !== null;
}

/** Returns the point of a feature for which `isNearbyFeature` holds, at the center of `vertices`. */
export function createOsmPoint(tags, vertices) {
  const getMidrange = (values) => (Math.min(...values) + Math.max(...values)) / 2;
  return {
    name: String(tags.name),
    category: getOsmCategory(tags),
    lat: getMidrange(vertices.map(({ lat }) => lat)),
    lng: getMidrange(vertices.map(({ lng }) => lng)),
  };
}
