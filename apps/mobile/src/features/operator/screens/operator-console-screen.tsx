import { router } from "expo-router";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StateCounts } from "@/features/atms/components/state-counts";
import { AccountButton } from "@/features/auth/components/account-button";
import { BankSwitcher } from "@/features/banks/components/bank-switcher";
import { useSelectedBankId } from "@/features/banks/lib/use-selected-bank-id";
import { IconButton } from "@/shared/components/ui/icon-button";
import { QueryContent } from "@/shared/components/ui/query-content";
import { Screen } from "@/shared/components/ui/screen";
import { SegmentedControl } from "@/shared/components/ui/segmented-control";

import { OperatorAtmList } from "../components/operator-atm-list";
import { ReportHistory } from "../components/report-history";
import { useOperatorAtms } from "../lib/use-operator-data";

const TABS = ["atms", "reports"] as const;

export function OperatorConsoleScreen(): ReactNode {
  const { t } = useTranslation();
  const bankId = useSelectedBankId();
  const query = useOperatorAtms(bankId);
  const [tab, setTab] = useState<(typeof TABS)[number]>("atms");

  return (
    <Screen
      title={query.data?.bank?.name ?? t("operator.title")}
      actions={
        <>
          <IconButton
            icon={ChartColumn}
            label={t("statistics.title")}
            onPress={() => router.navigate({ pathname: "/statistics", params: { bankId } })}
          />
          <AccountButton />
        </>
      }
    >
      <QueryContent query={query} isPadded>
        {(list) => {
          const header = (
            <View className="gap-3 py-1">
              <BankSwitcher bankName={list.bank?.name} />
              <StateCounts atms={list.atms} />
              <SegmentedControl
                options={TABS.map((value) => ({ value, label: t(`operator.tabs.${value}`) }))}
                value={tab}
                onChange={setTab}
              />
            </View>
          );
          if (tab === "reports") return <ReportHistory bankId={bankId} header={header} />;
          return <OperatorAtmList list={list} header={header} />;
        }}
      </QueryContent>
    </Screen>
  );
}
