import { queryClient } from "@/shared/lib/api/query-client";

import { ATM_DETAIL_KEY } from "./atm-detail";
import { ATM_LIST_KEY } from "./atm-list";
import { PARAMS_KEY } from "./params";

/** Refetches the parameters, the list and any open detail. It never rejects. */
export async function refreshAtms(options?: { cancelRefetch: boolean }): Promise<void> {
  await Promise.all(
    [PARAMS_KEY, ATM_LIST_KEY, ATM_DETAIL_KEY].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }, options),
    ),
  );
}
