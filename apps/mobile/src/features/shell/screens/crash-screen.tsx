import type { ErrorBoundaryProps } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/shared/components/ui/empty-state";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => void hideAsync(), []);
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        message={t("shell.crash")}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    </View>
  );
}
