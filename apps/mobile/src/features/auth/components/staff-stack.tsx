import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useTheme } from "@/shared/lib/theme/use-theme";

export function StaffStack(): ReactNode {
  const backgroundColor = useTheme().palette.background;
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />;
}
