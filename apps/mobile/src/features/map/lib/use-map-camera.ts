import { useState } from "react";

import type { Camera } from "@/shared/lib/adapters/map";
import { requestLocationAccess, useLocation } from "@/shared/lib/location";

import { CITY_CAMERA, NEIGHBORHOOD_ZOOM } from "./camera";
import { useCityPosition } from "./use-city-position";

type MapCamera = {
  camera: Camera;
  centerOnCity: () => void;
  centerOnUser: () => Promise<void>;
  cancelCentering: () => void;
};

/** Opens on the city, then moves once to a user inside it, unless that was cancelled first. */
export function useMapCamera(): MapCamera {
  const userPosition = useCityPosition();
  const [camera, setCamera] = useState(CITY_CAMERA);
  const [isCenteringPending, setIsCenteringPending] = useState(true);

  if (isCenteringPending && userPosition) {
    setIsCenteringPending(false);
    setCamera({ center: userPosition, zoom: NEIGHBORHOOD_ZOOM });
  }

  return {
    camera,
    // A copy, because the map moves only when it receives another object.
    centerOnCity: () => setCamera({ ...CITY_CAMERA }),
    centerOnUser: async () => {
      setIsCenteringPending(true);
      if (useLocation.getState().access !== "granted") await requestLocationAccess();
    },
    cancelCentering: () => setIsCenteringPending(false),
  };
}
