import { Stack } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useLayoutEffect, type ReactNode } from "react";

import { useAtmSync } from "@/features/atms/lib/use-atm-sync";
import { VisitPrompt } from "@/features/reports/components/visit-prompt";
import { ToastHost } from "@/shared/components/ui/toast-host";
import { getAdapters } from "@/shared/lib/adapters";
import { useConnectivityTracking } from "@/shared/lib/api/connectivity";
import { useLocationTracking } from "@/shared/lib/location";
import { usePreferences } from "@/shared/lib/preferences";
import { useClockTimer } from "@/shared/lib/server-clock";
import { useTheme } from "@/shared/lib/theme/use-theme";

export function AppNavigator(): ReactNode {
  const themePreference = usePreferences((preferences) => preferences.theme);
  const { scheme, palette } = useTheme();

  useConnectivityTracking();
  useLocationTracking();
  useClockTimer();
  useAtmSync();

  useLayoutEffect(() => getAdapters().setColorScheme(themePreference), [themePreference]);
  useEffect(() => void setBackgroundColorAsync(palette.background), [palette]);
  useEffect(() => void hideAsync(), []);

  return (
    <>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: palette.background },
        }}
      />
      <VisitPrompt />
      <ToastHost />
    </>
  );
}
