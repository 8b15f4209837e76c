import type { OperatorAtmDetail, OperatorAtmList } from "@laafi/api-types";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useStatusEvents } from "@/features/atms/lib/status-events";

import { mergeStatusEvent } from "./operator-atms";
import { useLiveRefresh } from "./use-live-refresh";
import { fetchOperatorAtm, fetchOperatorAtms, OPERATOR_KEY } from "../services/operator-api";

export function useOperatorAtms(bankId: string | undefined): UseQueryResult<OperatorAtmList> {
  const eventsByAtmId = useStatusEvents((events) => events.eventsByAtmId);
  const query = useQuery({
    queryKey: [...OPERATOR_KEY, "atms", { bankId }],
    queryFn: () => fetchOperatorAtms(bankId),
    select: (list) => ({
      ...list,
      atms: list.atms.map((atm) => mergeStatusEvent(atm, eventsByAtmId[atm.id], list.computed_at)),
    }),
  });
  useLiveRefresh(query.data?.atms ?? []);
  return query;
}

export function useOperatorAtm(atmId: string): UseQueryResult<OperatorAtmDetail> {
  const event = useStatusEvents((events) => events.eventsByAtmId[atmId]);
  useLiveRefresh([{ id: atmId }]);
  return useQuery({
    queryKey: [...OPERATOR_KEY, "atm", atmId],
    queryFn: () => fetchOperatorAtm(atmId),
    select: (atm) => mergeStatusEvent(atm, event, atm.computed_at),
  });
}
