import { randomUUID } from "expo-crypto";

import { getAdapters } from "../adapters";
import { queryClient } from "./query-client";

const STORAGE_KEY = "device-id";

/** Android's keystore can fail permanently, which must not block an ATM's detail or a report. */
async function readOrCreateDeviceId(): Promise<string> {
  const { secureStorage } = getAdapters();
  const storedId = await secureStorage.getItemAsync(STORAGE_KEY).catch(() => null);
  if (storedId) return storedId;
  const deviceId = randomUUID();
  await secureStorage.setItemAsync(STORAGE_KEY, deviceId).catch(() => undefined);
  return deviceId;
}

export async function getDeviceHeader(): Promise<{ "X-Device-Id": string }> {
  // Concurrent callers share one query, so the first launch cannot create two ids.
  const deviceId = await queryClient.ensureQueryData({
    queryKey: [STORAGE_KEY],
    queryFn: readOrCreateDeviceId,
    gcTime: Infinity,
  });
  return { "X-Device-Id": deviceId };
}
