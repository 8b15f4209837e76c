import type { Atm, AtmState, AtmStatusEvent } from "@laafi/api-types";

import { formatTimestamp, HOUR_MS } from "./clock";
import type { Store, StoredAtm, StoredReport } from "./store";

type Status = Omit<AtmStatusEvent, "atm_id" | "computed_at">;

export function sortNewestFirst(reports: StoredReport[]): StoredReport[] {
  return [...reports].reverse().sort((a, b) => b.created_at.localeCompare(a.created_at));
}

function listReports(store: Store, atm: StoredAtm): StoredReport[] {
  return sortNewestFirst(store.reports.filter((report) => report.atm_id === atm.id));
}

export function listUnexpiredReports(store: Store, atm: StoredAtm, now: number): StoredReport[] {
  const cutoff = now - store.params.expiry_hours * HOUR_MS;
  return listReports(store, atm).filter((report) => Date.parse(report.created_at) > cutoff);
}

export function listCountedReports(store: Store, atm: StoredAtm, now: number): StoredReport[] {
  return listUnexpiredReports(store, atm, now).filter(
    (report) => report.created_at > (atm.last_reset_at ?? ""),
  );
}

function computeScore(store: Store, atm: StoredAtm, now: number): number {
  const reports = listCountedReports(store, atm, now);
  const faults = reports.filter((report) => report.kind === "fault");
  if (!faults[0]) return 0;
  const elapsedHours = Math.max(0, now - Date.parse(faults[0].created_at)) / HOUR_MS;
  const decaySteps = Math.floor(elapsedHours / store.params.decay_hours);
  const workingCount = reports.length - faults.length;
  return Math.max(0, faults.length - workingCount - decaySteps);
}

function classifyScore({ params }: Store, score: number): AtmState {
  if (score >= params.fault_threshold) return "ERROR";
  return score >= params.warn_threshold ? "WARNING" : "OK";
}

export function computeStatus(store: Store, atm: StoredAtm, now: number): Status {
  const score = computeScore(store, atm, now);
  const [lastReport] = listReports(store, atm);
  return {
    state: classifyScore(store, score),
    score,
    last_report_at: lastReport?.created_at ?? null,
    last_report_kind: lastReport?.kind ?? null,
    last_reset_at: atm.last_reset_at,
  };
}

export function serializeAtm(store: Store, atm: StoredAtm, now: number): Atm {
  const { id, name, bank_id, lat, lon, note } = atm;
  return { id, name, bank_id, lat, lon, note, ...computeStatus(store, atm, now) };
}

export function publishStatus(store: Store, atm: StoredAtm): AtmStatusEvent {
  const now = store.clock.now();
  const event = {
    atm_id: atm.id,
    computed_at: formatTimestamp(now),
    ...computeStatus(store, atm, now),
  };
  store.emitEvent("atm:status", event);
  return event;
}
