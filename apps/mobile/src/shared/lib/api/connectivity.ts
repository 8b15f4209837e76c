import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { useEffect, useSyncExternalStore } from "react";

import { useIsForeground } from "../use-is-foreground";

function applyNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

/** Makes queries refetch when the app returns to the foreground or the network returns. */
export function useConnectivityTracking(): void {
  const isForeground = useIsForeground();

  useEffect(() => {
    focusManager.setFocused(isForeground);
    if (!isForeground) return;
    void getNetworkStateAsync().then(applyNetworkState);
    const subscription = addNetworkStateListener(applyNetworkState);
    return () => subscription.remove();
  }, [isForeground]);
}

export function useHasNetwork(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
