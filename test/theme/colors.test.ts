import { COLORS } from "@/theme/colors";

const TONES = ["primary", "warning", "stopRotation", "pip", "error"];
const COLOR_PAIRS = [
  ["onPrimary", "primary"],
  ["text", "raised"],
  ["textSecondary", "input"],
  ...["text", "textSecondary", ...TONES].flatMap((color) => [
    [color, "background"],
    [color, "surface"],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Subtle`],
    ["text", `${tone}Subtle`],
  ]),
];

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(["light", "dark"])("in the %s scheme", (scheme) => {
  test.each(COLOR_PAIRS)("%s on %s has a contrast of at least 4.5", (...names) => {
    const luminances = names.map((name) => calculateLuminance(COLORS[scheme][name]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
