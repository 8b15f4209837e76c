import { useState } from "react";

import { useAtmList } from "@/features/atms/lib/use-atm-data";
import { useFilteredAtms } from "@/features/atms/lib/use-filters";
import type { Camera } from "@/shared/lib/adapters/map";
import { requestLocationAccess, useLocation } from "@/shared/lib/location";

import { CITY_CAMERA, createUserCamera } from "./camera";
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
  const atms = useFilteredAtms();
  const isListPending = useAtmList().isPending;
  const [camera, setCamera] = useState(CITY_CAMERA);
  const [isCenteringPending, setIsCenteringPending] = useState(true);

  if (isCenteringPending && userPosition && !isListPending) {
    setIsCenteringPending(false);
    setCamera(createUserCamera(userPosition, atms));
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
