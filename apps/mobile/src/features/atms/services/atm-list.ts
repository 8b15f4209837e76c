import type { AtmList } from "@laafi/api-types";
import { queryOptions } from "@tanstack/react-query";

import { ApiError } from "@/shared/lib/api/api-error";
import { sendRequest } from "@/shared/lib/api/client";
import { queryClient } from "@/shared/lib/api/query-client";

import { mergeStatusEvents, recordStatusEvents, type StatusEvent } from "../lib/status-events";

export const ATM_LIST_KEY = ["atm-list"] as const;

export type CachedAtmList = AtmList & { etag: string | null };

async function fetchAtmList(): Promise<CachedAtmList> {
  const cachedList = queryClient.getQueryData<CachedAtmList>(ATM_LIST_KEY);
  // Revalidating here also works after a restart, whatever the platform's HTTP cache has kept.
  const { data, response } = await sendRequest((api) =>
    api.GET("/atms", { headers: { "If-None-Match": cachedList?.etag } }),
  );
  if (response.status === 304 && cachedList) return mergeStatusEvents(cachedList);
  if (!data) throw new ApiError("server_error");
  return mergeStatusEvents({ ...data, etag: response.headers.get("ETag") });
}

export const atmListQuery = queryOptions({
  queryKey: ATM_LIST_KEY,
  queryFn: fetchAtmList,
  // useAtmSync decides when to fetch; opening a screen costs no data.
  refetchOnMount: false,
  retryOnMount: false,
});

/** Updates pins and rows with one cache write. */
export function applyStatusEvents(events: StatusEvent[]): void {
  recordStatusEvents(events);
  const queryState = queryClient.getQueryState(atmListQuery.queryKey);
  if (queryState?.status === "error") {
    // A write would clear the error and present a stale list as current.
    void queryClient.invalidateQueries({ queryKey: ATM_LIST_KEY }, { cancelRefetch: false });
  } else if (queryState?.data) {
    queryClient.setQueryData(atmListQuery.queryKey, mergeStatusEvents(queryState.data), {
      updatedAt: queryState.dataUpdatedAt,
    });
  }
}
