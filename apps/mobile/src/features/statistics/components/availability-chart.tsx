import type { DayAvailability } from "@laafi/api-types";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from "react-native-svg";

import { FONT_FAMILIES, TYPE_SCALE } from "@/shared/lib/theme/tokens";
import { useTheme } from "@/shared/lib/theme/use-theme";

import {
  formatAvailability,
  formatDay,
  getAxisMinimum,
  selectMeasuredDays,
} from "../lib/availability";

const HEIGHT = 168;
const MARGIN = { top: 10, right: 6, bottom: 28, left: 46 };
const PLOT_BOTTOM = HEIGHT - MARGIN.bottom;
const DATE_LABELS = [
  { ratio: 0, anchor: "start" },
  { ratio: 0.5, anchor: "middle" },
  { ratio: 1, anchor: "end" },
] as const;

type AvailabilityChartProps = { days: readonly DayAvailability[]; description: string };

export function AvailabilityChart({ days, description }: AvailabilityChartProps): ReactNode {
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <Plot days={days} width={width} />}
    </View>
  );
}

function Plot({ days, width }: { days: readonly DayAvailability[]; width: number }): ReactNode {
  const { palette } = useTheme();
  const measuredDays = selectMeasuredDays(days);
  const axisMinimum = getAxisMinimum(measuredDays);
  const lastIndex = days.length - 1;
  const labelProps = {
    fill: palette.muted,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPE_SCALE.meta.fontSize,
  };

  function getX(index: number): number {
    return MARGIN.left + (index / lastIndex) * (width - MARGIN.left - MARGIN.right);
  }

  function getY(availability: number): number {
    return MARGIN.top + ((1 - availability) / (1 - axisMinimum)) * (PLOT_BOTTOM - MARGIN.top);
  }

  const linePoints = measuredDays.map((day) => `${getX(day.index)},${getY(day.availability)}`);
  const areaCorners = [lastIndex, days.length - measuredDays.length].map(
    (index) => `${getX(index)},${PLOT_BOTTOM}`,
  );

  return (
    <Svg width={width} height={HEIGHT}>
      <Polygon points={[...linePoints, ...areaCorners].join(" ")} fill={palette["ok-soft"]} />
      {[1, (1 + axisMinimum) / 2, axisMinimum].map((tick) => (
        <G key={tick} transform={`translate(0 ${getY(tick)})`}>
          <Line x1={getX(0)} x2={getX(lastIndex)} stroke={palette.divider} />
          <Text x={MARGIN.left - 8} y={4} textAnchor="end" {...labelProps}>
            {formatAvailability(tick)}
          </Text>
        </G>
      ))}
      {DATE_LABELS.map(({ ratio, anchor }) => {
        const index = Math.round(ratio * lastIndex);
        const day = days[index];
        return (
          <Text key={anchor} x={getX(index)} y={HEIGHT - 6} textAnchor={anchor} {...labelProps}>
            {day && formatDay(day.date)}
          </Text>
        );
      })}
      <Polyline
        points={linePoints.join(" ")}
        fill="none"
        stroke={palette.ok}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {measuredDays.map(({ index, availability }) => (
        <Circle key={index} cx={getX(index)} cy={getY(availability)} r={2.75} fill={palette.ok} />
      ))}
    </Svg>
  );
}
