import type { OperatorAccount } from "@laafi/api-types";

import { createSearchMatcher } from "@/shared/lib/search";
import { sortByKey } from "@/shared/lib/sort";

/** The operators whose address or bank matches `query`: active ones first, then by address. */
export function searchOperators(operators: OperatorAccount[], query: string): OperatorAccount[] {
  const matchesQuery = createSearchMatcher(query);
  return sortByKey(
    operators.filter(({ email, bank }) => matchesQuery(`${email} ${bank.name} ${bank.short_name}`)),
    ({ active, email }) => `${Number(!active)}${email}`,
  );
}
