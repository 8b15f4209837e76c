import type { Atm } from "@laafi/api-types";
import { t } from "i18next";

import { formatAge, formatElapsedTime } from "@/shared/lib/format";
import { DAY_MS } from "@/shared/lib/time";

export type EvidenceSource = Pick<Atm, "last_report_at" | "last_report_kind" | "last_reset_at">;

type AtmEvent = { kind: "confirmed" | "fault" | "serviced"; occurredAt: string };

/** The newer of the last report and the last servicing, if it is less than `maxAgeMs` old. */
export function getLatestEvent(
  atm: EvidenceSource,
  now: number,
  maxAgeMs: number = DAY_MS,
): AtmEvent | null {
  const events: AtmEvent[] = [];
  if (atm.last_reset_at) events.push({ kind: "serviced", occurredAt: atm.last_reset_at });
  if (atm.last_report_at) {
    const kind = atm.last_report_kind === "fault" ? "fault" : "confirmed";
    events.push({ kind, occurredAt: atm.last_report_at });
  }
  const [latestEvent] = events.sort(
    (first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt),
  );
  return latestEvent && now - Date.parse(latestEvent.occurredAt) < maxAgeMs ? latestEvent : null;
}

/** "Confirmed 12 min ago", "Fault reported 4 h ago", "No recent report" */
export function formatEvidence(atm: EvidenceSource, now: number): string {
  const event = getLatestEvent(atm, now);
  if (event) return t(`atms.evidence.${event.kind}`, { age: formatAge(event.occurredAt, now) });
  if (!atm.last_report_at) return t("atms.evidence.none");
  return t("atms.evidence.noneSince", { duration: formatElapsedTime(atm.last_report_at, now) });
}
