import type { Atm } from "@laafi/api-types";

import { CITY_CENTER } from "@/shared/lib/geo";
import { MINUTE_MS } from "@/shared/lib/time";

/** The `now` that tests pass to pure functions. */
export const NOW = Date.parse("2027-01-08T12:00:00Z");

export function getPastTimestamp(minutesAgo: number): string {
  return new Date(NOW - minutesAgo * MINUTE_MS).toISOString();
}

export function buildLastReport(kind: "fault" | "working", minutesAgo: number): Partial<Atm> {
  return { last_report_kind: kind, last_report_at: getPastTimestamp(minutesAgo) };
}

export function buildAtm(fields: Partial<Atm> = {}): Atm {
  return {
    id: crypto.randomUUID(),
    bank_id: "bank",
    name: "ATM",
    ...CITY_CENTER,
    note: null,
    state: "OK",
    score: 0,
    last_report_at: null,
    last_report_kind: null,
    last_reset_at: null,
    ...fields,
  };
}
