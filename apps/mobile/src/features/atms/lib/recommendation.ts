import type { Atm } from "@laafi/api-types";

import { getDistanceMeters, type Position } from "@/shared/lib/geo";
import { HOUR_MS } from "@/shared/lib/time";

import { getLatestEvent } from "./evidence";

/** The detour that a recent confirmation or servicing is worth. */
const VERIFIED_BONUS_METERS = 1000;

export type Recommendation = { atm: Atm; distanceMeters: number };

/** `atms` are those that pass the user's filters. */
export function selectRecommendedAtm(
  atms: readonly Atm[],
  context: { origin: Position; now: number; decayHours: number },
): Recommendation | null {
  const { origin, now, decayHours } = context;
  let recommendation: Recommendation | null = null;
  let lowestCost = Infinity;

  for (const atm of atms) {
    if (atm.state !== "OK" || getLatestEvent(atm, now)?.kind === "fault") continue;
    const freshEvent = getLatestEvent(atm, now, decayHours * HOUR_MS);
    const isVerified = freshEvent !== null && freshEvent.kind !== "fault";
    const distanceMeters = getDistanceMeters(origin, atm);
    const cost = distanceMeters - (isVerified ? VERIFIED_BONUS_METERS : 0);
    if (cost < lowestCost) {
      lowestCost = cost;
      recommendation = { atm, distanceMeters };
    }
  }
  return recommendation;
}
