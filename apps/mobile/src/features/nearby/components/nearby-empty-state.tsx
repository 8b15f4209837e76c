import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import SearchX from "lucide-react-native/icons/search-x";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAtmList, useBanksById } from "@/features/atms/lib/use-atm-data";
import { clearFilters, useFavorites, useFilters } from "@/features/atms/lib/use-filters";
import { refreshAtms } from "@/features/atms/services/refresh";
import { EmptyState } from "@/shared/components/ui/empty-state";
import { ErrorState } from "@/shared/components/ui/error-state";
import { ListSkeleton } from "@/shared/components/ui/skeleton";

import { createNearbyRows, searchNearbyRows } from "../lib/nearby-rows";

type NearbyEmptyStateProps = { query: string; onClearSearch: () => void; onSuggest: () => void };

export function NearbyEmptyState(props: NearbyEmptyStateProps): ReactNode {
  const { query, onClearSearch, onSuggest } = props;
  const { t } = useTranslation();
  const { data: list, error } = useAtmList();
  const banksById = useBanksById();
  const isFavoritesOnly = useFilters((filters) => filters.isFavoritesOnly);
  const hasFavorites = useFavorites((favorites) => favorites.atmIds.length > 0);

  if (!list) return error ? <ErrorState error={error} onRetry={refreshAtms} /> : <ListSkeleton />;
  if (list.atms.length === 0) {
    return (
      <EmptyState
        icon={MapPinPlus}
        message={t("atms.empty")}
        action={{ label: t("atms.suggest"), onPress: onSuggest }}
      />
    );
  }
  // A match that a filter hides must not look like a missing ATM.
  if (searchNearbyRows(createNearbyRows(list.atms, banksById, null), query).length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        message={t("nearby.noSearchMatch")}
        action={{ label: t("common.clearSearch"), onPress: onClearSearch }}
      />
    );
  }
  const needsFavorites = isFavoritesOnly && !hasFavorites;
  return (
    <EmptyState
      icon={needsFavorites ? Star : SearchX}
      message={needsFavorites ? t("atms.filters.noFavorites") : t("atms.filters.noMatch")}
      action={{ label: t("atms.filters.clear"), onPress: clearFilters }}
    />
  );
}
