import type { ReactNode } from "react";

import type { MapColors } from "@/features/map/lib/map-colors";

const TILE_SIZE = 96;
const COLUMN_SPANS = [
  [0, 22],
  [22, 50],
  [50, 70],
  [70, 96],
] as const;
const ROW_SPANS = [
  [0, 26],
  [26, 46],
  [46, 74],
  [74, 96],
] as const;

function divideSpan(start: number, end: number, partCount: number): number[] {
  return Array.from(
    { length: partCount - 1 },
    (_, index) => start + ((index + 1) * (end - start)) / partCount,
  );
}

/** Each cell between avenues is cut into blocks, whose proportions vary from cell to cell. */
const CELLS = COLUMN_SPANS.flatMap(([left, right], columnIndex) =>
  ROW_SPANS.map(([top, bottom], rowIndex) => {
    const columnCount = 2 + ((columnIndex * 2 + rowIndex * rowIndex + rowIndex * columnIndex) % 3);
    return {
      avenues: `M${left} ${top}H${right}V${bottom}H${left}Z`,
      streets: [
        ...divideSpan(left, right, columnCount).map((x) => `M${x} ${top}V${bottom}`),
        ...divideSpan(top, bottom, 6 - columnCount).map((y) => `M${left} ${y}H${right}`),
      ],
    };
  }),
);
const AVENUES = CELLS.map((cell) => cell.avenues).join("");
const STREETS = CELLS.flatMap((cell) => cell.streets).join("");

type StreetPatternProps = { id: string; angle: number; scale: number; colors: MapColors };

/** A tile of street blocks. The small streets fade out as the map zooms out. */
export function StreetPattern({ id, angle, scale, colors }: StreetPatternProps): ReactNode {
  return (
    <pattern
      id={id}
      width={TILE_SIZE}
      height={TILE_SIZE}
      patternUnits="userSpaceOnUse"
      patternTransform={`rotate(${angle})`}
    >
      <rect x={-1} y={-1} width={TILE_SIZE + 2} height={TILE_SIZE + 2} fill={colors.land} />
      <g fill="none" stroke={colors.street}>
        <path
          d={STREETS}
          strokeWidth={0.25 + 0.4 / scale}
          opacity={Math.min(0.8, (scale - 0.6) / 1.5)}
        />
        <path d={AVENUES} strokeWidth={0.55 + 0.55 / scale} opacity={Math.min(1, scale * 1.3)} />
      </g>
    </pattern>
  );
}
