import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

import type { AdminAtm, AtmList, Bank, ReportRequest, Role, Session } from "@laafi/api-types";

const ROOT_DIRECTORY = path.join(__dirname, "../../..");

/** The password of every account that createAdmin and createOperator return. */
export const STAFF_PASSWORD = "correct-horse-battery";

type Staff = { id: string; email: string };
type ReportFields = Partial<ReportRequest> & {
  atm_id: string;
  device_user_id?: string;
  minutesAgo?: number;
};

/** The real Django server, and the commands that prepare its database. */
export class ApiServer {
  url = "";

  private readonly process = spawn("dev/scripts/python", ["-m", "e2e.harness.api_process"], {
    cwd: ROOT_DIRECTORY,
    stdio: ["pipe", "pipe", "inherit"],
    env: {
      ...process.env,
      DJANGO_SETTINGS_MODULE: "config.settings.test",
      EMAIL_URL: "dummymail://",
      MEDIA_ROOT: path.join(ROOT_DIRECTORY, "output/playwright/media"),
    },
  });
  private readonly outputLines = createInterface(this.process.stdout)[Symbol.asyncIterator]();

  async start(): Promise<void> {
    this.url = await this.readResult();
    await this.call("migrate_database");
    // The first request imports every view, which can outlast the app's timeout on a busy machine.
    await fetch(`${this.url}/health`);
  }

  async stop(): Promise<void> {
    this.process.stdin.end();
    await once(this.process, "exit");
  }

  reset(): Promise<void> {
    return this.call("reset_database");
  }

  loadDemoData(): Promise<void> {
    return this.call("load_demo_data");
  }

  /** Runs a server test factory: "reports.BlockedTerm" is laafi.reports' BlockedTermFactory. */
  createRecord<Row = { id: string }>(factoryName: string, fields: object = {}): Promise<Row> {
    return this.call("create_record", { factory_name: factoryName, fields });
  }

  createBank(fields?: Partial<Bank>): Promise<Bank> {
    return this.createRecord("banks.Bank", fields);
  }

  async createAtm(options: Partial<AdminAtm> & { faultCount?: number } = {}): Promise<AdminAtm> {
    const { faultCount = 0, ...fields } = options;
    const atm = await this.createRecord<AdminAtm>("atms.Atm", fields);
    for (let index = 0; index < faultCount; index++) await this.createReport({ atm_id: atm.id });
    return atm;
  }

  /** Stores a fault report from a new device, unless the fields say otherwise. Emits no event. */
  createReport({ minutesAgo = 0, ...fields }: ReportFields): Promise<{ id: string }> {
    const createdAt = new Date(Date.now() - minutesAgo * 60_000);
    return this.createRecord("reports.Report", { ...fields, created_at: createdAt });
  }

  createAdmin(fields?: { email?: string }): Promise<Staff> {
    return this.createRecord("accounts.Admin", fields);
  }

  createOperator(fields: { bank_id: string; email?: string }): Promise<Staff> {
    return this.createRecord("accounts.Operator", fields);
  }

  findStaff(role: Role): Promise<Staff> {
    return this.call("find_staff", { role });
  }

  issueSession(email: string): Promise<Session> {
    return this.call("issue_session", { email });
  }

  async fetchAtmList(): Promise<AtmList> {
    return (await fetch(`${this.url}/atms`)).json();
  }

  /** Calls a function of commands.py. */
  private call<Result>(name: string, parameters: object = {}): Promise<Result> {
    this.process.stdin.write(`${JSON.stringify({ name, arguments: parameters })}\n`);
    return this.readResult();
  }

  private async readResult<Result>(): Promise<Result> {
    const line = await this.outputLines.next();
    if (line.done) throw new Error("The API process exited; its error output is above.");
    const message: { result: Result; error?: string } = JSON.parse(line.value);
    if (message.error) throw new Error(message.error);
    return message.result;
  }
}
