import type { Bank } from "@laafi/api-types";
import Landmark from "lucide-react-native/icons/landmark";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { BankAvatar } from "@/features/atms/components/bank-avatar";
import { Button } from "@/shared/components/ui/button";
import { EmptyState } from "@/shared/components/ui/empty-state";
import { ListRow } from "@/shared/components/ui/list-row";
import { QueryContent } from "@/shared/components/ui/query-content";
import { Screen } from "@/shared/components/ui/screen";
import { useRefreshControl } from "@/shared/lib/use-refresh-control";

import { BankFormSheet } from "../components/bank-form-sheet";
import { useBanks } from "../lib/use-banks";

export function BanksScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBanks();
  const refreshControl = useRefreshControl(query.refetch);
  const [openForm, setOpenForm] = useState<{ bank?: Bank } | null>(null);
  const closeForm = (): void => setOpenForm(null);

  return (
    <Screen
      title={t("banks.title")}
      footer={<Button icon={Plus} label={t("banks.create")} onPress={() => setOpenForm({})} />}
    >
      <QueryContent query={query} isPadded>
        {(banks) => (
          <FlatList
            data={banks}
            keyExtractor={(bank) => bank.id}
            refreshControl={refreshControl}
            contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 20 }}
            ListEmptyComponent={<EmptyState icon={Landmark} message={t("banks.empty")} />}
            renderItem={({ item: bank }) => (
              <ListRow
                leading={<BankAvatar shortName={bank.short_name} />}
                title={bank.name}
                subtitle={t("atms.count", { count: bank.atm_count })}
                onPress={() => setOpenForm({ bank })}
              />
            )}
          />
        )}
      </QueryContent>
      {openForm && <BankFormSheet bank={openForm.bank} onSaved={closeForm} onClose={closeForm} />}
    </Screen>
  );
}
