import type { PatchedAccountRequest } from "@laafi/api-types";
import { queryOptions } from "@tanstack/react-query";

import { queryClient } from "@/shared/lib/api/query-client";

import { ACCOUNT_QUERY_KEY, fetchStaffData } from "./staff-api";

export const accountQuery = queryOptions({
  queryKey: ACCOUNT_QUERY_KEY,
  queryFn: () => fetchStaffData((api) => api.GET("/auth/me")),
});

export async function updateAccount(body: PatchedAccountRequest): Promise<void> {
  const account = await fetchStaffData((api) => api.PATCH("/auth/me", { body }));
  // A response that arrives after sign-out must not put the account back in the cache.
  queryClient.setQueryData(accountQuery.queryKey, (cachedAccount) =>
    cachedAccount?.email === account.email ? account : undefined,
  );
}
