import type { OperatorAtm } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatEvidence } from "@/features/atms/lib/evidence";
import { STATE_STYLES } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";
import { formatDuration } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";
import { joinDetails } from "@/shared/lib/text";
import { MINUTE_MS } from "@/shared/lib/time";

type AtmStatusLinesProps = { atm: OperatorAtm; isProminent?: boolean };

/** The state and its duration, over the evidence for it. */
export function AtmStatusLines({ atm, isProminent = false }: AtmStatusLinesProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const state = t(`atms.state.${atm.state}`);
  const durationMs = now - Date.parse(atm.state_since);
  const reason = atm.main_fault_reason && t(`atms.faultReason.${atm.main_fault_reason}`);

  return (
    <>
      <Typography
        variant={isProminent ? "section" : "meta"}
        weight="semibold"
        color={STATE_STYLES[atm.state].tone}
      >
        {durationMs < MINUTE_MS
          ? state
          : t("operator.stateSince", { state, duration: formatDuration(durationMs) })}
      </Typography>
      <Typography variant={isProminent ? "label" : "meta"} color="muted">
        {atm.state === "OK"
          ? formatEvidence(atm, now)
          : joinDetails([t("operator.faultCount", { count: atm.score }), reason])}
      </Typography>
    </>
  );
}
