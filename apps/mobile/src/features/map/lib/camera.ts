import type { Camera } from "@/shared/lib/adapters/map";
import { CITY_CENTER } from "@/shared/lib/geo";

export const CITY_CAMERA: Camera = { center: CITY_CENTER, zoom: 12 };
export const NEIGHBORHOOD_ZOOM = 14.5;
export const STREET_ZOOM = 16;

const TILE_SIZE = 256;

/** Near the equator this also holds for latitude, within 3% in Ouagadougou. */
export function getPixelsPerDegree(zoom: number): number {
  return (TILE_SIZE * 2 ** zoom) / 360;
}

export function getZoom(pixelsPerDegree: number): number {
  return Math.log2((pixelsPerDegree * 360) / TILE_SIZE);
}
