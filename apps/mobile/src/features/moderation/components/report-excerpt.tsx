import type { ReportSummary } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowText } from "@/shared/components/ui/list-row";
import { StateGlyph } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";
import { formatAge } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";

export function ReportExcerpt({ report }: { report: ReportSummary }): ReactNode {
  const { t } = useTranslation();
  const age = formatAge(report.created_at, useServerNow());
  const label = report.fault_reason
    ? t(`atms.faultReason.${report.fault_reason}`)
    : t(`atms.reportKind.${report.kind}`);

  return (
    <View accessible className="gap-2">
      <View className="flex-row items-center gap-3">
        <StateGlyph state={report.kind === "fault" ? "ERROR" : "OK"} size={28} />
        <RowText title={report.atm_name} subtitle={`${label} · ${age}`} />
      </View>
      {report.comment ? <Typography>{report.comment}</Typography> : null}
    </View>
  );
}
