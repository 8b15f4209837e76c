import { useMemo } from "react";

import type { Position } from "@/shared/lib/geo";
import { useServerNow } from "@/shared/lib/server-clock";

import { selectRecommendedAtm, type Recommendation } from "./recommendation";
import { useParams } from "./use-atm-data";
import { useFilteredAtms } from "./use-filters";

export function useRecommendation(origin: Position | null): Recommendation | null {
  const atms = useFilteredAtms();
  const decayHours = useParams().data?.decay_hours;
  const now = useServerNow();
  return useMemo(
    () => (origin && decayHours ? selectRecommendedAtm(atms, { origin, now, decayHours }) : null),
    [atms, origin, now, decayHours],
  );
}
