import type { QueueReport } from "@laafi/api-types";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/shared/components/ui/badge";
import type { Tone } from "@/shared/components/ui/tone";

import { BlockButton } from "./block-button";
import { ReportExcerpt } from "./report-excerpt";
import { ReviewButton } from "./review-button";
import { UnblockButton } from "./unblock-button";

function listBadges(report: QueueReport, t: TFunction): { label: string; tone: Tone }[] {
  const { comment_visibility: visibility, flag_count, device_report_count } = report;
  const badges: [isShown: boolean, label: string, tone: Tone][] = [
    [visibility === "held", t("moderation.badges.held"), "warning"],
    [visibility === "hidden", t("moderation.badges.hidden"), "muted"],
    [flag_count > 0, t("moderation.badges.flags", { count: flag_count }), "error"],
    [report.voided_at !== null, t("moderation.badges.voided"), "muted"],
    [report.block_id !== null, t("moderation.badges.blocked"), "error"],
    [
      device_report_count > 1,
      t("moderation.badges.activity", { reportCount: device_report_count }),
      "muted",
    ],
  ];
  return badges.filter(([isShown]) => isShown).map(([, label, tone]) => ({ label, tone }));
}

export function QueueRow({ report }: { report: QueueReport }): ReactNode {
  const { t } = useTranslation();
  const badges = listBadges(report, t);
  const isReviewable = report.comment !== null && report.voided_at === null;
  const isVisible = report.comment_visibility === "visible";

  return (
    <View role="listitem" className="gap-2 border-b border-divider pb-2 pt-3.5">
      <ReportExcerpt report={report} />
      {badges.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {isReviewable && (
          <>
            {report.comment_visibility !== "hidden" && (
              <ReviewButton report={report} decision="hide" />
            )}
            {!isVisible && <ReviewButton report={report} decision="restore" />}
            {isVisible && report.flag_count > 0 && <ReviewButton report={report} decision="keep" />}
          </>
        )}
        {report.block_id !== null && (
          <UnblockButton blockId={report.block_id} subject={report.atm_name} />
        )}
        {report.block_id === null && report.has_device && <BlockButton report={report} />}
      </View>
    </View>
  );
}
