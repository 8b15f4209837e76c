import type { AtmState } from "@laafi/api-types";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";

import { getAdapters } from "@/shared/lib/adapters";
import type { Position } from "@/shared/lib/geo";

import { CenterPin } from "./center-pin";
import { CITY_CAMERA } from "../lib/camera";

/** Android's lite mode has whole zoom levels only. */
const POSITION_ZOOM = 15;

type StaticMapProps = {
  /** null shows the city without a pin. */
  position: Position | null;
  state?: AtmState;
  /** The height that other content hides at the bottom. The provider's logo stays above it. */
  coveredHeight?: number;
};

/** Fills its parent with a picture of the map, with one pin at its centre. */
export function StaticMap({ position, state, coveredHeight = 0 }: StaticMapProps): ReactNode {
  const { MapView } = getAdapters();
  const { lat, lon } = position ?? CITY_CAMERA.center;
  const zoom = position ? POSITION_ZOOM : CITY_CAMERA.zoom;
  const camera = useMemo(() => ({ center: { lat, lon }, zoom }), [lat, lon, zoom]);
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 bg-surface-muted">
      {/* Equal padding keeps the camera's centre under the pin. */}
      <MapView isStatic camera={camera} padding={{ top: coveredHeight, bottom: coveredHeight }} />
      {position && <CenterPin kind={state ?? "POINT"} />}
    </View>
  );
}
