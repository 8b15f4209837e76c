import type { AdminAtm, AtmInputRequest } from "@laafi/api-types";
import { queryOptions } from "@tanstack/react-query";

import { fetchStaffData, sendStaffRequest, STAFF_KEY } from "@/features/auth/services/staff-api";
import { queryClient } from "@/shared/lib/api/query-client";

import { sendAtmRequest } from "./atms";

export const suggestionQueueQuery = queryOptions({
  queryKey: [STAFF_KEY, "suggestions"],
  queryFn: () => fetchStaffData((api) => api.GET("/admin/suggestions")),
});

function refreshQueue(): void {
  void queryClient.invalidateQueries(suggestionQueueQuery);
}

export function acceptSuggestion(
  suggestionId: string,
  atmId: string,
  body: AtmInputRequest,
): Promise<AdminAtm> {
  return sendAtmRequest((api) =>
    api.POST("/admin/suggestions/{id}/accept", {
      params: { path: { id: suggestionId }, header: { "Idempotency-Key": atmId } },
      body,
    }),
  ).finally(refreshQueue);
}

export function dismissSuggestion(suggestionId: string): Promise<void> {
  return sendStaffRequest((api) =>
    api.POST("/admin/suggestions/{id}/dismiss", { params: { path: { id: suggestionId } } }),
  ).finally(refreshQueue);
}
