import type { Atm, Bank } from "@laafi/api-types";

import { getDistanceMeters, type Position } from "@/shared/lib/geo";
import { createSearchMatcher, normalizeSearchText } from "@/shared/lib/search";
import { sortByKey } from "@/shared/lib/sort";

export type NearbyRow = { atm: Atm; bank: Bank | undefined; distanceMeters?: number };

const normalizedTexts = new Map<string, string>();

/** Each keystroke and each status event reads the same names again. */
function normalizeWithCache(text: string): string {
  let normalizedText = normalizedTexts.get(text);
  if (normalizedText === undefined) {
    normalizedText = normalizeSearchText(text);
    normalizedTexts.set(text, normalizedText);
  }
  return normalizedText;
}

/** Sorted by distance from `position`, or by name without one. */
export function createNearbyRows(
  atms: readonly Atm[],
  banksById: ReadonlyMap<string, Bank>,
  position: Position | null,
): NearbyRow[] {
  const rows = atms.map((atm) => ({
    atm,
    bank: banksById.get(atm.bank_id),
    distanceMeters: position ? getDistanceMeters(position, atm) : undefined,
  }));
  return sortByKey(rows, (row) => row.distanceMeters ?? normalizeWithCache(row.atm.name));
}

export function searchNearbyRows(rows: NearbyRow[], query: string): NearbyRow[] {
  const isMatch = createSearchMatcher(query, normalizeWithCache);
  return rows.filter(({ atm, bank }) =>
    isMatch([atm.name, bank?.name, bank?.short_name, atm.note].join(" ")),
  );
}
