import type { OperatorAtm, OperatorAtmList as AtmListData } from "@laafi/api-types";
import SearchX from "lucide-react-native/icons/search-x";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { useBanksById } from "@/features/atms/lib/use-atm-data";
import { NoAtmsState } from "@/features/banks/components/no-atms-state";
import { EmptyState } from "@/shared/components/ui/empty-state";
import { SearchField } from "@/shared/components/ui/search-field";
import { createSearchMatcher } from "@/shared/lib/search";
import { useRefreshControl } from "@/shared/lib/use-refresh-control";

import { OperatorAtmRow } from "./operator-atm-row";
import { ServicingSheet } from "./servicing-sheet";
import { sortWorstFirst } from "../lib/operator-atms";
import { refreshOperatorData } from "../services/operator-api";

type OperatorAtmListProps = { list: AtmListData; header: ReactNode };

export function OperatorAtmList({ list, header }: OperatorAtmListProps): ReactNode {
  const { t } = useTranslation();
  const banksById = useBanksById();
  const refreshControl = useRefreshControl(refreshOperatorData);
  const [searchText, setSearchText] = useState("");
  const [atmToService, setAtmToService] = useState<OperatorAtm | null>(null);
  const sortedAtms = useMemo(() => sortWorstFirst(list.atms), [list.atms]);
  const isMatch = createSearchMatcher(useDeferredValue(searchText));
  const hasAtms = list.atms.length > 0;

  function getShownBankName(atm: OperatorAtm): string | undefined {
    return list.bank ? undefined : banksById.get(atm.bank_id)?.name;
  }

  return (
    <>
      <FlatList
        data={sortedAtms.filter((atm) =>
          isMatch([atm.name, atm.note, getShownBankName(atm)].join(" ")),
        )}
        keyExtractor={(atm) => atm.id}
        renderItem={({ item }) => (
          <OperatorAtmRow
            atm={item}
            bankName={getShownBankName(item)}
            onMarkServiced={setAtmToService}
          />
        )}
        windowSize={7}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 20, paddingBottom: 24 }}
        ListHeaderComponent={
          <>
            {header}
            {hasAtms && (
              <View className="pb-1 pt-2">
                <SearchField
                  value={searchText}
                  onChangeText={setSearchText}
                  placeholder={t("operator.search")}
                />
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          hasAtms ? (
            <EmptyState
              icon={SearchX}
              message={t("operator.noMatch")}
              action={{ label: t("common.clearSearch"), onPress: () => setSearchText("") }}
            />
          ) : (
            <NoAtmsState />
          )
        }
      />
      {atmToService && <ServicingSheet atm={atmToService} onClose={() => setAtmToService(null)} />}
    </>
  );
}
