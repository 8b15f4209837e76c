import type { TimelineEntry } from "@laafi/api-types";

import { MINUTE_MS } from "@/shared/lib/time";
import { getPastTimestamp, NOW } from "@test/build-atm";

import { getHourlyStates, getStateDurations } from "./timeline";

const TIMELINE: TimelineEntry[] = [
  { state: "OK", started_at: getPastTimestamp(24 * 60) },
  { state: "WARNING", started_at: getPastTimestamp(180) },
  { state: "ERROR", started_at: getPastTimestamp(70) },
  { state: "OK", started_at: getPastTimestamp(60) },
];

test("each hour shows its worst state", () => {
  expect(getHourlyStates(TIMELINE, NOW)).toEqual([
    ...Array(21).fill("OK"),
    "WARNING",
    "ERROR",
    "OK",
  ]);
});

test("sums the time spent in each state", () => {
  expect(getStateDurations(TIMELINE, NOW)).toEqual([
    { state: "ERROR", durationMs: 10 * MINUTE_MS },
    { state: "WARNING", durationMs: 110 * MINUTE_MS },
    { state: "OK", durationMs: 1320 * MINUTE_MS },
  ]);
});
