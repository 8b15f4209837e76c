import type { LocationAccess } from "@/shared/lib/adapters/location";
import type { Position } from "@/shared/lib/geo";

export const GRAND_MARCHE: Position = { lat: 12.3668, lon: -1.5215 };

class DeviceState {
  languageCode = "en";
  isConnected = true;
  locationAccess: LocationAccess = "undetermined";
  /** The access that results from a system location dialog. */
  locationDialogResult: LocationAccess = "granted";
  position = GRAND_MARCHE;
  accuracyMeters = 10;
  secureStorage = new Map<string, string>();
  /** File contents by URI. */
  files = new Map<string, string | Uint8Array<ArrayBuffer>>();
  networkListeners = new Set<(state: { isConnected: boolean }) => void>();
  positionListeners = new Set<() => void>();
  focusListeners = new Set<() => void>();
  appStateListeners = new Set<(state: string) => void>();
}

/** What the mocked native modules read and write. */
export const deviceState = new DeviceState();

export function resetDeviceState(): void {
  Object.assign(deviceState, new DeviceState());
}

export function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}
