import { useSyncExternalStore } from "react";
import { z } from "zod/v3";

import { useParams } from "@/features/atms/lib/use-atm-data";
import { paramsQuery } from "@/features/atms/services/params";
import { queryClient } from "@/shared/lib/api/query-client";
import { createPersistedStore } from "@/shared/lib/persisted-store";
import { getServerNow } from "@/shared/lib/server-clock";
import { MINUTE_MS, SECOND_MS } from "@/shared/lib/time";

/** `cooldownMinutes` is the parameter that `endsAt` was computed with, when it was known. */
type Cooldown = { endsAt: number; cooldownMinutes?: number };

export const useStoredCooldown = createPersistedStore<Cooldown>({
  key: "cooldown",
  schema: z.object({ endsAt: z.number(), cooldownMinutes: z.number().optional() }),
  defaultState: { endsAt: 0 },
});

function getCooldownMinutes(): number | undefined {
  return queryClient.getQueryData(paramsQuery.queryKey)?.cooldown_minutes;
}

function storeCooldown(remainingSeconds: number, cooldownMinutes: number | undefined): void {
  const endsAt = getServerNow() + remainingSeconds * SECOND_MS;
  useStoredCooldown.setState({ endsAt, cooldownMinutes });
}

export function startCooldown(remainingSeconds: number): void {
  storeCooldown(remainingSeconds, getCooldownMinutes());
}

/** For a refusal, whose `remainingSeconds` can come from a newer `cooldown_minutes` than the cache's. */
export async function correctCooldown(remainingSeconds: number): Promise<void> {
  storeCooldown(remainingSeconds, undefined);
  await queryClient.invalidateQueries({ queryKey: paramsQuery.queryKey });
  if (queryClient.getQueryState(paramsQuery.queryKey)?.status === "success") {
    useStoredCooldown.setState({ cooldownMinutes: getCooldownMinutes() });
  }
}

/** The cooldown's end in server time. It moves when an admin changes `cooldown_minutes`. */
function useCooldownEnd(): number {
  const { endsAt, cooldownMinutes } = useStoredCooldown();
  const currentMinutes = useParams().data?.cooldown_minutes;
  if (cooldownMinutes === undefined || currentMinutes === undefined) return endsAt;
  return endsAt + (currentMinutes - cooldownMinutes) * MINUTE_MS;
}

function getRemainingSeconds(endsAt: number): number {
  return Math.max(0, Math.ceil((endsAt - getServerNow()) / SECOND_MS));
}

function subscribeToClock(onTick: () => void): () => void {
  // Four checks a second keep timer drift from skipping a second. Only a changed value renders.
  const timer = setInterval(onTick, SECOND_MS / 4);
  return () => clearInterval(timer);
}

/** Renders its caller every second. */
export function useCooldownSeconds(): number {
  const endsAt = useCooldownEnd();
  return useSyncExternalStore(subscribeToClock, () => getRemainingSeconds(endsAt));
}

/** Renders its caller only when the cooldown starts or ends. */
export function useIsCooldownActive(): boolean {
  const endsAt = useCooldownEnd();
  return useSyncExternalStore(subscribeToClock, () => getRemainingSeconds(endsAt) > 0);
}
