import { io, type Socket } from "socket.io-client";

import { getAdapters } from "@/shared/lib/adapters";
import { queryClient } from "@/shared/lib/api/query-client";
import { SECOND_MS } from "@/shared/lib/time";

import { ATM_DETAIL_KEY } from "./atm-detail";
import { applyStatusEvents, ATM_LIST_KEY } from "./atm-list";
import { refreshAtms } from "./refresh";
import type { StatusEvent } from "../lib/status-events";

const EVENT_BATCH_WINDOW_MS = 250;
const MAX_REFRESH_JITTER_MS = 3 * SECOND_MS;
const MAX_RECONNECTION_DELAY_MS = 30 * SECOND_MS;

type ServerEvents = {
  "atm:status": (event: StatusEvent) => void;
  "atms:changed": () => void;
  "params:changed": () => void;
};

/** Opens the socket, which retries with backoff, and returns the function that closes it. */
export function connectLiveUpdates(): () => void {
  const socket: Socket<ServerEvents> = io(getAdapters().apiUrl, {
    transports: ["websocket", "polling"],
    tryAllTransports: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  const pendingEvents: StatusEvent[] = [];
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  function flushEvents(): void {
    batchTimer = undefined;
    const events = pendingEvents.splice(0);
    applyStatusEvents(events);
    void queryClient.invalidateQueries({
      queryKey: ATM_DETAIL_KEY,
      type: "active",
      predicate: ({ queryKey }) => events.some((event) => queryKey.includes(event.atm_id)),
    });
  }

  // Every phone receives the same event, so the delay spreads their requests.
  function scheduleRefresh(): void {
    refreshTimer ??= setTimeout(() => {
      refreshTimer = undefined;
      void refreshAtms();
    }, Math.random() * MAX_REFRESH_JITTER_MS);
  }

  // Events sent while the socket was closed are lost. A fetch in progress can predate them, but
  // cancelling it would delay the list on a slow connection, so a second one follows it.
  async function recoverMissedEvents(): Promise<void> {
    const wasFetching = queryClient.isFetching({ queryKey: ATM_LIST_KEY }) > 0;
    await refreshAtms({ cancelRefetch: false });
    const hasSucceeded = queryClient.getQueryState(ATM_LIST_KEY)?.status === "success";
    if (wasFetching && hasSucceeded && socket.connected) {
      await queryClient.invalidateQueries({ queryKey: ATM_LIST_KEY }, { cancelRefetch: false });
    }
  }

  socket.on("atm:status", (event) => {
    pendingEvents.push(event);
    batchTimer ??= setTimeout(flushEvents, EVENT_BATCH_WINDOW_MS);
  });
  socket.on("atms:changed", scheduleRefresh);
  socket.on("params:changed", scheduleRefresh);
  socket.on("connect", () => void recoverMissedEvents());

  return () => {
    clearTimeout(batchTimer);
    clearTimeout(refreshTimer);
    socket.close();
  };
}
