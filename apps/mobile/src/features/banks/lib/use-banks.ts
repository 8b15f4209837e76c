import type { AdminBank } from "@laafi/api-types";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { banksQuery } from "../services/banks";

export function useBanks(): UseQueryResult<AdminBank[]> {
  return useQuery(banksQuery);
}
