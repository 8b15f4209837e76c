import type { ReportRequest, ReportResult } from "@laafi/api-types";

import { usePendingVisit } from "@/features/atms/lib/visit";
import { ATM_DETAIL_KEY } from "@/features/atms/services/atm-detail";
import { applyStatusEvents } from "@/features/atms/services/atm-list";
import { refreshAtms } from "@/features/atms/services/refresh";
import { ApiError } from "@/shared/lib/api/api-error";
import { fetchData } from "@/shared/lib/api/client";
import { getDeviceHeader } from "@/shared/lib/api/device-id";
import { queryClient } from "@/shared/lib/api/query-client";

import { correctCooldown, startCooldown } from "../lib/cooldown";

function applyAcceptedReport(result: ReportResult): void {
  startCooldown(result.cooldown_seconds);
  applyStatusEvents([result]);
  void queryClient.invalidateQueries({ queryKey: [...ATM_DETAIL_KEY, result.atm_id] });
  if (usePendingVisit.getState().visit?.atmId === result.atm_id) {
    usePendingVisit.setState({ visit: null });
  }
}

/** A refusal shows that the phone's data is out of date. */
function applyRefusal({ code, body }: ApiError): void {
  if (code === "atm_retired" || code === "not_found") void refreshAtms();
  if (code === "cooldown" && body?.remaining_seconds) {
    void correctCooldown(body.remaining_seconds);
  }
}

/** A retry passes the same `idempotencyKey`, so a report whose response was lost counts once. */
export async function sendReport(
  report: ReportRequest,
  idempotencyKey: string,
): Promise<ReportResult> {
  const header = { ...(await getDeviceHeader()), "Idempotency-Key": idempotencyKey };
  try {
    const result = await fetchData((api) =>
      api.POST("/reports", { params: { header }, body: report }),
    );
    applyAcceptedReport(result);
    return result;
  } catch (error) {
    if (error instanceof ApiError) applyRefusal(error);
    throw error;
  }
}
