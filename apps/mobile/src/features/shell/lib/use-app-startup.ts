import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { loadAsync } from "expo-font";
import { useEffect, useState } from "react";

import { useFavorites, useFilters } from "@/features/atms/lib/use-filters";
import { usePendingVisit } from "@/features/atms/lib/visit";
import { restoreOfflineCache } from "@/features/atms/services/offline-cache";
import { restoreSession } from "@/features/auth/lib/session";
import { useStoredCooldown } from "@/features/reports/lib/cooldown";
import { usePreferences } from "@/shared/lib/preferences";
import { useClockOffset } from "@/shared/lib/server-clock";

const PERSISTED_STORES = [
  usePreferences,
  useClockOffset,
  useFilters,
  useFavorites,
  usePendingVisit,
  useStoredCooldown,
];

/** Returns true once fonts and stored state are loaded. It waits for no network request. */
export function useAppStartup(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    // A step that fails leaves its default in place: the system font, or an empty cache.
    void Promise.allSettled([
      loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold }),
      restoreOfflineCache(),
      restoreSession(),
      ...PERSISTED_STORES.map((store) => store.persist.rehydrate()),
    ]).then(() => setIsReady(true));
  }, []);
  return isReady;
}
