import "@/shared/lib/i18n";

import { QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { queryClient } from "@/shared/lib/api/query-client";

import { AppNavigator } from "../components/app-navigator";
import { useAppStartup } from "../lib/use-app-startup";

void preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const isReady = useAppStartup();
  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppNavigator />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
