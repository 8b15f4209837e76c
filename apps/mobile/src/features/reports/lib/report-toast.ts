import type { AtmState, ReportKind } from "@laafi/api-types";
import { t } from "i18next";

import { showSuccessToast } from "@/shared/lib/toast";

export function showReportToast(kind: ReportKind, state: AtmState): void {
  // Other people's reports can outweigh this one; the user must still see that it counted.
  const isStateAsReported = (kind === "working") === (state === "OK");
  const messageKey = isStateAsReported ? "reports.toast.thanks" : "reports.toast.recorded";
  showSuccessToast(t(messageKey, { state: t(`atms.state.${state}`).toLowerCase() }), state);
}
