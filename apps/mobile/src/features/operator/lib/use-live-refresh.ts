import { matchQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useStatusEvents } from "@/features/atms/lib/status-events";
import { ATM_LIST_KEY } from "@/features/atms/services/atm-list";
import { queryClient } from "@/shared/lib/api/query-client";

import { refreshOperatorData } from "../services/operator-api";

let isRefreshRunning = false;
let isRefreshQueued = false;

/** Coalesces a burst into one refresh, without restarting a request that is in progress. */
async function requestRefresh(): Promise<void> {
  isRefreshQueued = true;
  if (isRefreshRunning) return;
  isRefreshRunning = true;
  while (isRefreshQueued) {
    isRefreshQueued = false;
    await refreshOperatorData();
  }
  isRefreshRunning = false;
}

/** Refetches what a status event does not carry: reasons, reports and interventions. */
export function useLiveRefresh(atms: readonly { id: string }[]): void {
  const getAtms = useEffectEvent(() => atms);

  useEffect(
    () =>
      useStatusEvents.subscribe((current, previous) => {
        const hasNewEvent = getAtms().some(
          ({ id }) => current.eventsByAtmId[id] !== previous.eventsByAtmId[id],
        );
        if (hasNewEvent) void requestRefresh();
      }),
    [],
  );

  // The public list is fetched whenever events may have been lost or the registry has changed.
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        const isFetched =
          event.type === "updated" && event.action.type === "success" && !event.action.manual;
        if (isFetched && matchQuery({ queryKey: ATM_LIST_KEY }, event.query)) void requestRefresh();
      }),
    [],
  );
}
