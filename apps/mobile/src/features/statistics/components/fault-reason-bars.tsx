import type { ReasonTotal } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionTitle } from "@/shared/components/ui/section-title";
import { Typography } from "@/shared/components/ui/typography";
import { formatNumber } from "@/shared/lib/format";

export function FaultReasonBars({ totals }: { totals: readonly ReasonTotal[] }): ReactNode {
  const { t } = useTranslation();
  if (totals.length === 0) return null;
  const reportCount = totals.reduce((sum, total) => sum + total.report_count, 0);

  return (
    <>
      <SectionTitle title={t("statistics.faultReasons")} />
      {totals.map(({ reason, report_count }) => (
        <View key={reason ?? "none"} accessible className="gap-1.5 py-2">
          <View className="flex-row items-end gap-2">
            <Typography className="flex-1">
              {reason ? t(`atms.faultReason.${reason}`) : t("statistics.noReason")}
            </Typography>
            <Typography weight="semibold" isTabular>
              {formatNumber(report_count)}
            </Typography>
          </View>
          <View className="h-1.5 rounded-full bg-divider">
            <View
              className="h-1.5 min-w-1.5 rounded-full bg-muted"
              style={{ width: `${(report_count / reportCount) * 100}%` }}
            />
          </View>
        </View>
      ))}
    </>
  );
}
