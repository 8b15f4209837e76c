import type { Atm } from "@laafi/api-types";
import { useMemo } from "react";
import { z } from "zod/v3";

import { createPersistedStore } from "@/shared/lib/persisted-store";

import { filterAtms, NO_FILTERS, type Filters } from "./filters";
import { useAtmList } from "./use-atm-data";

export const useFilters = createPersistedStore<Filters>({
  key: "filters",
  schema: z.object({
    isWorkingOnly: z.boolean(),
    isFavoritesOnly: z.boolean(),
    bankIds: z.array(z.string()),
  }),
  defaultState: NO_FILTERS,
});

export const useFavorites = createPersistedStore<{ atmIds: string[] }>({
  key: "favorites",
  schema: z.object({ atmIds: z.array(z.string()) }),
  defaultState: { atmIds: [] },
});

function toggleId(ids: string[], toggledId: string): string[] {
  return ids.includes(toggledId) ? ids.filter((id) => id !== toggledId) : [...ids, toggledId];
}

export function toggleFavorite(atmId: string): void {
  useFavorites.setState(({ atmIds }) => ({ atmIds: toggleId(atmIds, atmId) }));
}

export function toggleBankFilter(bankId: string): void {
  useFilters.setState(({ bankIds }) => ({ bankIds: toggleId(bankIds, bankId) }));
}

export function clearFilters(): void {
  useFilters.setState(NO_FILTERS);
}

export function useFilteredAtms(): Atm[] {
  const atms = useAtmList().data?.atms;
  const filters = useFilters();
  const favoriteIds = useFavorites((favorites) => favorites.atmIds);
  return useMemo(() => filterAtms(atms ?? [], filters, favoriteIds), [atms, filters, favoriteIds]);
}
