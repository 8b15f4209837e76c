import type { TFunction } from "i18next";

import type { MapPin, PinSize } from "@/shared/lib/adapters/map";

import { getDistanceDegrees, getPixelsPerDegree } from "./camera";

const FULL_SIZE_MIN_ZOOM = 13.5;

/** Pins closer than this many dp cover each other. */
const OVERLAP_DISTANCES: Record<PinSize, number> = { compact: 20, full: 32 };

export function getPinSize(zoom: number): PinSize {
  return zoom < FULL_SIZE_MIN_ZOOM ? "compact" : "full";
}

export function getPinLabel({ name, state }: MapPin, t: TFunction): string {
  return `${name}, ${t(`atms.state.${state}`)}`;
}

/** The pins that a tap on `pinId` may have meant, including that pin. */
export function findOverlappingPinIds(
  pins: readonly MapPin[],
  pinId: string,
  zoom: number,
): string[] {
  const pressedPin = pins.find(({ id }) => id === pinId);
  if (!pressedPin) return [];
  const maxDegrees = OVERLAP_DISTANCES[getPinSize(zoom)] / getPixelsPerDegree(zoom);
  return pins.filter((pin) => getDistanceDegrees(pin, pressedPin) < maxDegrees).map(({ id }) => id);
}
