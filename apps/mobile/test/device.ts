import { act } from "@testing-library/react-native";
import { AppState, Platform, type AppStateStatus } from "react-native";

import type { Position } from "@/shared/lib/geo";

import { deviceState } from "./mocks/device-state";
import { standInServer } from "./stand-in-server";

export { deviceState, GRAND_MARCHE } from "./mocks/device-state";

/** Offline, the system reports no network and every connection fails. */
export function setOnline(isOnline: boolean): void {
  deviceState.isConnected = isOnline;
  standInServer.setReachable(isOnline);
  act(() => deviceState.networkListeners.forEach((notify) => notify({ isConnected: isOnline })));
}

export function setPosition(position: Position): void {
  deviceState.position = position;
  act(() => deviceState.positionListeners.forEach((notify) => notify()));
}

export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  act(() => deviceState.appStateListeners.forEach((notify) => notify(state)));
}

/** Closes Android's notification shade or iOS's Control Centre. */
export function closeQuickSettings(): void {
  if (Platform.OS === "ios") setAppState("active");
  else act(() => deviceState.focusListeners.forEach((notify) => notify()));
}

/** Moves the phone's and the server's clocks forward, and runs the timers that become due. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(async () => jest.advanceTimersByTime(durationMs));
}
