import { createHash } from "node:crypto";

import type { Comment, FaultReason, FaultReasonCount, TimelineEntry } from "@laafi/api-types";

import { formatTimestamp, HOUR_MS } from "../clock";
import { Refusal } from "../refusal";
import type { Handlers } from "../route-types";
import { computeStatus, listCountedReports, listUnexpiredReports, serializeAtm } from "../status";
import { findById, type Store, type StoredAtm, type StoredReport } from "../store";

const MAX_COMMENT_COUNT = 10;

function listComments(reports: StoredReport[], viewerDeviceId: unknown): Comment[] {
  return reports
    .flatMap(({ id, kind, comment, fault_reason, created_at, device_id }) =>
      comment
        ? [{ id, kind, comment, fault_reason, created_at, is_mine: device_id === viewerDeviceId }]
        : [],
    )
    .slice(0, MAX_COMMENT_COUNT);
}

export function countFaultReasons(reports: StoredReport[]): FaultReasonCount[] {
  const counts = new Map<FaultReason, FaultReasonCount>();
  for (const { fault_reason: reason, created_at } of reports) {
    if (!reason) continue;
    const entry = counts.get(reason) ?? { reason, count: 0, last_reported_at: created_at };
    counts.set(reason, { ...entry, count: entry.count + 1 });
  }
  return [...counts.values()].sort((a, b) => b.count - a.count);
}

/** The stand-in stores no transitions: the current state starts at the newest report. */
function buildTimeline(store: Store, atm: StoredAtm, now: number): TimelineEntry[] {
  const { state, last_report_at } = computeStatus(store, atm, now);
  const first: TimelineEntry = { state: "OK", started_at: formatTimestamp(now - 24 * HOUR_MS) };
  if (state === "OK" || !last_report_at) return [first];
  return [first, { state, started_at: last_report_at }];
}

export const atmHandlers: Handlers = {
  "GET /params": (store) => ({ body: { ...store.params, server_time: store.getTimestamp() } }),

  "GET /atms": (store, { headers }) => {
    const now = store.clock.now();
    const atms = store.atms.filter((atm) => atm.active).map((atm) => serializeAtm(store, atm, now));
    const content = { banks: store.banks, atms };
    const etag = `W/"${createHash("sha256").update(JSON.stringify(content)).digest("hex")}"`;
    if (headers["if-none-match"] === etag) return { status: 304, body: undefined };
    return { headers: { ETag: etag }, body: { computed_at: formatTimestamp(now), ...content } };
  },

  "GET /atms/{id}": (store, { id, headers }) => {
    const atm = findById(store.atms, id);
    if (!atm.active) throw new Refusal("not_found");
    const now = store.clock.now();
    return {
      body: {
        ...serializeAtm(store, atm, now),
        computed_at: formatTimestamp(now),
        photo_url: atm.photo_url,
        comments: listComments(listUnexpiredReports(store, atm, now), headers["x-device-id"]),
        fault_reasons: countFaultReasons(listCountedReports(store, atm, now)),
        timeline: buildTimeline(store, atm, now),
      },
    };
  },
};
