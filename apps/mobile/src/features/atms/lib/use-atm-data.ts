import type { Atm, AtmDetail, AtmList, Bank, Params } from "@laafi/api-types";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { hasErrorCode } from "@/shared/lib/api/api-error";
import { useHasNetwork } from "@/shared/lib/api/connectivity";
import { isInsideBounds } from "@/shared/lib/geo";
import { useLocation } from "@/shared/lib/location";

import { ATM_DETAIL_KEY, fetchAtmDetail } from "../services/atm-detail";
import { atmListQuery } from "../services/atm-list";
import { paramsQuery } from "../services/params";

export function useAtmList(): UseQueryResult<AtmList> {
  return useQuery(atmListQuery);
}

export function useParams(): UseQueryResult<Params> {
  return useQuery(paramsQuery);
}

export function useAtmDetail(atmId: string): UseQueryResult<AtmDetail> {
  return useQuery({
    queryKey: [...ATM_DETAIL_KEY, atmId],
    queryFn: () => fetchAtmDetail(atmId),
    gcTime: Infinity,
  });
}

export function useAtm(atmId: string | undefined): Atm | undefined {
  return useQuery({ ...atmListQuery, select: ({ atms }) => atms.find(({ id }) => id === atmId) })
    .data;
}

export function useBanksById(): ReadonlyMap<string, Bank> {
  const { data: banks } = useQuery({ ...atmListQuery, select: (list) => list.banks });
  return useMemo(() => new Map(banks?.map((bank) => [bank.id, bank])), [banks]);
}

/** Why the list may be out of date, or null when it is current. Reporting needs null. */
export function useStaleCause(): "offline" | "serverError" | null {
  const hasNetwork = useHasNetwork();
  const { error } = useAtmList();
  if (!hasNetwork || hasErrorCode(error, "no_connection")) return "offline";
  return error ? "serverError" : null;
}

export function useIsOutsideCity(): boolean {
  const bounds = useParams().data?.city_bounds;
  return useLocation(({ position }) => !!position && !!bounds && !isInsideBounds(position, bounds));
}
