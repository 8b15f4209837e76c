import type { AdminAtm, AtmInputRequest, PatchedAtmUpdateRequest } from "@laafi/api-types";
import { queryOptions } from "@tanstack/react-query";

import { refreshAtms } from "@/features/atms/services/refresh";
import { fetchStaffData, STAFF_KEY } from "@/features/auth/services/staff-api";
import type { ApiRequest } from "@/shared/lib/api/client";
import { queryClient } from "@/shared/lib/api/query-client";
import { MINUTE_MS } from "@/shared/lib/time";

export const adminAtmsQuery = queryOptions({
  queryKey: [STAFF_KEY, "admin-atms"],
  queryFn: () => fetchStaffData((api) => api.GET("/admin/atms")),
  // Opening a form from the list does not download the list again.
  staleTime: MINUTE_MS,
});

/** Sends a request that writes one ATM, and updates the admin and public lists. */
export async function sendAtmRequest(request: ApiRequest<AdminAtm>): Promise<AdminAtm> {
  try {
    const savedAtm = await fetchStaffData(request);
    await queryClient.cancelQueries(adminAtmsQuery);
    queryClient.setQueryData(
      adminAtmsQuery.queryKey,
      (atms) => atms && [...atms.filter(({ id }) => id !== savedAtm.id), savedAtm],
    );
    void refreshAtms();
    return savedAtm;
  } catch (error) {
    // The server may have committed a write whose response was lost.
    void queryClient.invalidateQueries(adminAtmsQuery);
    throw error;
  }
}

/** The server gives the new ATM the id `atmId`, so a retry cannot create a second one. */
export function createAtm(atmId: string, body: AtmInputRequest): Promise<AdminAtm> {
  return sendAtmRequest((api) =>
    api.POST("/admin/atms", { params: { header: { "Idempotency-Key": atmId } }, body }),
  );
}

export function updateAtm(atmId: string, body: PatchedAtmUpdateRequest): Promise<AdminAtm> {
  return sendAtmRequest((api) =>
    api.PATCH("/admin/atms/{id}", { params: { path: { id: atmId } }, body }),
  );
}
