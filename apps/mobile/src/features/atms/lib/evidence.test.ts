import "@/shared/lib/i18n";

import type { Atm } from "@laafi/api-types";

import { buildAtm, buildLastReport, getPastTimestamp, NOW } from "@test/build-atm";

import { formatEvidence } from "./evidence";

test.each<[string, Partial<Atm>]>([
  ["Confirmed 12 min ago", buildLastReport("working", 12)],
  ["Fault reported 4 h ago", buildLastReport("fault", 270)],
  [
    "Serviced by the bank 1 h ago",
    { ...buildLastReport("fault", 90), last_reset_at: getPastTimestamp(60) },
  ],
  [
    "Fault reported just now",
    { ...buildLastReport("fault", 0), last_reset_at: getPastTimestamp(60) },
  ],
  ["No recent report", {}],
  ["No recent report (3 d)", buildLastReport("working", 3 * 24 * 60)],
])("reads %s", (expected, fields) => {
  expect(formatEvidence(buildAtm(fields), NOW).replace(/\s/g, " ")).toBe(expected);
});
