import type { OperatorAccount } from "@laafi/api-types";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { EmptyState } from "@/shared/components/ui/empty-state";
import { SearchField } from "@/shared/components/ui/search-field";
import { useRefreshControl } from "@/shared/lib/use-refresh-control";

import { OperatorRow } from "./operator-row";
import { searchOperators } from "../lib/search-operators";

type OperatorListProps = { operators: OperatorAccount[]; onRefresh: () => Promise<unknown> };

export function OperatorList({ operators, onRefresh }: OperatorListProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const refreshControl = useRefreshControl(onRefresh);

  if (operators.length === 0) {
    return <EmptyState icon={Users} message={t("operatorAccounts.empty")} />;
  }
  return (
    <>
      <View className="px-5 pb-2 pt-1">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("operatorAccounts.search")}
        />
      </View>
      <FlatList
        data={searchOperators(operators, searchText)}
        renderItem={({ item }) => <OperatorRow operator={item} />}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="grow px-5 pb-4"
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            message={t("operatorAccounts.noMatch")}
            action={{ label: t("common.clearSearch"), onPress: () => setSearchText("") }}
          />
        }
      />
    </>
  );
}
