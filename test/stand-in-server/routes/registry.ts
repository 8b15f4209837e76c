import type { AdminAtm } from "@laafi/api-types";

import { Refusal } from "../refusal";
import type { Handlers } from "../route-types";
import { publishStatus } from "../status";
import { findById, type Store, type StoredAtm } from "../store";
import { authenticateAdmin } from "./auth";

function checkInsideCity({ params }: Store, { lat, lon }: { lat: number; lon: number }): void {
  const { minLat, minLon, maxLat, maxLon } = params.city_bounds;
  if (lat < minLat || lat > maxLat || lon < minLon || lon > maxLon) {
    throw new Refusal("outside_city");
  }
}

function serializeAdminAtm({ created_at, ...atm }: StoredAtm): AdminAtm {
  return atm;
}

export const registryHandlers: Handlers = {
  "GET /admin/banks": (store, request) => {
    authenticateAdmin(store, request);
    return {
      body: store.banks.map((bank) => ({
        ...bank,
        atm_count: store.atms.filter((atm) => atm.active && atm.bank_id === bank.id).length,
      })),
    };
  },

  "GET /admin/atms": (store, request) => {
    authenticateAdmin(store, request);
    return { body: store.atms.map(serializeAdminAtm) };
  },

  "POST /admin/atms": (store, request) => {
    authenticateAdmin(store, request);
    checkInsideCity(store, request.body);
    const id = request.headers["idempotency-key"]?.toString() ?? crypto.randomUUID();
    const replayedAtm = store.atms.find((atm) => atm.id === id);
    const atm = Object.assign(replayedAtm ?? store.addAtm({ id }), request.body);
    store.emitEvent("atms:changed");
    return { status: replayedAtm ? 200 : 201, body: serializeAdminAtm(atm) };
  },

  "PATCH /admin/atms/{id}": (store, request) => {
    authenticateAdmin(store, request);
    const atm = findById(store.atms, request.id);
    const updatedAtm = { ...atm, ...request.body };
    if (updatedAtm.active) checkInsideCity(store, updatedAtm);
    Object.assign(atm, updatedAtm);
    store.emitEvent("atms:changed");
    return { body: serializeAdminAtm(atm) };
  },

  "PATCH /admin/params": (store, request) => {
    authenticateAdmin(store, request);
    Object.assign(store.params, request.body, { updated_at: store.getTimestamp() });
    store.atms.filter((atm) => atm.active).forEach((atm) => publishStatus(store, atm));
    store.emitEvent("params:changed");
    return { body: { ...store.params, server_time: store.getTimestamp() } };
  },
};
