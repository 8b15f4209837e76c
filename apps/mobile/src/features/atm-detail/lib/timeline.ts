import type { AtmState, TimelineEntry } from "@laafi/api-types";

import { STATES_WORST_FIRST } from "@/features/atms/lib/states";
import { HOUR_MS } from "@/shared/lib/time";

const HOUR_COUNT = 24;

type Period = { state: AtmState; start: number; end: number };

function createPeriods(timeline: TimelineEntry[], windowEnd: number): Period[] {
  return timeline.map(({ state, started_at }, index) => {
    const nextEntry = timeline[index + 1];
    const end = nextEntry ? Date.parse(nextEntry.started_at) : windowEnd;
    return { state, start: Date.parse(started_at), end };
  });
}

/** The worst state of each of the 24 hours before `windowEnd`, so that a short outage shows. */
export function getHourlyStates(timeline: TimelineEntry[], windowEnd: number): AtmState[] {
  const periods = createPeriods(timeline, windowEnd);
  return Array.from({ length: HOUR_COUNT }, (_, index) => {
    const hourStart = windowEnd - (HOUR_COUNT - index) * HOUR_MS;
    const states = periods
      .filter(({ start, end }) => start < hourStart + HOUR_MS && end > hourStart)
      .map(({ state }) => state);
    return STATES_WORST_FIRST.find((state) => states.includes(state)) ?? "OK";
  });
}

/** The total time in each state that occurred, worst state first. */
export function getStateDurations(
  timeline: TimelineEntry[],
  windowEnd: number,
): { state: AtmState; durationMs: number }[] {
  const periods = createPeriods(timeline, windowEnd);
  return STATES_WORST_FIRST.map((state) => ({
    state,
    durationMs: periods
      .filter((period) => period.state === state)
      .reduce((total, { start, end }) => total + end - start, 0),
  })).filter(({ durationMs }) => durationMs > 0);
}
