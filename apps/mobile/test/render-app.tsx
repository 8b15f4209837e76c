import path from "node:path";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup, configure, render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { changeLanguage } from "i18next";

import { nativeAdapters } from "@/adapters";
import { registerAdapters } from "@/shared/lib/adapters";
import type { LocationAccess } from "@/shared/lib/adapters/location";
import { queryClient } from "@/shared/lib/api/query-client";
import type { Position } from "@/shared/lib/geo";
import { getLanguage } from "@/shared/lib/i18n";
import { SECOND_MS } from "@/shared/lib/time";

import { deviceState, setOnline } from "./device";
import { resetStores } from "./mocks/zustand";
import { standInServer, type StoredStaff } from "./stand-in-server";

const ROUTE_DIRECTORY = path.join(__dirname, "../src/app");
// The persister throttles writes to one a second, and can wait out two intervals.
const MAX_CACHE_WRITE_DELAY_MS = 2 * SECOND_MS;

type RenderOptions = {
  /** The phone's language code; "en" by default. */
  language?: string;
  /** "undetermined" by default, or "granted" when `position` is given. */
  locationAccess?: LocationAccess;
  position?: Position;
  isOnline?: boolean;
  /** An account from standInServer.addAdmin() or addOperator(). */
  signedInAs?: StoredStaff;
};

configure({ asyncUtilTimeout: 15 * SECOND_MS });

// Responses and socket events arrive from a real server, outside act().
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

afterEach(closeApp);

async function closeApp(): Promise<void> {
  cleanup();
  await jest.advanceTimersByTimeAsync(MAX_CACHE_WRITE_DELAY_MS);
}

function applyOptions({ language, locationAccess, position, isOnline, signedInAs }: RenderOptions) {
  if (language) deviceState.languageCode = language;
  if (position) Object.assign(deviceState, { position, locationAccess: "granted" });
  if (locationAccess) deviceState.locationAccess = locationAccess;
  if (isOnline !== undefined) setOnline(isOnline);
  if (signedInAs) {
    const { token, email, role, bank_id } = signedInAs;
    deviceState.secureStorage.set("session", JSON.stringify({ token, email, role, bank_id }));
  }
}

/** Launches the whole app at `url`, and resolves when its first screen has rendered. */
export async function renderApp(url: string, options: RenderOptions = {}): Promise<void> {
  registerAdapters({ ...nativeAdapters, apiUrl: standInServer.url });
  applyOptions(options);
  await changeLanguage(getLanguage());
  render(<ExpoRoot context={getMockContext(ROUTE_DIRECTORY)} location={url} />);
  await screen.findAllByText(/./);
}

/** Closes the app and launches it again. Only AsyncStorage and secure storage survive. */
export async function restartApp(url: string, options: RenderOptions = {}): Promise<void> {
  await closeApp();
  // Resetting a persisted store also writes its default state.
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  queryClient.clear();
  resetStores();
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? ""]));
  await renderApp(url, options);
}

/** Resolves when the socket is connected and no query is fetching. Call it before emitting. */
export async function waitForLiveConnection(): Promise<void> {
  await waitFor(() => expect(standInServer.socketCount).toBe(1));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}
