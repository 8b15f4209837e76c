import { addListener, deviceState } from "./device-state";

export const { Accuracy, PermissionStatus } = jest.requireActual("expo-location");

function getPermission() {
  const access = deviceState.locationAccess;
  const granted = access === "granted" || access === "servicesOff";
  const refusedStatus = access === "undetermined" ? "undetermined" : "denied";
  return {
    granted,
    status: granted ? "granted" : refusedStatus,
    canAskAgain: access !== "blocked",
  };
}

function getLocation() {
  const { position, accuracyMeters } = deviceState;
  return { coords: { latitude: position.lat, longitude: position.lon, accuracy: accuracyMeters } };
}

async function answerDialog() {
  deviceState.locationAccess = deviceState.locationDialogResult;
  return getPermission();
}

export const getForegroundPermissionsAsync = jest.fn(async () => getPermission());
export const requestForegroundPermissionsAsync = jest.fn(answerDialog);
export const enableNetworkProviderAsync = jest.fn(answerDialog);
export const hasServicesEnabledAsync = jest.fn(
  async () => deviceState.locationAccess !== "servicesOff",
);
export const getCurrentPositionAsync = jest.fn(async () => getLocation());
export const getLastKnownPositionAsync = jest.fn(async () => getLocation());
export const watchPositionAsync = jest.fn(
  async (_options: object, onLocation: (location: object) => void) =>
    addListener(deviceState.positionListeners, () => onLocation(getLocation())),
);
