import type {
  OperatorAccount,
  OperatorCreationRequest,
  PatchedOperatorUpdateRequest,
} from "@laafi/api-types";
import { queryOptions } from "@tanstack/react-query";

import { fetchStaffData, sendStaffRequest, STAFF_KEY } from "@/features/auth/services/staff-api";
import type { ApiRequest } from "@/shared/lib/api/client";
import { queryClient } from "@/shared/lib/api/query-client";

export const operatorsQuery = queryOptions({
  queryKey: [STAFF_KEY, "operator-accounts"],
  queryFn: () => fetchStaffData((api) => api.GET("/admin/operators")),
});

async function sendOperatorRequest(request: ApiRequest<OperatorAccount>): Promise<OperatorAccount> {
  try {
    const operator = await fetchStaffData(request);
    await queryClient.cancelQueries(operatorsQuery);
    queryClient.setQueryData(
      operatorsQuery.queryKey,
      (operators) => operators && [...operators.filter(({ id }) => id !== operator.id), operator],
    );
    return operator;
  } catch (error) {
    // The server may have committed a write whose response was lost.
    void queryClient.invalidateQueries(operatorsQuery);
    throw error;
  }
}

export function createOperator(body: OperatorCreationRequest): Promise<OperatorAccount> {
  return sendOperatorRequest((api) => api.POST("/admin/operators", { body }));
}

export function updateOperator(
  id: string,
  body: PatchedOperatorUpdateRequest,
): Promise<OperatorAccount> {
  return sendOperatorRequest((api) =>
    api.PATCH("/admin/operators/{id}", { params: { path: { id } }, body }),
  );
}

export function resendInvitation(id: string): Promise<void> {
  return sendStaffRequest((api) =>
    api.POST("/admin/operators/{id}/invitation", { params: { path: { id } } }),
  );
}
