import * as Location from "expo-location";
import { AppState, Linking, Platform } from "react-native";

import type { LocationAccess, LocationAdapter } from "@/shared/lib/adapters/location";
import type { Position } from "@/shared/lib/geo";
import { MINUTE_MS, SECOND_MS } from "@/shared/lib/time";

const WATCH_OPTIONS: Location.LocationOptions = {
  // Balanced relies on Wi-Fi and cell towers, which give no position without mobile data.
  accuracy: Location.Accuracy.High,
  timeInterval: 10 * SECOND_MS,
  distanceInterval: 25,
  // The watch restarts on every return to the foreground, and must not open a dialog each time.
  mayShowUserSettingsDialog: false,
};
const LAST_POSITION_MAX_AGE_MS = 10 * MINUTE_MS;
const MAX_PRECISE_ERROR_METERS = 100;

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

async function requestAccess(): Promise<void> {
  const access = await getAccess();
  if (access === "blocked") return Linking.openSettings();
  if (access !== "servicesOff") await Location.requestForegroundPermissionsAsync();
  if ((await getAccess()) === "servicesOff") await enableLocationServices();
}

async function getPrecisePosition(): Promise<Position> {
  const { android } = await Location.getForegroundPermissionsAsync();
  // A second request makes Android offer to change an approximate permission to a precise one.
  if (android?.accuracy === "coarse") await Location.requestForegroundPermissionsAsync();
  const location = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  const { accuracy } = location.coords;
  if (accuracy !== null && accuracy > MAX_PRECISE_ERROR_METERS) {
    throw new Error(`accuracy=${accuracy} m is above the limit of ${MAX_PRECISE_ERROR_METERS} m.`);
  }
  return toPosition(location);
}

export const nativeLocation: LocationAdapter = {
  getAccess,
  requestAccess,
  // Android's notification shade leaves the app active; closing it only emits "focus".
  watchAccess: (onChange) =>
    AppState.addEventListener(Platform.OS === "android" ? "focus" : "change", onChange),
  getPrecisePosition,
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
