import { PALETTES, type ColorToken } from "./tokens";

const TEXT_COLORS: ColorToken[] = ["foreground", "muted", "primary", "ok", "warning", "error"];
const SURFACES: ColorToken[] = ["background", "surface", "surface-muted"];

const COLOR_PAIRS: [ColorToken, ColorToken][] = [
  ...TEXT_COLORS.flatMap((text) =>
    SURFACES.map((surface): [ColorToken, ColorToken] => [text, surface]),
  ),
  ["on-primary", "primary"],
  ["primary", "primary-soft"],
  ["muted", "primary-soft"],
  ["ok", "ok-soft"],
  ["warning", "warning-soft"],
  ["error", "error-soft"],
];

/** Relative luminance of "#rrggbb", as WCAG 2 defines it. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      total + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(PALETTES))("in the %s theme", (_scheme, palette) => {
  test.each(COLOR_PAIRS)("%s on %s has a contrast of at least 4.5", (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
