import type { DayAvailability } from "@laafi/api-types";
import { t } from "i18next";

import { formatDate, formatNumber } from "@/shared/lib/format";

/** Each leaves a whole percentage at the middle of the axis. */
const AXIS_MINIMUMS = [0.98, 0.96, 0.9, 0.8, 0.6, 0.4];
const MAX_PERCENT_WITH_OUTAGE = 99.9;

export type MeasuredDay = { date: string; availability: number; index: number };

/** "96,4 %". Rounding never hides an outage behind "100 %". */
export function formatAvailability(availability: number): string {
  const percent = availability < 1 ? Math.min(availability * 100, MAX_PERCENT_WITH_OUTAGE) : 100;
  return t("statistics.percent", { value: formatNumber(percent, 1) });
}

/** "5 janv." for "2027-01-05", in any time zone. */
export function formatDay(date: string): string {
  return formatDate(Date.parse(`${date}T12:00:00`));
}

/** The days on which at least one ATM was registered, each with its index in `days`. */
export function selectMeasuredDays(days: readonly DayAvailability[]): MeasuredDay[] {
  return days.flatMap(({ date, availability }, index) =>
    availability === null ? [] : [{ date, availability, index }],
  );
}

export function getAxisMinimum(days: readonly MeasuredDay[]): number {
  return AXIS_MINIMUMS.find((minimum) => days.every((day) => day.availability >= minimum)) ?? 0;
}
