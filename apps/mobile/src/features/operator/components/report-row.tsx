import type { OperatorReport } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { openAtmHistory } from "@/features/atms/lib/staff-navigation";
import { STATE_STYLES, StateGlyph } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";
import { formatCalendarTime } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";
import { joinDetails } from "@/shared/lib/text";

type ReportRowProps = {
  report: OperatorReport;
  /** Names the report's ATM, and opens it on a press. */
  isAtmLinked: boolean;
};

export function ReportRow({ report, isAtmLinked }: ReportRowProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const state = report.kind === "fault" ? "ERROR" : "OK";
  const reason = report.fault_reason && t(`atms.faultReason.${report.fault_reason}`);

  const content = (
    <View className="flex-row gap-2.5 border-b border-divider py-3">
      <StateGlyph state={state} size={22} />
      <View className="flex-1 gap-0.5">
        {isAtmLinked && <Typography weight="semibold">{report.atm_name}</Typography>}
        <Typography
          variant={isAtmLinked ? "label" : "body"}
          weight="semibold"
          color={STATE_STYLES[state].tone}
        >
          {joinDetails([t(`atms.reportKind.${report.kind}`), reason])}
        </Typography>
        {report.comment ? <Typography>{report.comment}</Typography> : null}
        <Typography variant="meta" color="muted">
          {t("operator.reportedAt", {
            time: formatCalendarTime(Date.parse(report.created_at), now),
          })}
        </Typography>
      </View>
    </View>
  );

  if (!isAtmLinked) return <View accessible>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => openAtmHistory(report.atm_id)}
      className="active:opacity-60"
    >
      {content}
    </Pressable>
  );
}
