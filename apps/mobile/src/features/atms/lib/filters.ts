import type { Atm } from "@laafi/api-types";

export type Filters = {
  isWorkingOnly: boolean;
  isFavoritesOnly: boolean;
  /** Empty means every bank. */
  bankIds: string[];
};

export const NO_FILTERS: Filters = { isWorkingOnly: false, isFavoritesOnly: false, bankIds: [] };

export function filterAtms(atms: readonly Atm[], filters: Filters, favoriteIds: string[]): Atm[] {
  const { isWorkingOnly, isFavoritesOnly, bankIds } = filters;
  return atms.filter(
    (atm) =>
      (!isWorkingOnly || atm.state === "OK") &&
      (!isFavoritesOnly || favoriteIds.includes(atm.id)) &&
      (bankIds.length === 0 || bankIds.includes(atm.bank_id)),
  );
}
