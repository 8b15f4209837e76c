import type { AdminAtm } from "@laafi/api-types";

import { getDistanceMeters, type Position } from "@/shared/lib/geo";

const DUPLICATE_RADIUS_METERS = 30;

export type NearestAtm<Atm> = { atm: Atm; distanceMeters: number };

export function findNearestAtm<Atm extends Position>(
  atms: readonly Atm[],
  position: Position,
): NearestAtm<Atm> | undefined {
  let nearest: NearestAtm<Atm> | undefined;
  for (const atm of atms) {
    const distanceMeters = getDistanceMeters(position, atm);
    if (!nearest || distanceMeters < nearest.distanceMeters) nearest = { atm, distanceMeters };
  }
  return nearest;
}

/** The nearest other ATM of the same bank within the duplicate radius, active or retired. */
export function findProbableDuplicate(
  atms: readonly AdminAtm[],
  draft: Pick<AdminAtm, "id" | "bank_id" | "lat" | "lon">,
): NearestAtm<AdminAtm> | undefined {
  const sameBankAtms = atms.filter((atm) => atm.bank_id === draft.bank_id && atm.id !== draft.id);
  const nearest = findNearestAtm(sameBankAtms, draft);
  return nearest && nearest.distanceMeters <= DUPLICATE_RADIUS_METERS ? nearest : undefined;
}
