import { create } from "zustand";

import { usePendingVisit } from "@/features/atms/lib/visit";
import { getServerNow } from "@/shared/lib/server-clock";
import { MINUTE_MS } from "@/shared/lib/time";

import { useStoredCooldown } from "./cooldown";

const MIN_VISIT_DURATION_MS = 2 * MINUTE_MS;
const MAX_VISIT_DURATION_MS = 60 * MINUTE_MS;

/** The ATM that "Did it work?" is being asked about. */
export const useVisitQuestion = create<{ atmId?: string }>(() => ({}));

/** Consumes the pending visit once it is old enough, so that the question is asked at most once. */
export function openVisitQuestionIfDue(): void {
  const { visit } = usePendingVisit.getState();
  const now = getServerNow();
  const canReport = useStoredCooldown.getState().endsAt <= now;
  if (!visit || !canReport || now - visit.startedAt < MIN_VISIT_DURATION_MS) return;

  usePendingVisit.setState({ visit: null });
  if (now - visit.startedAt <= MAX_VISIT_DURATION_MS) {
    useVisitQuestion.setState({ atmId: visit.atmId });
  }
}

export function closeVisitQuestion(): void {
  useVisitQuestion.setState({ atmId: undefined });
}
