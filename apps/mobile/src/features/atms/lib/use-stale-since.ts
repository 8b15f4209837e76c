import { useClockOffset, useServerNow } from "@/shared/lib/server-clock";
import { MINUTE_MS } from "@/shared/lib/time";

import { useAtmList, useStaleCause } from "./use-atm-data";

/** Twice the refresh interval, so only a cache from an earlier use of the app is older. */
export const MAX_CURRENT_AGE_MS = 10 * MINUTE_MS;

/** The server time of the list's last fetch while the list may be out of date, otherwise null. */
export function useStaleSince(): number | null {
  const { dataUpdatedAt } = useAtmList();
  const updatedAt = dataUpdatedAt + useClockOffset((clock) => clock.offsetMs);
  const isOld = useServerNow() - updatedAt > MAX_CURRENT_AGE_MS;
  const isStale = useStaleCause() !== null || isOld;
  return isStale && dataUpdatedAt > 0 ? updatedAt : null;
}
