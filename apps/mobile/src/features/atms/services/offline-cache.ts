import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";

import { queryClient } from "@/shared/lib/api/query-client";
import { DAY_MS } from "@/shared/lib/time";

import { ATM_DETAIL_KEY } from "./atm-detail";
import { OFFLINE_SCHEMAS } from "./offline-cache-schema";

/** Increment when cached data changes meaning; a cache of another version is discarded. */
const CACHE_VERSION = "1";

/** Throws on invalid content, which makes the restore delete the cache. */
function parseCache(text: string): PersistedClient {
  const cache: PersistedClient = JSON.parse(text);
  for (const query of cache.clientState.queries) {
    OFFLINE_SCHEMAS.get(query.queryKey[0])?.parse(query.state.data);
    // A failure in the previous run says nothing about this run's connection.
    query.state = { ...query.state, status: "success", error: null };
  }
  return cache;
}

function isKeptOffline({ queryKey, state }: Query): boolean {
  const isExpiredDetail =
    queryKey[0] === ATM_DETAIL_KEY[0] && Date.now() - state.dataUpdatedAt > DAY_MS;
  return OFFLINE_SCHEMAS.has(queryKey[0]) && state.data !== undefined && !isExpiredDetail;
}

const persistOptions = {
  queryClient,
  buster: CACHE_VERSION,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "offline-cache",
    deserialize: parseCache,
  }),
};

export async function restoreOfflineCache(): Promise<void> {
  await persistQueryClientRestore({
    ...persistOptions,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
}

/** Saves the cache whenever public data changes, and returns the function that stops saving. */
export function startSavingOfflineCache(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "updated" && event.action.type === "success" && isKeptOffline(event.query)) {
      void persistQueryClientSave({
        ...persistOptions,
        dehydrateOptions: { shouldDehydrateQuery: isKeptOffline },
      });
    }
  });
}
