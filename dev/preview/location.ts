import type { LocationAccess, LocationAdapter } from "@/shared/lib/adapters/location";
import type { Position } from "@/shared/lib/geo";

const STORAGE_KEY = "preview:location";
const GRAND_MARCHE: Position = { lat: 12.3668, lon: -1.5215 };

type SimulatedLocation = { access: LocationAccess; position: Position };

function readLocation(): SimulatedLocation {
  return {
    access: "undetermined",
    position: GRAND_MARCHE,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}"),
  };
}

/** Simulates a phone in central Ouagadougou. Set "preview:location" to try another state. */
export const browserLocation: LocationAdapter = {
  getAccess: async () => readLocation().access,
  requestAccess: async () =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readLocation(), access: "granted" })),
  watchAccess: (onChange) => {
    window.addEventListener("focus", onChange);
    return { remove: () => window.removeEventListener("focus", onChange) };
  },
  getPrecisePosition: async () => readLocation().position,
  watchPosition: async (onPosition) => {
    const timer = setTimeout(() => onPosition(readLocation().position));
    return { remove: () => clearTimeout(timer) };
  },
};
