import type { ReactNode } from "react";

import type { MapColors } from "@/features/map/lib/map-colors";

const TILE_SIZE = 96;

type Rectangle = { x: number; y: number; width: number; height: number };

/** A repeatable number from 0 to 1, so that every screenshot shows the same streets. */
function getNoise(x: number, y: number): number {
  return Math.abs(Math.sin(x * 12.9 + y * 78.2 + 1) * 437.5) % 1;
}

function splitRectangle(area: Rectangle, columnCount: number, rowCount: number): Rectangle[] {
  const width = area.width / columnCount;
  const height = area.height / rowCount;
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: area.x + (index % columnCount) * width,
    y: area.y + Math.floor(index / columnCount) * height,
    width,
    height,
  }));
}

function insetRectangle(
  { x, y, width, height }: Rectangle,
  insetX: number,
  insetY: number,
): Rectangle {
  return { x: x + insetX, y: y + insetY, width: width - 2 * insetX, height: height - 2 * insetY };
}

function toPath(rectangles: Rectangle[]): string {
  return rectangles
    .map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}H${x}Z`)
    .join("");
}

const sectors = splitRectangle({ x: 0, y: 0, width: TILE_SIZE, height: TILE_SIZE }, 4, 4);
const blocks = sectors.flatMap((sector) => {
  const columnCount = 2 + Math.floor(getNoise(sector.x, sector.y) * 3);
  return splitRectangle(sector, columnCount, 6 - columnCount);
});
const buildings = blocks
  .map((block) => insetRectangle(block, 0.55, 0.55))
  .flatMap((block) =>
    splitRectangle(block, Math.round(block.width / 2.3), Math.round(block.height / 2.3)),
  )
  .filter(({ x, y }) => getNoise(x, -y) > 0.25)
  .map((lot) =>
    insetRectangle(lot, 0.15 + getNoise(lot.x, lot.y) / 2.5, 0.15 + getNoise(lot.y, lot.x) / 2.5),
  );

const PATHS = { avenues: toPath(sectors), streets: toPath(blocks), buildings: toPath(buildings) };

type StreetPatternProps = { id: string; angle: number; scale: number; colors: MapColors };

/** A tile of street blocks. Buildings, then small streets, fade out as the map zooms out. */
export function StreetPattern({ id, angle, scale, colors }: StreetPatternProps): ReactNode {
  const buildingOpacity = (scale - 5) / 3;
  return (
    <pattern
      id={id}
      width={TILE_SIZE}
      height={TILE_SIZE}
      patternUnits="userSpaceOnUse"
      patternTransform={`rotate(${angle})`}
    >
      <rect x={-1} y={-1} width={TILE_SIZE + 2} height={TILE_SIZE + 2} fill={colors.land} />
      {buildingOpacity > 0 && (
        <path d={PATHS.buildings} fill={colors.building} fillOpacity={buildingOpacity} />
      )}
      <g fill="none" stroke={colors.street}>
        <path
          d={PATHS.streets}
          strokeWidth={0.25 + 0.4 / scale}
          strokeOpacity={Math.min(0.8, (scale - 0.6) / 1.5)}
        />
        <path d={PATHS.avenues} strokeWidth={0.55 + 0.55 / scale} strokeOpacity={scale * 1.3} />
      </g>
    </pattern>
  );
}
