import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getAdapters } from "@/shared/lib/adapters";
import type { Position } from "@/shared/lib/geo";
import { requestLocationAccess, useLocation } from "@/shared/lib/location";

export type PrecisePositionRequest = {
  requestPosition: () => void;
  /** Clears the error, and ignores a fix that is still on its way. */
  cancelRequest: () => void;
  isLocating: boolean;
  errorMessage: string | undefined;
};

async function fetchPrecisePosition(): Promise<Position> {
  if (useLocation.getState().access !== "granted") await requestLocationAccess();
  const { access } = useLocation.getState();
  if (access !== "granted") throw new Error(`Location access is "${access}", not "granted".`);
  return getAdapters().location.getPrecisePosition();
}

export function usePrecisePosition(
  onPosition: (position: Position) => void,
): PrecisePositionRequest {
  const { t } = useTranslation();
  const { mutate, reset, isPending, isError } = useMutation({ mutationFn: fetchPrecisePosition });
  return {
    requestPosition: () => mutate(undefined, { onSuccess: (position) => onPosition(position) }),
    cancelRequest: reset,
    isLocating: isPending,
    errorMessage: isError ? t("map.position.unavailable") : undefined,
  };
}
