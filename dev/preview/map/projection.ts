import { getPixelsPerDegree } from "@/features/map/lib/camera";
import type { Position } from "@/shared/lib/geo";

export type Point = { x: number; y: number };

// The drawing is in units of 20 m, east and south of ORIGIN.
const ORIGIN: Position = { lat: 12.46, lon: -1.64 };
const UNITS_PER_DEGREE = { lat: 5572, lon: 5472 };

export function toPoint({ lat, lon }: Position): Point {
  return {
    x: (lon - ORIGIN.lon) * UNITS_PER_DEGREE.lon,
    y: (ORIGIN.lat - lat) * UNITS_PER_DEGREE.lat,
  };
}

export function toPosition({ x, y }: Point): Position {
  return { lat: ORIGIN.lat - y / UNITS_PER_DEGREE.lat, lon: ORIGIN.lon + x / UNITS_PER_DEGREE.lon };
}

/** Pixels per drawing unit. */
export function getScale(zoom: number): number {
  return getPixelsPerDegree(zoom) / UNITS_PER_DEGREE.lon;
}
