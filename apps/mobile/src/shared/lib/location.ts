import { useEffect } from "react";
import { create } from "zustand";

import { getAdapters } from "./adapters";
import type { LocationAccess } from "./adapters/location";
import type { Position } from "./geo";
import { useIsForeground } from "./use-is-foreground";

type LocationState = {
  /** null until the system has answered. */
  access: LocationAccess | null;
  position: Position | null;
};

export const useLocation = create<LocationState>(() => ({ access: null, position: null }));

function setAccess(access: LocationAccess): void {
  useLocation.setState(access === "granted" ? { access } : { access, position: null });
}

async function refreshAccess(): Promise<void> {
  setAccess(await getAdapters().location.getAccess());
}

export async function requestLocationAccess(): Promise<void> {
  await getAdapters().location.requestAccess();
  await refreshAccess();
}

/** Keeps useLocation current while the app is in the foreground. It never prompts. */
export function useLocationTracking(): void {
  const isForeground = useIsForeground();
  const isGranted = useLocation((location) => location.access === "granted");

  useEffect(() => {
    if (!isForeground) return;
    void refreshAccess();
    const subscription = getAdapters().location.watchAccess(() => void refreshAccess());
    return () => subscription.remove();
  }, [isForeground]);

  useEffect(() => {
    if (!isForeground || !isGranted) return;
    const pendingSubscription = getAdapters()
      .location.watchPosition((position) => useLocation.setState({ position }))
      .catch(() => setAccess("servicesOff"));
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  }, [isForeground, isGranted]);
}
