import { useEffect } from "react";
import { z } from "zod/v3";
import { create } from "zustand";

import { createPersistedStore } from "./persisted-store";
import { SECOND_MS } from "./time";
import { useIsForeground } from "./use-is-foreground";

const TICK_INTERVAL_MS = 30 * SECOND_MS;

export const useClockOffset = createPersistedStore({
  key: "clock-offset",
  schema: z.object({ offsetMs: z.number() }),
  defaultState: { offsetMs: 0 },
});

const useClockTick = create(() => ({ now: Date.now() }));

/** The server's time in epoch milliseconds, whatever the phone's clock says. */
export function getServerNow(): number {
  return Date.now() + useClockOffset.getState().offsetMs;
}

function tickClock(): void {
  useClockTick.setState({ now: getServerNow() });
}

export function synchronizeClock(serverTime: string): void {
  useClockOffset.setState({ offsetMs: Date.parse(serverTime) - Date.now() });
  tickClock();
}

/** getServerNow() for rendering ages. All callers share one timer. */
export function useServerNow(): number {
  return useClockTick((tick) => tick.now);
}

export function useClockTimer(): void {
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return;
    tickClock();
    const timer = setInterval(tickClock, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground]);
}
