import type { OperatorAccount } from "@laafi/api-types";

import type { Handlers } from "../route-types";
import { findById, type Store, type StoredStaff } from "../store";
import { authenticateAdmin } from "./auth";

function serializeOperator(store: Store, account: StoredStaff): OperatorAccount {
  return {
    id: account.id,
    email: account.email,
    bank: findById(store.banks, account.bank_id ?? ""),
    active: account.active,
    invitation_pending: account.password === null,
    last_login: null,
  };
}

function listOperators(store: Store): StoredStaff[] {
  return store.staff.filter((account) => account.role === "operator");
}

export const operatorAccountHandlers: Handlers = {
  "GET /admin/operators": (store, request) => {
    authenticateAdmin(store, request);
    return { body: listOperators(store).map((account) => serializeOperator(store, account)) };
  },

  "POST /admin/operators": (store, request) => {
    authenticateAdmin(store, request);
    const account = store.addOperator({ password: null, ...request.body });
    return { status: 201, body: serializeOperator(store, account) };
  },

  "PATCH /admin/operators/{id}": (store, request) => {
    authenticateAdmin(store, request);
    const account = Object.assign(findById(listOperators(store), request.id), request.body);
    return { body: serializeOperator(store, account) };
  },
};
