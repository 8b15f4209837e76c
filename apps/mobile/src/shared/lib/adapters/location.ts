import type { Position } from "../geo";

/** "blocked" is a denial that only the system settings can lift. */
export type LocationAccess = "undetermined" | "granted" | "denied" | "blocked" | "servicesOff";

export type LocationAdapter = {
  getAccess: () => Promise<LocationAccess>;
  /** Opens whichever system dialog or settings page can grant access. */
  requestAccess: () => Promise<void>;
  /** Calls `onChange` when the user may have changed the access without leaving the app. */
  watchAccess: (onChange: () => void) => { remove: () => void };
  /** A fresh GPS fix, for recording where something is. Rejects without an accurate one. */
  getPrecisePosition: () => Promise<Position>;
  watchPosition: (onPosition: (position: Position) => void) => Promise<{ remove: () => void }>;
};
