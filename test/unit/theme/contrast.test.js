import { AVATAR_COLORS, darkColors, lightColors } from "../../../src/theme/colors.js";

const MIN_TEXT_CONTRAST = 4.5;
const TINTS = ["accentTint", "successTint", "warningTint", "dangerTint"];

const BACKGROUNDS_BY_FOREGROUND = {
  text: ["page", "card", "divider", ...TINTS],
  secondaryText: ["page", "card", "divider", ...TINTS],
  accent: ["page", "card", "accentTint"],
  success: ["page", "card", "successTint"],
  warning: ["warningTint"],
  danger: ["page", "card", "dangerTint"],
  onFill: ["accentFill", "sosFill", "sosHighlightFill", "sosShadeFill", "staleFill"],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_FOREGROUND).flatMap(([foreground, backgrounds]) =>
  backgrounds.map((background) => [foreground, background]),
);

/** Returns the WCAG 2 relative luminance of a "#RRGGBB" color. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (themeName, colors) => {
  test.each(COLOR_PAIRS)("%s on %s has a contrast of at least 4.5", (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each(AVATAR_COLORS)("initials on %s have a contrast of at least 4.5", (avatarColor) => {
  expect(getContrastRatio(lightColors.onFill, avatarColor)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
