import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Settings from "lucide-react-native/icons/settings";
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AtmRow } from "@/features/atms/components/atm-row";
import { ConnectionBanner } from "@/features/atms/components/connection-banner";
import { FilterBar } from "@/features/atms/components/filter-bar";
import { OutsideCityBanner } from "@/features/atms/components/outside-city-banner";
import { openAtmDetail } from "@/features/atms/lib/navigation";
import { useAtmList, useBanksById } from "@/features/atms/lib/use-atm-data";
import { useFilteredAtms, useFilters } from "@/features/atms/lib/use-filters";
import { refreshAtms } from "@/features/atms/services/refresh";
import { Button } from "@/shared/components/ui/button";
import { IconButton } from "@/shared/components/ui/icon-button";
import { SearchField } from "@/shared/components/ui/search-field";
import { useTabBarClearance } from "@/shared/components/ui/tab-bar";
import { Typography } from "@/shared/components/ui/typography";
import { useLocation } from "@/shared/lib/location";
import { useTheme } from "@/shared/lib/theme/use-theme";
import { useRefreshControl } from "@/shared/lib/use-refresh-control";

import { LocationPrompt } from "../components/location-prompt";
import { NearbyEmptyState } from "../components/nearby-empty-state";
import { createNearbyRows, searchNearbyRows, type NearbyRow } from "../lib/nearby-rows";

function renderRow({ item }: { item: NearbyRow }): ReactElement {
  return <AtmRow {...item} onPress={openAtmDetail} />;
}

function openSuggestionForm(): void {
  router.navigate("/suggest");
}

function useNearbyRows(query: string): NearbyRow[] {
  const atms = useFilteredAtms();
  const banksById = useBanksById();
  const position = useLocation((location) => location.position);
  const rows = useMemo(
    () => createNearbyRows(atms, banksById, position),
    [atms, banksById, position],
  );
  return useMemo(() => searchNearbyRows(rows, query), [rows, query]);
}

export function NearbyScreen(): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const refreshControl = useRefreshControl(refreshAtms);
  const hasAtms = Boolean(useAtmList().data?.atms.length);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const rows = useNearbyRows(deferredQuery);
  const filters = useFilters();
  const listRef = useRef<FlatList<NearbyRow>>(null);

  // The list would keep its offset, and hide the nearest matches above it.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters]);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="h-16 flex-row items-center justify-between pl-5 pr-4">
        <Typography role="heading" variant="title">
          {t("nearby.title")}
        </Typography>
        <IconButton
          icon={Settings}
          label={t("common.settings")}
          onPress={() => router.navigate("/settings")}
        />
      </View>
      <View className="px-5 pb-2 pt-1">
        <SearchField value={query} onChangeText={setQuery} placeholder={t("nearby.search")} />
      </View>
      <FilterBar />
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.atm.id}
        renderItem={renderRow}
        windowSize={7}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: 20,
          paddingBottom: tabBarClearance,
        }}
        ListHeaderComponent={
          <View className="gap-2 pt-1">
            <ConnectionBanner />
            <OutsideCityBanner />
            {rows.length > 0 && <LocationPrompt />}
          </View>
        }
        ListEmptyComponent={
          <NearbyEmptyState
            query={deferredQuery}
            onClearSearch={() => setQuery("")}
            onSuggest={openSuggestionForm}
          />
        }
        ListFooterComponent={
          hasAtms ? (
            <Button
              variant="text"
              icon={MapPinPlus}
              label={t("atms.suggest")}
              onPress={openSuggestionForm}
            />
          ) : null
        }
      />
      <View pointerEvents="none" className="absolute inset-x-0 bottom-0">
        <LinearGradient
          colors={[`${palette.background}00`, palette.background]}
          locations={[0, 0.2]}
          style={{ height: tabBarClearance + 12 }}
        />
      </View>
    </View>
  );
}
