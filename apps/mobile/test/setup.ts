import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { queryClient } from "@/shared/lib/api/query-client";
import { DAY_MS } from "@/shared/lib/time";

import { addListener, deviceState, resetDeviceState } from "./mocks/device-state";
import { resetStores } from "./mocks/zustand";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => jest.requireMock("react-native-reanimated/mock"));
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: {
    expoConfig: { scheme: "laafi-gab", version: "1.0.0", extra: { apiUrl: "http://127.0.0.1" } },
  },
}));
jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => jest.requireActual("./mocks/expo-file-system"));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-image-manipulator", () => jest.requireActual("./mocks/expo-image-manipulator"));
jest.mock("expo-image-picker");
jest.mock("expo-localization", () => jest.requireActual("./mocks/expo-localization"));
jest.mock("expo-location", () => jest.requireActual("./mocks/expo-location"));
jest.mock("expo-network", () => jest.requireActual("./mocks/expo-network"));
jest.mock("expo-secure-store", () => jest.requireActual("./mocks/expo-secure-store"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => undefined) }));
jest.mock("react-native-maps", () => jest.requireActual("./mocks/react-native-maps"));
jest.mock("zustand", () => jest.requireActual("./mocks/zustand"));

// A request that ends after the last test would start a real timer and keep Jest running.
queryClient.setQueryDefaults([], { gcTime: Infinity });

beforeEach(async () => {
  // Each test starts at 12:00 on a later day: the offline cache's write throttle outlives a test,
  // and would stall if the clock went back.
  jest.setSystemTime(new Date(Date.now() + DAY_MS).setHours(12, 0, 0, 0));
  jest.clearAllMocks();
  resetDeviceState();
  Object.assign(AppState, {
    currentState: "active",
    addEventListener: (type: string, listener: () => void) =>
      addListener(
        type === "focus" ? deviceState.focusListeners : deviceState.appStateListeners,
        listener,
      ),
  });
  onlineManager.setOnline(true);
  queryClient.clear();
  resetStores();
  await AsyncStorage.clear();
});
