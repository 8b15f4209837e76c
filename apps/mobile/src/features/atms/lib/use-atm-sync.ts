import { useQuery, type QueryState } from "@tanstack/react-query";
import { useEffect } from "react";

import { useHasNetwork } from "@/shared/lib/api/connectivity";
import { MINUTE_MS, SECOND_MS } from "@/shared/lib/time";
import { useIsForeground } from "@/shared/lib/use-is-foreground";

import { atmListQuery } from "../services/atm-list";
import { connectLiveUpdates } from "../services/live-updates";
import { startSavingOfflineCache } from "../services/offline-cache";
import { paramsQuery } from "../services/params";

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_INTERVAL_MS = 15 * SECOND_MS;

const SYNC_OPTIONS = {
  refetchOnMount: "always" as const,
  refetchInterval: ({ state }: { state: QueryState }) =>
    state.status === "error" ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS,
  notifyOnChangeProps: [],
};

/** Keeps the list and the parameters current while the app is in the foreground. Mount it once. */
export function useAtmSync(): void {
  const isForeground = useIsForeground();
  const hasNetwork = useHasNetwork();

  useQuery({ ...atmListQuery, ...SYNC_OPTIONS });
  useQuery({ ...paramsQuery, ...SYNC_OPTIONS });

  useEffect(() => startSavingOfflineCache(), []);
  useEffect(() => {
    if (isForeground && hasNetwork) return connectLiveUpdates();
  }, [isForeground, hasNetwork]);
}
