import { Platform } from "react-native";

import { formatNumber } from "@/shared/lib/format";
import type { Position } from "@/shared/lib/geo";

/** The contents of the latitude and longitude inputs. */
export type PositionText = { lat: string; lon: string };

// iOS's numeric pads have no minus. Android's "numeric" is signed, and React Native filters no key.
export const COORDINATE_KEYBOARD_TYPE =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

/** Six decimals are about 10 cm. */
const DECIMAL_COUNT = 6;

// "-1,5197", or "1.5197° W" as maps apps copy it. "O" is French for west.
const SIGNED_PATTERN = /^([+-]?\d+(?:\.\d*)?)°?$/;
const HEMISPHERE_PATTERNS = { lat: /^(\d+(?:\.\d*)?)°?([NS])$/, lon: /^(\d+(?:\.\d*)?)°?([EWO])$/ };

// Both numbers need decimals, so that "12,3714" is one coordinate and not two.
const PAIR_MEMBER = String.raw`([+\-−–]?\d+[.,]\d+°?(?:\s?[NSEWO])?)`;
const PAIR_PATTERN = new RegExp(`^\\(?${PAIR_MEMBER}[\\s,;]+${PAIR_MEMBER}\\)?$`, "i");

/** Reads decimal degrees with a point or a comma. Returns null for any other text. */
export function parseCoordinate(text: string, axis: keyof Position): number | null {
  const normalizedText = text
    .trim()
    .toUpperCase()
    .replace(",", ".")
    .replace(/^[-−–]\s*/, "-")
    .replace(/\s+(?=[°A-Z])/g, "");
  const [, signedDegrees] = SIGNED_PATTERN.exec(normalizedText) ?? [];
  if (signedDegrees) return Number(signedDegrees);
  const [, degrees, hemisphere] = HEMISPHERE_PATTERNS[axis].exec(normalizedText) ?? [];
  if (!degrees) return null;
  return hemisphere === "N" || hemisphere === "E" ? Number(degrees) : -Number(degrees);
}

export function parsePosition(text: PositionText): Position | null {
  const lat = parseCoordinate(text.lat, "lat");
  const lon = parseCoordinate(text.lon, "lon");
  return lat === null || lon === null ? null : { lat, lon };
}

/** Splits "12.3714, -1.5197". Returns null when `text` is not two coordinates. */
export function splitCoordinatePair(text: string): PositionText | null {
  const [, lat, lon] = PAIR_PATTERN.exec(text.trim()) ?? [];
  return lat && lon ? { lat, lon } : null;
}

export function toPositionText(position: Position | null | undefined): PositionText {
  if (!position) return { lat: "", lon: "" };
  return {
    lat: formatNumber(position.lat, DECIMAL_COUNT),
    lon: formatNumber(position.lon, DECIMAL_COUNT),
  };
}
