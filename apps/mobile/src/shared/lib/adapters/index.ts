import type { ComponentType } from "react";

import type { Position } from "../geo";
import type { ThemePreference } from "../preferences";
import type { FileAdapter } from "./files";
import type { LocationAdapter } from "./location";
import type { MapViewProps } from "./map";

/** The platform services that an entry point passes to AppRoot. */
export type Adapters = {
  apiUrl: string;
  MapView: ComponentType<MapViewProps>;
  secureStorage: {
    getItemAsync: (key: string) => Promise<string | null>;
    setItemAsync: (key: string, value: string) => Promise<void>;
    deleteItemAsync: (key: string) => Promise<void>;
  };
  location: LocationAdapter;
  files: FileAdapter;
  /** Rejects when no app can show a map. */
  openMapsApp: (destination: Position & { name: string }) => Promise<void>;
  setColorScheme: (theme: ThemePreference) => void;
  shareText: (message: string) => Promise<void>;
};

let registeredAdapters: Adapters | undefined;

export function registerAdapters(adapters: Adapters): void {
  registeredAdapters = adapters;
}

export function getAdapters(): Adapters {
  if (!registeredAdapters) throw new Error("getAdapters() was called before registerAdapters().");
  return registeredAdapters;
}
