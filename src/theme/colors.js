const fixedColors = {
  onFill: "#FFFFFF",
  sosFill: "#C81E2B",
  sosHighlightFill: "#D92D3A",
  sosShadeFill: "#9E1620",
  staleFill: "#77748A",
  ownPositionFill: "#1A73E8",
  ownPositionHalo: "rgba(26, 115, 232, 0.22)",
  placeAreaFill: "rgba(106, 77, 255, 0.14)",
  placeAreaStroke: "rgba(106, 77, 255, 0.7)",
  qrForeground: "#181527",
  qrBackground: "#FFFFFF",
  cameraBackground: "#100E1A",
};

export const lightColors = {
  ...fixedColors,
  page: "#F3F2F8",
  card: "#FFFFFF",
  text: "#181527",
  secondaryText: "#625E78",
  divider: "#E5E3EE",
  inputBorder: "#CBC8DA",
  accent: "#5B3DF5",
  accentFill: "#5B3DF5",
  accentTint: "#E9E4FF",
  success: "#137A43",
  successTint: "#DFF3E7",
  warning: "#8A5200",
  warningTint: "#FFF1DB",
  danger: "#C81E2B",
  dangerTint: "#FCE4E6",
};

export const darkColors = {
  ...fixedColors,
  page: "#100E1A",
  card: "#1D1A2C",
  text: "#F4F2FB",
  secondaryText: "#A9A4C0",
  divider: "#302C45",
  inputBorder: "#4D4868",
  accent: "#AE9DFF",
  accentFill: "#6A4DFF",
  accentTint: "#2E2659",
  success: "#4ED48A",
  successTint: "#1C3531",
  warning: "#FFC266",
  warningTint: "#382B1A",
  danger: "#FF8087",
  dangerTint: "#3D2232",
};

export const AVATAR_COLORS = ["#C2367A", "#0B7285", "#B45309", "#2563EB", "#15803D", "#5B3DF5"];

/** Returns the same color for `uid` on every device. */
export function getAvatarColor(uid) {
  const checksum = [...uid].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}
