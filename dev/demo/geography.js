// Coordinates in San Francisco, where the preview map has streets. © OpenStreetMap contributors.

export const DEMO_PLACES = {
  home: { name: "Home", address: "Clayton St", coordinate: { lat: 37.7649, lng: -122.44761 } },
  school: {
    name: "School",
    address: "1563 Page St",
    coordinate: { lat: 37.77107, lng: -122.4462 },
  },
  work: { name: "Work", address: "450 Stanyan St", coordinate: { lat: 37.77377, lng: -122.45362 } },
};

export const PARK = { name: "Park", coordinate: { lat: 37.7683, lng: -122.4413 } };
export const COLE_VALLEY = { lat: 37.7657, lng: -122.4508 };

/** North on Clayton Street, then east on Page Street to School. */
export const SCHOOL_ROUTE = [
  { lat: 37.7696, lng: -122.44855 },
  { lat: 37.77074, lng: -122.44878 },
  DEMO_PLACES.school.coordinate,
];

/** Buena Vista Avenue East, along the park. */
export const PARK_ROUTE = [
  { lat: 37.76595, lng: -122.44194 },
  { lat: 37.76648, lng: -122.44125 },
  { lat: 37.76696, lng: -122.44067 },
  { lat: 37.76751, lng: -122.44035 },
];
