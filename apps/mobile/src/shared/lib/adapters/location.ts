import type { Position } from "../geo";

/** "blocked" is a denial that only the system settings can lift. */
export type LocationAccess = "undetermined" | "granted" | "denied" | "blocked" | "servicesOff";

export type LocationAdapter = {
  getAccess: () => Promise<LocationAccess>;
  /** Opens whichever system dialog or settings page can grant access. */
  requestAccess: () => Promise<void>;
  /** A fresh GPS fix, for recording where something is. Rejects when there is none. */
  getPrecisePosition: () => Promise<Position>;
  watchPosition: (onPosition: (position: Position) => void) => Promise<{ remove: () => void }>;
};
