import type { Camera } from "@/shared/lib/adapters/map";
import { CITY_CENTER, type Position } from "@/shared/lib/geo";

export const CITY_CAMERA: Camera = { center: CITY_CENTER, zoom: 12 };
export const STREET_ZOOM = 16;

const TILE_SIZE = 256;
const NEIGHBORHOOD_ZOOM = 14.7;
const FRAMED_ATM_COUNT = 3;
/** The distance in dp from the map's centre that stays clear of the controls on a small phone. */
const FRAME_RADIUS = 110;

/** Near the equator this also holds for latitude, within 3% in Ouagadougou. */
export function getPixelsPerDegree(zoom: number): number {
  return (TILE_SIZE * 2 ** zoom) / 360;
}

export function getZoom(pixelsPerDegree: number): number {
  return Math.log2((pixelsPerDegree * 360) / TILE_SIZE);
}

export function getDistanceDegrees(from: Position, to: Position): number {
  return Math.hypot(to.lat - from.lat, to.lon - from.lon);
}

/** Shows the user's neighbourhood, or more of the city where the nearest ATMs are farther away. */
export function createUserCamera(center: Position, atms: readonly Position[]): Camera {
  const framedDistances = atms
    .map((atm) => getDistanceDegrees(center, atm))
    .sort((first, second) => first - second)
    .slice(0, FRAMED_ATM_COUNT);
  const fittedZoom = getZoom(FRAME_RADIUS / Math.max(0, ...framedDistances));
  return { center, zoom: Math.min(NEIGHBORHOOD_ZOOM, Math.max(CITY_CAMERA.zoom, fittedZoom)) };
}
