import { matchQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useStatusEvents } from "@/features/atms/lib/status-events";
import { ATM_LIST_KEY } from "@/features/atms/services/atm-list";
import { queryClient } from "@/shared/lib/api/query-client";
import { SECOND_MS } from "@/shared/lib/time";

import { OPERATOR_KEY, refreshOperatorData } from "../services/operator-api";

const REFRESH_DELAY_MS = SECOND_MS;

function subscribeToAtmEvents(getAtms: () => readonly { id: string }[], listener: () => void) {
  return useStatusEvents.subscribe((current, previous) => {
    const hasNewEvent = getAtms().some(
      ({ id }) => current.eventsByAtmId[id] !== previous.eventsByAtmId[id],
    );
    if (hasNewEvent) listener();
  });
}

/** The public list is fetched whenever events may have been lost or the registry has changed. */
function subscribeToListFetches(listener: () => void) {
  return queryClient.getQueryCache().subscribe((event) => {
    const isFetched =
      event.type === "updated" && event.action.type === "success" && !event.action.manual;
    if (isFetched && matchQuery({ queryKey: ATM_LIST_KEY }, event.query)) listener();
  });
}

/** Refetches what a status event does not carry: reasons, reports and interventions. */
export function useLiveRefresh(atms: readonly { id: string }[]): void {
  const getAtms = useEffectEvent(() => atms);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleRefresh(): void {
      timer ??= setTimeout(() => {
        timer = undefined;
        // A refresh cancels the fetch in progress, so frequent events would starve a slow one.
        if (queryClient.isFetching({ queryKey: OPERATOR_KEY })) scheduleRefresh();
        else void refreshOperatorData();
      }, REFRESH_DELAY_MS);
    }

    const unsubscribeFromEvents = subscribeToAtmEvents(() => getAtms(), scheduleRefresh);
    const unsubscribeFromFetches = subscribeToListFetches(scheduleRefresh);
    return () => {
      clearTimeout(timer);
      unsubscribeFromEvents();
      unsubscribeFromFetches();
    };
  }, []);
}
