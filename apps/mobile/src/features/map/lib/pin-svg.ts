import type { AtmState } from "@laafi/api-types";

import type { PinSize } from "@/shared/lib/adapters/map";
import { PALETTES } from "@/shared/lib/theme/tokens";

/** "POINT" marks a position that has no state, as in a form. */
export type PinKind = AtmState | "POINT";

/** In dp. The coordinate is at the horizontal centre, `anchorY` below the top. */
export const PIN_DIMENSIONS = {
  compact: { width: 24, height: 24, anchorY: 12 },
  full: { width: 40, height: 48, anchorY: 44 },
} satisfies Record<PinSize, object>;

// The fill colours are the same in both themes.
const COLORS = PALETTES.light;

/** Glyphs are paths around the origin, about 14 dp wide. */
const PIN_STYLES = {
  OK: { fill: COLORS["ok-fill"], glyph: "M-5.5 .5l3.7 3.7 7.3-7.7" },
  WARNING: { fill: COLORS["warning-fill"], glyph: "M0-8l7.8 13.3h-15.6zM0-2.6v2.3M0 2.5v.1" },
  ERROR: { fill: COLORS["error-fill"], glyph: "M-4.5-4.5l9 9m0-9-9 9" },
  POINT: { fill: COLORS.brand, glyph: "M-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0" },
} satisfies Record<PinKind, object>;

const PIN_SHAPES = {
  compact: {
    centerY: 12,
    glyphScale: 0.66,
    outline: "M-9.5 0a9.5 9.5 0 1 0 19 0a9.5 9.5 0 1 0-19 0",
  },
  full: { centerY: 19, glyphScale: 1, outline: "M-12 12a17 17 0 1 1 24 0L2 22.6q-2 2-4 0z" },
} satisfies Record<PinSize, object>;

/** The one drawing of a pin. `npm run generate:assets` renders the marker images from it. */
export function createPinSvg(kind: PinKind, size: PinSize): string {
  const { width, height } = PIN_DIMENSIONS[size];
  const { centerY, glyphScale, outline } = PIN_SHAPES[size];
  const { fill, glyph } = PIN_STYLES[kind];
  const isWarning = kind === "WARNING";
  const darkColor = COLORS["on-warning-fill"];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${-width / 2} ${-centerY} ${width} ${height}">
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="${outline}" transform="translate(0 ${glyphScale})" stroke="${darkColor}" stroke-opacity="0.05" stroke-width="${5.5 * glyphScale}"/>
      <path d="${outline}" transform="translate(0 ${glyphScale})" stroke="${darkColor}" stroke-opacity="0.1" stroke-width="${3.2 * glyphScale}"/>
      <path d="${outline}" fill="${fill}" stroke="${COLORS["on-fill"]}" stroke-width="${2.2 * glyphScale}"/>
      <path d="${glyph}" transform="scale(${glyphScale})" stroke="${isWarning ? darkColor : COLORS["on-fill"]}" stroke-width="${isWarning ? 1.9 : 2.6}"/>
    </g>
  </svg>`;
}
