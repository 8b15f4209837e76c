import type { AdminAtm } from "@laafi/api-types";
import Archive from "lucide-react-native/icons/archive";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { useBanksById } from "@/features/atms/lib/use-atm-data";
import { EmptyState } from "@/shared/components/ui/empty-state";
import { SearchField } from "@/shared/components/ui/search-field";
import { SegmentedControl } from "@/shared/components/ui/segmented-control";
import { formatNumber } from "@/shared/lib/format";
import { useRefreshControl } from "@/shared/lib/use-refresh-control";

import { AdminAtmRow } from "./admin-atm-row";
import { useAtmSearch, type AtmGroup } from "../lib/use-atm-search";

const GROUPS: AtmGroup[] = ["active", "retired"];

type SearchableAtmListProps = { atms: readonly AdminAtm[]; onRefresh: () => Promise<unknown> };

export function SearchableAtmList({ atms, onRefresh }: SearchableAtmListProps): ReactNode {
  const { t } = useTranslation();
  const banksById = useBanksById();
  const refreshControl = useRefreshControl(onRefresh);
  const [searchText, setSearchText] = useState("");
  const [selectedGroup, setSelectedGroup] = useState<AtmGroup>("active");
  const matches = useAtmSearch(atms, searchText);

  return (
    <>
      <View className="gap-2 px-5 py-1">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("admin.atms.search")}
        />
        <SegmentedControl
          options={GROUPS.map((group) => ({
            value: group,
            label: t(`admin.atms.${group}.tab`, { atmCount: formatNumber(matches[group].length) }),
          }))}
          value={selectedGroup}
          onChange={setSelectedGroup}
        />
      </View>
      <FlatList
        key={selectedGroup}
        data={matches[selectedGroup]}
        keyExtractor={(atm) => atm.id}
        renderItem={({ item }) => <AdminAtmRow atm={item} bank={banksById.get(item.bank_id)} />}
        windowSize={7}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 20 }}
        ListEmptyComponent={
          searchText ? (
            <EmptyState
              icon={SearchX}
              message={t("admin.atms.noMatch")}
              action={{ label: t("common.clearSearch"), onPress: () => setSearchText("") }}
            />
          ) : (
            <EmptyState icon={Archive} message={t(`admin.atms.${selectedGroup}.empty`)} />
          )
        }
      />
    </>
  );
}
