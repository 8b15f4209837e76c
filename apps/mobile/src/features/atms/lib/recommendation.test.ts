import type { Atm } from "@laafi/api-types";

import { CITY_CENTER } from "@/shared/lib/geo";
import { buildAtm, buildLastReport, getPastTimestamp, NOW } from "@test/build-atm";

import { selectRecommendedAtm } from "./recommendation";

const METERS_PER_DEGREE = 111_195;
const CONTEXT = { origin: CITY_CENTER, now: NOW, decayHours: 3 };

function buildAtmAt(distanceMeters: number, fields: Partial<Atm> = {}) {
  return buildAtm({ lat: CITY_CENTER.lat + distanceMeters / METERS_PER_DEGREE, ...fields });
}

test("recommends the nearest ATM when none has evidence", () => {
  const nearAtm = buildAtmAt(100);

  expect(selectRecommendedAtm([buildAtmAt(300), nearAtm], CONTEXT)?.atm).toBe(nearAtm);
});

test.each<[string, Partial<Atm>]>([
  ["in WARNING", { state: "WARNING" }],
  ["in ERROR", { state: "ERROR" }],
  ["whose latest event is a fault under 24 h old", buildLastReport("fault", 24 * 60 - 1)],
])("skips an ATM %s", (_title, fields) => {
  expect(selectRecommendedAtm([buildAtm(fields)], CONTEXT)).toBeNull();
});

test.each<[string, Partial<Atm>]>([
  ["is 24 h old", buildLastReport("fault", 24 * 60)],
  ["was serviced", { ...buildLastReport("fault", 30), last_reset_at: getPastTimestamp(10) }],
])("keeps an ATM whose fault %s", (_title, fields) => {
  const atm = buildAtm(fields);

  expect(selectRecommendedAtm([atm], CONTEXT)?.atm).toBe(atm);
});

test.each<[string, Partial<Atm>]>([
  ["confirmed", buildLastReport("working", 179)],
  ["serviced", { last_reset_at: getPastTimestamp(179) }],
])("prefers an ATM %s within decay_hours that is 990 m farther", (_title, fields) => {
  const verifiedAtm = buildAtmAt(1090, fields);

  expect(selectRecommendedAtm([buildAtmAt(100), verifiedAtm], CONTEXT)?.atm).toBe(verifiedAtm);
});

test.each([
  ["1,010 m farther", buildAtmAt(1110, buildLastReport("working", 5))],
  ["decay_hours ago", buildAtmAt(200, buildLastReport("working", 180))],
])("prefers the nearest ATM to one confirmed %s", (_title, confirmedAtm) => {
  const nearAtm = buildAtmAt(100);

  expect(selectRecommendedAtm([confirmedAtm, nearAtm], CONTEXT)?.atm).toBe(nearAtm);
});

test("returns the true distance of a confirmed ATM", () => {
  const atm = buildAtmAt(350, buildLastReport("working", 5));

  expect(selectRecommendedAtm([atm], CONTEXT)?.distanceMeters).toBeCloseTo(350, 0);
});
