import { queryOptions } from "@tanstack/react-query";

import { fetchStaffData, STAFF_KEY } from "@/features/auth/services/staff-api";

export const overviewQuery = queryOptions({
  queryKey: [STAFF_KEY, "overview"],
  queryFn: () => fetchStaffData((api) => api.GET("/admin/overview")),
});
