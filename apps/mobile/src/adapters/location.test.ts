import * as Location from "expo-location";

import { deviceState } from "@test/mocks/device-state";

import { nativeLocation } from "./location";

test("refuses an approximate fix as a precise position", async () => {
  deviceState.accuracyMeters = 2000;

  await expect(nativeLocation.getPrecisePosition()).rejects.toThrow("accuracy=2000 m");
});

test("asks to upgrade an approximate permission before a precise fix", async () => {
  const permission = await Location.getForegroundPermissionsAsync();
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValueOnce({ ...permission, granted: true, android: { accuracy: "coarse" } });

  await nativeLocation.getPrecisePosition();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});
