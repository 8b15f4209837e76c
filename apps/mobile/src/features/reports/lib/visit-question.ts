import { create } from "zustand";

import { usePendingVisit } from "@/features/atms/lib/visit";
import { getServerNow } from "@/shared/lib/server-clock";
import { MINUTE_MS } from "@/shared/lib/time";

import { useStoredCooldown } from "./cooldown";

const MIN_VISIT_DURATION_MS = 2 * MINUTE_MS;
const MAX_VISIT_DURATION_MS = 60 * MINUTE_MS;

/** The ATM that "Did it work?" is being asked about. */
export const useVisitQuestion = create<{ atmId?: string }>(() => ({}));

export function openVisitQuestionIfDue(): void {
  const { visit } = usePendingVisit.getState();
  const now = getServerNow();
  const isCooldownActive = useStoredCooldown.getState().endsAt > now;
  if (!visit || isCooldownActive) return;

  const durationMs = now - visit.startedAt;
  if (durationMs >= MIN_VISIT_DURATION_MS && durationMs <= MAX_VISIT_DURATION_MS) {
    useVisitQuestion.setState({ atmId: visit.atmId });
  }
}

/** Keeps the visit, so that the question can open again while it is due. */
export function hideVisitQuestion(): void {
  useVisitQuestion.setState({ atmId: undefined });
}

export function closeVisitQuestion(): void {
  usePendingVisit.setState({ visit: null });
  hideVisitQuestion();
}
