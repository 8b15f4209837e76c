import type { TFunction } from "i18next";

import type { MapPin, PinSize } from "@/shared/lib/adapters/map";
import type { Position } from "@/shared/lib/geo";
import { sortByKey } from "@/shared/lib/sort";

import { getDistanceDegrees, getPixelsPerDegree } from "./camera";
import { PIN_DIMENSIONS } from "./pin-svg";

const FULL_SIZE_MIN_ZOOM = 13.5;

/** A pin closer than this many dp covers another's glyph. Farther apart, each can be aimed at. */
const OVERLAP_DISTANCES: Record<PinSize, number> = { compact: 12, full: 18 };

const TOUCH_TARGET_SIZE = 48;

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

/**
 * The nearest pin whose 48 dp touch target contains a tap on the map. A tap on a pin's image gives
 * undefined, because the pin reports that tap itself.
 */
export function findPinIdNearTap(
  pins: readonly MapPin[],
  tap: Position,
  zoom: number,
): string | undefined {
  const { width, height, anchorY } = PIN_DIMENSIONS[getPinSize(zoom)];
  const scale = getPixelsPerDegree(zoom);
  const offsets = pins
    .map(({ id, lat, lon }) => ({
      id,
      x: Math.abs(tap.lon - lon) * scale,
      y: Math.abs((tap.lat - lat) * scale - (anchorY - height / 2)),
    }))
    .filter(({ x, y }) => Math.max(x, y) <= TOUCH_TARGET_SIZE / 2);
  if (offsets.some(({ x, y }) => x < width / 2 && y < height / 2)) return undefined;
  return sortByKey(offsets, ({ x, y }) => Math.hypot(x, y))[0]?.id;
}
