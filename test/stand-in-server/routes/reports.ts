import { MINUTE_MS } from "../clock";
import { createFieldRefusal, Refusal } from "../refusal";
import type { Handlers } from "../route-types";
import { publishStatus, sortNewestFirst } from "../status";
import { findById, type Store, type StoredReport } from "../store";

const MAX_COMMENT_LENGTH = 280;

function computeRemainingSeconds(store: Store, deviceReports: StoredReport[]): number {
  const [lastReport] = sortNewestFirst(deviceReports);
  if (!lastReport) return 0;
  const endsAt = Date.parse(lastReport.created_at) + store.params.cooldown_minutes * MINUTE_MS;
  return Math.max(0, Math.ceil((endsAt - store.clock.now()) / 1000));
}

export const reportHandlers: Handlers = {
  "POST /reports": (store, { body, headers }) => {
    const deviceId = headers["x-device-id"]?.toString();
    const idempotencyKey = headers["idempotency-key"]?.toString();
    const comment = body.comment?.trim() ?? "";
    if (!deviceId) throw createFieldRefusal("X-Device-Id", "required");
    if ([...comment].length > MAX_COMMENT_LENGTH) throw createFieldRefusal("comment", "max_length");

    const atm = findById(store.atms, body.atm_id);
    const deviceReports = store.reports.filter((report) => report.device_id === deviceId);
    const remainingSeconds = computeRemainingSeconds(store, deviceReports);
    const usedKeys = deviceReports.map((report) => report.idempotency_key);
    if (idempotencyKey && usedKeys.includes(idempotencyKey)) {
      return { body: { ...publishStatus(store, atm), cooldown_seconds: remainingSeconds } };
    }
    if (!atm.active) throw new Refusal("atm_retired");
    if (remainingSeconds > 0)
      throw new Refusal("cooldown", { remaining_seconds: remainingSeconds });

    store.addReport({
      ...body,
      comment: comment || null,
      device_id: deviceId,
      idempotency_key: idempotencyKey,
    });
    return {
      status: 201,
      body: { ...publishStatus(store, atm), cooldown_seconds: store.params.cooldown_minutes * 60 },
    };
  },
};
