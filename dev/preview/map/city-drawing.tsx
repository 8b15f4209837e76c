import { memo, useId } from "react";

import { MAP_COLORS } from "@/features/map/lib/map-colors";
import { FONT_FAMILIES } from "@/shared/lib/theme/tokens";
import { useTheme } from "@/shared/lib/theme/use-theme";

import * as city from "./city-geometry";
import { MAJOR_LABELS, MINOR_LABELS } from "./city-labels";
import { getScale, toPoint } from "./projection";
import { StreetPattern } from "./street-pattern";

const MINOR_LABEL_MIN_ZOOM = 13.2;
const OUTSKIRTS = { angle: 8, outline: "M-2000-3000H3200V4000H-2000Z" };

export const CityDrawing = memo(function CityDrawing({ zoom }: { zoom: number }) {
  const colors = MAP_COLORS[useTheme().scheme];
  const patternId = useId();
  const scale = getScale(zoom);
  // A road is a real width plus a few pixels, so that it stays visible at any zoom.
  const mainWidth = 1.7 + 2.2 / scale;
  const secondaryWidth = 1.1 + 1.1 / scale;
  const outlineWidth = 1.6 / scale;
  const labels = zoom < MINOR_LABEL_MIN_ZOOM ? MAJOR_LABELS : [...MAJOR_LABELS, ...MINOR_LABELS];

  return (
    <>
      <g transform={`scale(${scale})`} fill="none" strokeLinecap="round" strokeLinejoin="round">
        {[OUTSKIRTS, ...city.DISTRICTS].map(({ angle, outline }, index) => (
          <g key={outline}>
            <StreetPattern id={patternId + index} angle={angle} scale={scale} colors={colors} />
            <path d={outline} fill={`url(#${patternId + index})`} />
          </g>
        ))}
        <path d={city.PARKS} fill={colors.park} stroke={colors.park} strokeWidth={3} />
        <path d={city.AIRPORT} fill={colors.airport} stroke={colors.airport} strokeWidth={3} />
        <path d={city.RUNWAY} stroke={colors.mainRoad} strokeWidth={3} opacity={0.7} />
        <path d={city.WATER} fill={colors.water} />
        <path
          d={city.RAILWAY}
          stroke={colors.label}
          strokeWidth={1 / scale}
          strokeDasharray={4 / scale}
          opacity={0.25}
        />
        <g stroke={colors.roadOutline}>
          <path
            d={city.SECONDARY_ROADS}
            strokeWidth={secondaryWidth + outlineWidth}
            opacity={0.6}
          />
          <path d={city.MAIN_ROADS} strokeWidth={mainWidth + outlineWidth} />
        </g>
        <g stroke={colors.mainRoad}>
          <path d={city.SECONDARY_ROADS} strokeWidth={secondaryWidth} />
          <path d={city.MAIN_ROADS} strokeWidth={mainWidth} />
        </g>
      </g>
      <g
        className="map-labels"
        fill={colors.label}
        stroke={colors.land}
        fontFamily={FONT_FAMILIES.semibold}
      >
        {labels.map(([name, lat, lon]) => {
          const { x, y } = toPoint({ lat, lon });
          return (
            <text key={name} x={x * scale} y={y * scale}>
              {name}
            </text>
          );
        })}
      </g>
    </>
  );
});
