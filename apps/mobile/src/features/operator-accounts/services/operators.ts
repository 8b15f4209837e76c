import type {
  OperatorAccount,
  OperatorCreationRequest,
  PatchedOperatorUpdateRequest,
} from "@laafi/api-types";
import { queryOptions } from "@tanstack/react-query";

import { fetchStaffData, sendStaffRequest, STAFF_KEY } from "@/features/auth/services/staff-api";
import { queryClient } from "@/shared/lib/api/query-client";

export const operatorsQuery = queryOptions({
  queryKey: [STAFF_KEY, "operator-accounts"],
  queryFn: () => fetchStaffData((api) => api.GET("/admin/operators")),
});

function cacheOperator(operator: OperatorAccount): OperatorAccount {
  queryClient.setQueryData(
    operatorsQuery.queryKey,
    (operators) => operators && [...operators.filter(({ id }) => id !== operator.id), operator],
  );
  return operator;
}

export function createOperator(body: OperatorCreationRequest): Promise<OperatorAccount> {
  return fetchStaffData((api) => api.POST("/admin/operators", { body })).then(cacheOperator);
}

export function updateOperator(
  id: string,
  body: PatchedOperatorUpdateRequest,
): Promise<OperatorAccount> {
  return fetchStaffData((api) =>
    api.PATCH("/admin/operators/{id}", { params: { path: { id } }, body }),
  ).then(cacheOperator);
}

export function resendInvitation(id: string): Promise<void> {
  return sendStaffRequest((api) =>
    api.POST("/admin/operators/{id}/invitation", { params: { path: { id } } }),
  );
}
