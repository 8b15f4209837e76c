import type { PatchedParamsRequest } from "@laafi/api-types";

import { paramsQuery } from "@/features/atms/services/params";
import { refreshAtms } from "@/features/atms/services/refresh";
import { fetchStaffData } from "@/features/auth/services/staff-api";
import { queryClient } from "@/shared/lib/api/query-client";

export async function updateParams(body: PatchedParamsRequest): Promise<void> {
  const params = await fetchStaffData((api) => api.PATCH("/admin/params", { body }));
  queryClient.setQueryData(paramsQuery.queryKey, params);
  void refreshAtms();
}
