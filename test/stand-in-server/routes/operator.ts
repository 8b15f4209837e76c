import { formatTimestamp } from "../clock";
import { Refusal } from "../refusal";
import type { Handlers } from "../route-types";
import { listCountedReports, publishStatus, serializeAtm } from "../status";
import { findById } from "../store";
import { countFaultReasons } from "./atms";
import { authenticateStaff } from "./auth";

export const operatorHandlers: Handlers = {
  "GET /operator/atms": (store, request) => {
    const bankId = authenticateStaff(store, request).bank_id ?? request.query.bank_id;
    const bank = bankId ? findById(store.banks, bankId) : null;
    const now = store.clock.now();
    const atms = store.atms
      .filter((atm) => atm.active && (!bank || atm.bank_id === bank.id))
      .map((atm) => {
        const reports = listCountedReports(store, atm, now);
        return {
          ...serializeAtm(store, atm, now),
          state_since: reports[0]?.created_at ?? atm.last_reset_at ?? atm.created_at,
          main_fault_reason: countFaultReasons(reports)[0]?.reason ?? null,
        };
      });
    return { body: { computed_at: formatTimestamp(now), bank, atms } };
  },

  "POST /interventions": (store, request) => {
    const account = authenticateStaff(store, request);
    const atm = findById(store.atms, request.body.atm_id);
    if (account.role !== "admin" && account.bank_id !== atm.bank_id) {
      throw new Refusal("permission_denied");
    }
    const idempotencyKey = request.headers["idempotency-key"]?.toString();
    const usedKeys = store.interventions.map((intervention) => intervention.idempotency_key);
    if (idempotencyKey && usedKeys.includes(idempotencyKey)) {
      return { body: publishStatus(store, atm) };
    }
    if (!atm.active) throw new Refusal("atm_retired");

    store.interventions.push({
      atm_id: atm.id,
      operator_id: account.id,
      idempotency_key: idempotencyKey,
    });
    atm.last_reset_at = store.getTimestamp();
    return { status: 201, body: publishStatus(store, atm) };
  },
};
