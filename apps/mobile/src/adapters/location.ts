import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

import type { LocationAccess, LocationAdapter } from "@/shared/lib/adapters/location";
import type { Position } from "@/shared/lib/geo";
import { MINUTE_MS } from "@/shared/lib/time";

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 25,
  // The watch restarts on every return to the foreground, and must not open a dialog each time.
  mayShowUserSettingsDialog: false,
};
const LAST_POSITION_MAX_AGE_MS = 10 * MINUTE_MS;

async function getAccess(): Promise<LocationAccess> {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.granted) {
    return (await Location.hasServicesEnabledAsync()) ? "granted" : "servicesOff";
  }
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return "undetermined";
  return permission.canAskAgain ? "denied" : "blocked";
}

async function enableLocationServices(): Promise<void> {
  if (Platform.OS === "ios") return Linking.openSettings();
  // Rejects when the user declines the system dialog; the access then stays "servicesOff".
  await Location.enableNetworkProviderAsync().catch(() => undefined);
}

function toPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const nativeLocation: LocationAdapter = {
  getAccess,
  requestAccess: async () => {
    const access = await getAccess();
    if (access === "blocked") return Linking.openSettings();
    if (access === "servicesOff") return enableLocationServices();
    await Location.requestForegroundPermissionsAsync();
  },
  getPrecisePosition: async () =>
    toPosition(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
  watchPosition: async (onPosition) => {
    const lastLocation = await Location.getLastKnownPositionAsync({
      maxAge: LAST_POSITION_MAX_AGE_MS,
    });
    if (lastLocation) onPosition(toPosition(lastLocation));
    return Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      onPosition(toPosition(location)),
    );
  },
};
