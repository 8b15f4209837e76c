import type {
  AtmState,
  OperatorAtmDetail,
  OperatorAtmList,
  PaginatedInterventionList,
  PaginatedOperatorReportList,
} from "@laafi/api-types";

import { applyStatusEvents } from "@/features/atms/services/atm-list";
import { fetchStaffData, STAFF_KEY } from "@/features/auth/services/staff-api";
import { hasErrorCode } from "@/shared/lib/api/api-error";
import { queryClient } from "@/shared/lib/api/query-client";

export const OPERATOR_KEY = [STAFF_KEY, "operator"] as const;

type HistoryQuery = { bank_id?: string; atm_id?: string; cursor?: string };

export function fetchOperatorAtms(bankId: string | undefined): Promise<OperatorAtmList> {
  return fetchStaffData((api) =>
    api.GET("/operator/atms", { params: { query: { bank_id: bankId } } }),
  );
}

export function fetchOperatorAtm(atmId: string): Promise<OperatorAtmDetail> {
  return fetchStaffData((api) =>
    api.GET("/operator/atms/{id}", { params: { path: { id: atmId } } }),
  );
}

export function fetchReports(query: HistoryQuery): Promise<PaginatedOperatorReportList> {
  return fetchStaffData((api) => api.GET("/operator/reports", { params: { query } }));
}

export function fetchInterventions(query: HistoryQuery): Promise<PaginatedInterventionList> {
  return fetchStaffData((api) => api.GET("/operator/interventions", { params: { query } }));
}

export function refreshOperatorData(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: OPERATOR_KEY });
}

/** A retry passes the same `idempotencyKey`, so it cannot cancel a fault reported in between. */
export async function sendIntervention(atmId: string, idempotencyKey: string): Promise<AtmState> {
  try {
    const status = await fetchStaffData((api) =>
      api.POST("/interventions", {
        params: { header: { "Idempotency-Key": idempotencyKey } },
        body: { atm_id: atmId },
      }),
    );
    applyStatusEvents([status]);
    return status.state;
  } catch (error) {
    const isListOutdated =
      hasErrorCode(error, "permission_denied") || hasErrorCode(error, "atm_retired");
    if (isListOutdated) void refreshOperatorData();
    throw error;
  }
}
