import type { Atm } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Typography } from "@/shared/components/ui/typography";
import { useServerNow } from "@/shared/lib/server-clock";

import { formatEvidence, getLatestEvent } from "../lib/evidence";

type EvidenceLineProps = { atm: Atm; variant?: "label" | "chip" };

export function EvidenceLine({ atm, variant = "label" }: EvidenceLineProps): ReactNode {
  useTranslation();
  const now = useServerNow();
  const event = getLatestEvent(atm, now);
  const isPositive = atm.state === "OK" && event !== null && event.kind !== "fault";
  return (
    <Typography
      variant={variant}
      weight={isPositive ? "semibold" : "regular"}
      color={isPositive ? "ok" : "muted"}
    >
      {formatEvidence(atm, now)}
    </Typography>
  );
}
