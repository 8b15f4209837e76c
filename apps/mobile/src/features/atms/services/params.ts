import type { Params } from "@laafi/api-types";
import { queryOptions } from "@tanstack/react-query";

import { fetchData } from "@/shared/lib/api/client";
import { synchronizeClock } from "@/shared/lib/server-clock";

export const PARAMS_KEY = ["params"] as const;

async function fetchParams(): Promise<Params> {
  const params = await fetchData((api) => api.GET("/params"));
  synchronizeClock(params.server_time);
  return params;
}

export const paramsQuery = queryOptions({
  queryKey: PARAMS_KEY,
  queryFn: fetchParams,
  refetchOnMount: false,
  retryOnMount: false,
});
