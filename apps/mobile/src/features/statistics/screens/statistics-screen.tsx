import type { Statistics } from "@laafi/api-types";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { STAFF_KEY } from "@/features/auth/services/staff-api";
import { BankSwitcher } from "@/features/banks/components/bank-switcher";
import { NoAtmsState } from "@/features/banks/components/no-atms-state";
import { useSelectedBankId } from "@/features/banks/lib/use-selected-bank-id";
import { QueryContent } from "@/shared/components/ui/query-content";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";
import { SegmentedControl } from "@/shared/components/ui/segmented-control";
import { SkeletonBlock, SkeletonGroup } from "@/shared/components/ui/skeleton";
import { Typography } from "@/shared/components/ui/typography";
import { useRefetchOnFocus } from "@/shared/lib/use-refetch-on-focus";
import { useRefreshControl } from "@/shared/lib/use-refresh-control";

import { AvailabilityCard } from "../components/availability-card";
import { ExportButton } from "../components/export-button";
import { FaultReasonBars } from "../components/fault-reason-bars";
import { KeyFigures } from "../components/key-figures";
import { WorstAtms } from "../components/worst-atms";
import { fetchStatistics, PERIOD_DAYS, type PeriodDays } from "../services/statistics";

function StatisticsSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <SkeletonBlock className="h-40 rounded-xl" />
      <SkeletonBlock className="my-4 h-3 w-3/4 rounded-full" />
      <SkeletonBlock className="h-72 rounded-xl" />
    </SkeletonGroup>
  );
}

function StatisticsContent({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useTranslation();
  if (statistics.availability === null) return <NoAtmsState />;

  return (
    <>
      <KeyFigures statistics={statistics} availability={statistics.availability} />
      <Typography variant="meta" color="muted" className="px-2 pb-4 pt-2">
        {t("statistics.source", { count: statistics.atm_count })}
      </Typography>
      <AvailabilityCard days={statistics.days} />
      <WorstAtms statistics={statistics} />
      <FaultReasonBars totals={statistics.fault_reasons} />
    </>
  );
}

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const bankId = useSelectedBankId();
  const [days, setDays] = useState<PeriodDays>(7);
  const query = useQuery({
    queryKey: [STAFF_KEY, "statistics", { bankId, days }],
    queryFn: () => fetchStatistics(bankId, days),
  });
  const refreshControl = useRefreshControl(query.refetch);
  useRefetchOnFocus(query.refetch);

  return (
    <ScrollScreen
      title={t("statistics.title")}
      refreshControl={refreshControl}
      footer={query.data?.atm_count ? <ExportButton bank={query.data.bank} days={days} /> : null}
    >
      <View className="gap-2 pb-4">
        <BankSwitcher bankName={query.data?.bank?.name} />
        <SegmentedControl
          options={PERIOD_DAYS.map((value) => ({
            value,
            label: t("statistics.period", { days: value }),
          }))}
          value={days}
          onChange={setDays}
        />
      </View>
      <QueryContent query={query} skeleton={<StatisticsSkeleton />}>
        {(statistics) => <StatisticsContent statistics={statistics} />}
      </QueryContent>
    </ScrollScreen>
  );
}
