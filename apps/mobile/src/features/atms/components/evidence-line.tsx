import type { Atm } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Typography } from "@/shared/components/ui/typography";
import { useServerNow } from "@/shared/lib/server-clock";

import { formatEvidence, getLatestEvent } from "../lib/evidence";

const EVENT_COLORS = { confirmed: "ok", serviced: "ok", fault: "warning" } as const;

type EvidenceLineProps = { atm: Atm; variant?: "label" | "chip" };

export function EvidenceLine({ atm, variant = "label" }: EvidenceLineProps): ReactNode {
  useTranslation();
  const now = useServerNow();
  const event = getLatestEvent(atm, now);
  // Only green is ambiguous: it can mean a confirmation, no news, or a fault that has decayed.
  const isEmphasized = atm.state === "OK" && event !== null;
  return (
    <Typography
      variant={variant}
      weight={isEmphasized ? "semibold" : "regular"}
      color={isEmphasized ? EVENT_COLORS[event.kind] : "muted"}
    >
      {formatEvidence(atm, now)}
    </Typography>
  );
}
