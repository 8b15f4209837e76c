import type { Account } from "@laafi/api-types";

import { Refusal } from "../refusal";
import type { Handlers, ReceivedRequest } from "../route-types";
import type { Store, StoredStaff } from "../store";

export function authenticateStaff(store: Store, { headers }: ReceivedRequest): StoredStaff {
  const account = store.staff.find(({ token }) => headers.authorization === `Token ${token}`);
  if (!account?.active) throw new Refusal("not_authenticated");
  return account;
}

export function authenticateAdmin(store: Store, request: ReceivedRequest): void {
  if (authenticateStaff(store, request).role !== "admin") throw new Refusal("permission_denied");
}

function serializeAccount(store: Store, account: StoredStaff): Account {
  const { email, role, bank_id, language, outage_alerts_enabled } = account;
  const bankName = store.banks.find((bank) => bank.id === bank_id)?.name ?? null;
  return { email, role, bank_id, bank_name: bankName, language, outage_alerts_enabled };
}

export const authHandlers: Handlers = {
  "POST /auth/login": (store, { body }) => {
    const account = store.staff.find(({ email }) => email === body.email.trim().toLowerCase());
    if (!account?.active || account.password !== body.password) {
      throw new Refusal("invalid_credentials");
    }
    const { token, email, role, bank_id } = account;
    return { body: { token, email, role, bank_id } };
  },

  "POST /auth/logout": (store, request) => {
    authenticateStaff(store, request).token = crypto.randomUUID();
    return { body: undefined };
  },

  "GET /auth/me": (store, request) => ({
    body: serializeAccount(store, authenticateStaff(store, request)),
  }),

  "PATCH /auth/me": (store, request) => ({
    body: serializeAccount(store, Object.assign(authenticateStaff(store, request), request.body)),
  }),
};
