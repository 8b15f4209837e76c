import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { useEffect, useSyncExternalStore } from "react";

import { SECOND_MS } from "../time";
import { useIsForeground } from "../use-is-foreground";

const OFFLINE_POLL_INTERVAL_MS = 3 * SECOND_MS;

function applyNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

function refreshNetworkState(): void {
  void getNetworkStateAsync().then(applyNetworkState);
}

/** Makes queries refetch when the app returns to the foreground or the network returns. */
export function useConnectivityTracking(): void {
  const isForeground = useIsForeground();
  const hasNetwork = useHasNetwork();

  useEffect(() => {
    focusManager.setFocused(isForeground);
    if (!isForeground) return;
    refreshNetworkState();
    const subscription = addNetworkStateListener(applyNetworkState);
    return () => subscription.remove();
  }, [isForeground]);

  // Android reports no network to an app that Data Saver still blocks as it returns to the
  // foreground, and expo-network emits nothing when the block ends.
  useEffect(() => {
    if (!isForeground || hasNetwork) return;
    const timer = setInterval(refreshNetworkState, OFFLINE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground, hasNetwork]);
}

export function useHasNetwork(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
