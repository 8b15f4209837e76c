import { randomUUID } from "node:crypto";

import type {
  Account,
  Atm,
  Bank,
  FaultReason,
  Params,
  ReportKind,
  Session,
} from "@laafi/api-types";

import { Clock, formatTimestamp, MINUTE_MS } from "./clock";
import { Refusal } from "./refusal";

export const STAFF_PASSWORD = "correct-horse-battery";

export type StoredAtm = Pick<Atm, "id" | "name" | "bank_id" | "lat" | "lon" | "note"> & {
  active: boolean;
  photo_url: string | null;
  last_reset_at: string | null;
  created_at: string;
};

export type StoredReport = {
  id: string;
  atm_id: string;
  device_id: string;
  kind: ReportKind;
  comment: string | null;
  fault_reason: FaultReason | null;
  idempotency_key?: string;
  created_at: string;
};

export type StoredStaff = Session &
  Pick<Account, "language" | "outage_alerts_enabled"> & {
    id: string;
    password: string | null;
    active: boolean;
  };

type EventName = "atm:status" | "atms:changed" | "params:changed";

/** The stand-in's data. The add methods seed it; they validate nothing and emit no event. */
export class Store {
  clock = new Clock();
  params = createDefaultParams();
  banks: Bank[] = [];
  atms: StoredAtm[] = [];
  reports: StoredReport[] = [];
  staff: StoredStaff[] = [];
  interventions: { atm_id: string; operator_id: string; idempotency_key?: string }[] = [];

  constructor(readonly emitEvent: (name: EventName, payload?: object) => void) {}

  /** The server's time `minutesAgo` minutes ago, in ISO 8601. */
  getTimestamp(minutesAgo = 0): string {
    return formatTimestamp(this.clock.now() - minutesAgo * MINUTE_MS);
  }

  addBank(fields: Partial<Bank> = {}): Bank {
    const number = this.banks.length + 1;
    const bank = { id: randomUUID(), name: `Bank ${number}`, short_name: `B${number}`, ...fields };
    this.banks.push(bank);
    return bank;
  }

  /** The ATM belongs to the first bank unless `bank_id` is given. */
  addAtm(options: Partial<StoredAtm> & { faultCount?: number } = {}): StoredAtm {
    const { faultCount = 0, ...fields } = options;
    const atm = {
      id: randomUUID(),
      name: `ATM ${this.atms.length + 1}`,
      bank_id: fields.bank_id ?? this.getDefaultBankId(),
      lat: 12.3682,
      lon: -1.5271,
      note: null,
      active: true,
      photo_url: null,
      last_reset_at: null,
      created_at: this.getTimestamp(),
      ...fields,
    };
    this.atms.push(atm);
    for (let index = 0; index < faultCount; index++) this.addReport({ atm_id: atm.id });
    return atm;
  }

  addReport(
    options: Partial<StoredReport> & { atm_id: string; minutesAgo?: number },
  ): StoredReport {
    const { minutesAgo, ...fields } = options;
    const report: StoredReport = {
      id: randomUUID(),
      device_id: randomUUID(),
      kind: "fault",
      comment: null,
      fault_reason: null,
      created_at: this.getTimestamp(minutesAgo),
      ...fields,
    };
    this.reports.push(report);
    return report;
  }

  addAdmin(fields: Partial<StoredStaff> = {}): StoredStaff {
    return this.addStaff({ role: "admin", bank_id: null, ...fields });
  }

  /** The operator belongs to the first bank unless `bank_id` is given. */
  addOperator(fields: Partial<StoredStaff> = {}): StoredStaff {
    const bankId = fields.bank_id ?? this.getDefaultBankId();
    return this.addStaff({ role: "operator", bank_id: bankId, ...fields });
  }

  private addStaff(fields: Partial<StoredStaff> & Pick<StoredStaff, "role" | "bank_id">) {
    const account: StoredStaff = {
      id: randomUUID(),
      email: `${fields.role}${this.staff.length + 1}@example.org`,
      password: STAFF_PASSWORD,
      token: randomUUID(),
      language: "en",
      outage_alerts_enabled: true,
      active: true,
      ...fields,
    };
    this.staff.push(account);
    return account;
  }

  private getDefaultBankId(): string {
    return (this.banks[0] ?? this.addBank()).id;
  }
}

export function findById<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new Refusal("not_found");
  return row;
}

function createDefaultParams(): Omit<Params, "server_time"> {
  return {
    warn_threshold: 1,
    fault_threshold: 2,
    decay_hours: 3,
    expiry_hours: 10,
    cooldown_minutes: 5,
    city_bounds: { minLat: 12.24, minLon: -1.67, maxLat: 12.5, maxLon: -1.39 },
    updated_at: formatTimestamp(Date.now()),
  };
}
