export const typography = {
  largeTitle: { fontSize: 30, lineHeight: 37, fontWeight: "800" },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: "600" },
  secondary: { fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  sectionLabel: { fontSize: 12, lineHeight: 17, fontWeight: "700", textTransform: "uppercase" },
  caption: { fontSize: 11, lineHeight: 15 },
  captionStrong: { fontSize: 11, lineHeight: 15, fontWeight: "700" },
};

/** Limits text scaling in controls that float over the map, which cannot scroll. */
export const OVERLAY_MAX_FONT_SCALE = 1.3;
