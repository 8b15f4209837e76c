import { useCallback, useEffect, useRef, useState, type ReactNode } from "react";

import { openAtmDetail } from "@/features/atms/lib/navigation";
import { useFilteredAtms } from "@/features/atms/lib/use-filters";
import { getAdapters } from "@/shared/lib/adapters";
import type { Camera, MapViewProps } from "@/shared/lib/adapters/map";
import type { Position } from "@/shared/lib/geo";
import { playHaptic } from "@/shared/lib/haptics";
import { useLocation } from "@/shared/lib/location";

import { OverlappingAtmsSheet } from "./overlapping-atms-sheet";
import { findOverlappingPinIds, findPinIdNearTap, getPinSize } from "../lib/pins";

type AtmMapProps = Pick<MapViewProps, "camera" | "padding" | "onGesture">;

/** One pin for each ATM that passes the filters. */
export function AtmMap(props: AtmMapProps): ReactNode {
  const { MapView } = getAdapters();
  const atms = useFilteredAtms();
  const userPosition = useLocation((location) => location.position);
  const [pinSize, setPinSize] = useState(getPinSize(props.camera.zoom));
  const [overlappingIds, setOverlappingIds] = useState<string[] | null>(null);

  // openPin reads refs, because a new callback would render every pin again.
  const zoomRef = useRef(props.camera.zoom);
  const atmsRef = useRef(atms);
  useEffect(() => {
    atmsRef.current = atms;
  }, [atms]);

  const openPin = useCallback((atmId: string) => {
    playHaptic("selection");
    const atmIds = findOverlappingPinIds(atmsRef.current, atmId, zoomRef.current);
    if (atmIds.length > 1) setOverlappingIds(atmIds);
    else openAtmDetail(atmId);
  }, []);

  function openNearestPin(tap: Position): void {
    const atmId = findPinIdNearTap(atms, tap, zoomRef.current);
    if (atmId) openPin(atmId);
  }

  function trackZoom({ zoom }: Camera): void {
    zoomRef.current = zoom;
    setPinSize(getPinSize(zoom));
  }

  return (
    <>
      <MapView
        {...props}
        pins={atms}
        pinSize={pinSize}
        userPosition={userPosition}
        onPress={openNearestPin}
        onPinPress={openPin}
        onCameraChange={trackZoom}
      />
      {overlappingIds && (
        <OverlappingAtmsSheet atmIds={overlappingIds} onClose={() => setOverlappingIds(null)} />
      )}
    </>
  );
}
