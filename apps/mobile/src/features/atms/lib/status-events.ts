import type { Atm, AtmList, ReportResult } from "@laafi/api-types";
import { create } from "zustand";

/** The payload of `atm:status`. Reports, interventions and the detail return the same fields. */
export type StatusEvent = Omit<ReportResult, "cooldown_seconds">;

type EventsByAtmId = Readonly<Record<string, StatusEvent>>;

/** The newest event of each ATM. It outlives a fetch, whose list can be older than the event. */
export const useStatusEvents = create<{ eventsByAtmId: EventsByAtmId }>(() => ({
  eventsByAtmId: {},
}));

function isOlder(first: { computed_at: string }, second: { computed_at: string }): boolean {
  return Date.parse(first.computed_at) < Date.parse(second.computed_at);
}

export function recordStatusEvents(events: StatusEvent[]): void {
  const eventsByAtmId = { ...useStatusEvents.getState().eventsByAtmId };
  for (const event of events) {
    const knownEvent = eventsByAtmId[event.atm_id];
    if (!knownEvent || !isOlder(event, knownEvent)) eventsByAtmId[event.atm_id] = event;
  }
  useStatusEvents.setState({ eventsByAtmId });
}

export function mergeStatusEvents<List extends AtmList>(list: List): List {
  const { eventsByAtmId } = useStatusEvents.getState();
  const atms = list.atms.map((atm): Atm => {
    const event = eventsByAtmId[atm.id];
    if (!event || isOlder(event, list)) return atm;
    const { state, score, last_report_at, last_report_kind, last_reset_at } = event;
    return { ...atm, state, score, last_report_at, last_report_kind, last_reset_at };
  });
  return { ...list, atms };
}
