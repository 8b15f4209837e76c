import { router } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { refreshAtms } from "@/features/atms/services/refresh";
import { EmptyState } from "@/shared/components/ui/empty-state";
import { ErrorState } from "@/shared/components/ui/error-state";
import { SkeletonBlock, SkeletonGroup } from "@/shared/components/ui/skeleton";
import { hasErrorCode } from "@/shared/lib/api/api-error";

type DetailPlaceholderProps = {
  error: Error | null;
  /** The server answers 404 both for a retired ATM and for an id that never existed. */
  wasLoaded: boolean;
};

export function DetailPlaceholder({ error, wasLoaded }: DetailPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  if (hasErrorCode(error, "not_found")) {
    return (
      <EmptyState
        icon={MapPinOff}
        message={wasLoaded ? t("errors.api.atm_retired") : t("atmDetail.unknown")}
        action={{ label: t("common.backToMap"), onPress: () => router.dismissTo("/") }}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={refreshAtms} />;
  return (
    <SkeletonGroup>
      <View className="gap-3 px-5 pt-16">
        <SkeletonBlock className="h-7 w-3/4 rounded-full" />
        <SkeletonBlock className="h-3.5 w-1/2 rounded-full" />
        <SkeletonBlock className="h-36 rounded-xl" />
      </View>
    </SkeletonGroup>
  );
}
