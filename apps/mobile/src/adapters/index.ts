import * as SecureStore from "expo-secure-store";
import { Appearance, Share } from "react-native";

import type { Adapters } from "@/shared/lib/adapters";

import { getApiUrl } from "./api-url";
import { nativeFiles } from "./files";
import { nativeLocation } from "./location";
import { NativeMapView } from "./map/native-map-view";
import { openMapsApp } from "./maps-app";

export const nativeAdapters: Adapters = {
  apiUrl: getApiUrl(import.meta.url),
  MapView: NativeMapView,
  secureStorage: SecureStore,
  location: nativeLocation,
  files: nativeFiles,
  openMapsApp,
  setColorScheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  shareText: async (message) => {
    await Share.share({ message });
  },
};
