import type { AtmDetail, Comment } from "@laafi/api-types";
import { queryOptions } from "@tanstack/react-query";

import { ATM_DETAIL_KEY } from "@/features/atms/services/atm-detail";
import { fetchData, sendRequest } from "@/shared/lib/api/client";
import { getDeviceHeader } from "@/shared/lib/api/device-id";
import { queryClient } from "@/shared/lib/api/query-client";

export const muteSummaryQuery = queryOptions({
  queryKey: ["mute-summary"],
  queryFn: async () => {
    const header = await getDeviceHeader();
    return fetchData((api) => api.GET("/device/mutes", { params: { header } }));
  },
});

/** A cached detail renders before its refetch and while offline, so invalidation is not enough. */
function removeCachedComments(isRemoved: (comment: Comment) => boolean): void {
  const filters = { queryKey: ATM_DETAIL_KEY };
  for (const [queryKey, detail] of queryClient.getQueriesData<AtmDetail>(filters)) {
    if (!detail?.comments.some(isRemoved)) continue;
    const comments = detail.comments.filter((comment) => !isRemoved(comment));
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    queryClient.setQueryData(queryKey, { ...detail, comments }, { updatedAt });
  }
  void queryClient.invalidateQueries(filters);
}

export async function flagComment(commentId: string): Promise<void> {
  const params = { path: { id: commentId }, header: await getDeviceHeader() };
  await sendRequest((api) => api.POST("/comments/{id}/flag", { params }));
  void queryClient.invalidateQueries({ queryKey: ATM_DETAIL_KEY });
}

export async function muteAuthor(commentId: string): Promise<void> {
  const params = { path: { id: commentId }, header: await getDeviceHeader() };
  await sendRequest((api) => api.POST("/comments/{id}/mute", { params }));
  removeCachedComments(({ id }) => id === commentId);
}

export async function unmuteAllAuthors(): Promise<void> {
  const header = await getDeviceHeader();
  await sendRequest((api) => api.DELETE("/device/mutes", { params: { header } }));
  queryClient.setQueryData(muteSummaryQuery.queryKey, { muted_author_count: 0 });
  void queryClient.invalidateQueries({ queryKey: ATM_DETAIL_KEY });
}

export async function deleteComment(commentId: string): Promise<void> {
  const params = { path: { id: commentId }, header: await getDeviceHeader() };
  await sendRequest((api) => api.DELETE("/comments/{id}", { params }));
  removeCachedComments(({ id }) => id === commentId);
}

export async function eraseOwnComments(): Promise<void> {
  const header = await getDeviceHeader();
  await sendRequest((api) => api.DELETE("/device/comments", { params: { header } }));
  removeCachedComments((comment) => comment.is_mine);
}
