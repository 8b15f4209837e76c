import type { AdminAtm } from "@laafi/api-types";
import { useDeferredValue, useMemo } from "react";

import { useBanksById } from "@/features/atms/lib/use-atm-data";
import { createSearchMatcher, normalizeSearchText } from "@/shared/lib/search";
import { sortByKey } from "@/shared/lib/sort";

export type AtmGroup = "active" | "retired";

/** The ATMs that match `searchText` in each group, sorted by name. */
export function useAtmSearch(
  atms: readonly AdminAtm[],
  searchText: string,
): Record<AtmGroup, AdminAtm[]> {
  const banksById = useBanksById();
  const deferredSearchText = useDeferredValue(searchText);
  const sortedAtms = useMemo(() => sortByKey(atms, (atm) => normalizeSearchText(atm.name)), [atms]);

  return useMemo(() => {
    const isMatch = createSearchMatcher(deferredSearchText);
    const matches = sortedAtms.filter((atm) => {
      const bank = banksById.get(atm.bank_id);
      return isMatch([atm.name, bank?.name, bank?.short_name, atm.note].join(" "));
    });
    return {
      active: matches.filter((atm) => atm.active),
      retired: matches.filter((atm) => !atm.active),
    };
  }, [sortedAtms, banksById, deferredSearchText]);
}
