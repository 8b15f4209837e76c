import { addListener, deviceState } from "./device-state";

export async function getNetworkStateAsync() {
  return { isConnected: deviceState.isConnected };
}

export function addNetworkStateListener(listener: (state: { isConnected: boolean }) => void) {
  return addListener(deviceState.networkListeners, listener);
}
