import type { Position } from "../geo";

/** "blocked" is a denial that only the system settings can lift. */
export type LocationAccess = "undetermined" | "granted" | "denied" | "blocked" | "servicesOff";

export type LocationAdapter = {
  getAccess: () => Promise<LocationAccess>;
  /** Opens whichever system dialog or settings page can grant access. */
  requestAccess: () => Promise<void>;
  watchPosition: (onPosition: (position: Position) => void) => Promise<{ remove: () => void }>;
};
