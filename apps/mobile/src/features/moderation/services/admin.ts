import type {
  BlockedTermRequest,
  DeviceBlockRequest,
  operations,
  PaginatedQueueReportList,
} from "@laafi/api-types";
import { queryOptions } from "@tanstack/react-query";

import { refreshAtms } from "@/features/atms/services/refresh";
import { fetchStaffData, sendStaffRequest, STAFF_KEY } from "@/features/auth/services/staff-api";
import type { ApiRequest } from "@/shared/lib/api/client";
import { queryClient } from "@/shared/lib/api/query-client";

export type Queue = operations["list_queue_reports"]["parameters"]["query"]["queue"];

/** A queue's query key is this prefix followed by its name. */
export const QUEUE_KEY = [STAFF_KEY, "moderation-queue"] as const;

export const blocksQuery = queryOptions({
  queryKey: [STAFF_KEY, "device-blocks"],
  queryFn: () => fetchStaffData((api) => api.GET("/admin/moderation/blocks")),
});

export const blockedTermsQuery = queryOptions({
  queryKey: [STAFF_KEY, "blocked-terms"],
  queryFn: () => fetchStaffData((api) => api.GET("/admin/moderation/terms")),
});

export function fetchQueuePage(queue: Queue, cursor?: string): Promise<PaginatedQueueReportList> {
  const params = { query: { queue, cursor } };
  return fetchStaffData((api) => api.GET("/admin/moderation/reports", { params }));
}

/** A decision can change each queue, the blocks and the counts of the admin home. */
async function sendDecision(request: ApiRequest<unknown>): Promise<void> {
  await sendStaffRequest(request);
  await queryClient.invalidateQueries({ queryKey: [STAFF_KEY] });
}

export function reviewComment(commentId: string, isHidden: boolean): Promise<void> {
  return sendDecision((api) =>
    api.POST("/admin/moderation/comments/{id}/review", {
      params: { path: { id: commentId } },
      body: { is_hidden: isHidden },
    }),
  );
}

export async function blockDevice(body: DeviceBlockRequest): Promise<void> {
  await sendDecision((api) => api.POST("/admin/moderation/blocks", { body }));
  if (body.void_reports) void refreshAtms();
}

export function unblockDevice(blockId: string): Promise<void> {
  const params = { path: { id: blockId } };
  return sendDecision((api) => api.DELETE("/admin/moderation/blocks/{id}", { params }));
}

export function addBlockedTerm(body: BlockedTermRequest): Promise<void> {
  return sendDecision((api) => api.POST("/admin/moderation/terms", { body }));
}

export function removeBlockedTerm(termId: string): Promise<void> {
  const params = { path: { id: termId } };
  return sendDecision((api) => api.DELETE("/admin/moderation/terms/{id}", { params }));
}
