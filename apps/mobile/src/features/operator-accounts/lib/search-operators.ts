import type { OperatorAccount } from "@laafi/api-types";

import { createSearchMatcher } from "@/shared/lib/search";
import { sortByKey } from "@/shared/lib/sort";

/** The operators whose address or bank matches `searchText`: active ones first, then by address. */
export function searchOperators(
  operators: OperatorAccount[],
  searchText: string,
): OperatorAccount[] {
  const isMatch = createSearchMatcher(searchText);
  return sortByKey(
    operators.filter(({ email, bank }) => isMatch(`${email} ${bank.name} ${bank.short_name}`)),
    ({ active, email }) => `${Number(!active)}${email}`,
  );
}
