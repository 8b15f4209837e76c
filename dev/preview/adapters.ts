import type { Adapters } from "@/shared/lib/adapters";

import { setColorScheme } from "./color-scheme";
import { browserFiles } from "./files";
import { browserLocation } from "./location";
import { SchematicMapView } from "./map/schematic-map-view";

export const previewAdapters: Adapters = {
  // Tests set "preview:api-url", so that one export works against any server.
  apiUrl: localStorage.getItem("preview:api-url") ?? `http://${location.hostname}:8000`,
  MapView: SchematicMapView,
  secureStorage: {
    getItemAsync: async (key) => localStorage.getItem(`secure:${key}`),
    setItemAsync: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    deleteItemAsync: async (key) => localStorage.removeItem(`secure:${key}`),
  },
  location: browserLocation,
  files: browserFiles,
  openMapsApp: async ({ lat, lon }) => {
    window.open(`https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}&zoom=17`);
  },
  setColorScheme,
  shareText: async (message) => window.alert(message),
};
