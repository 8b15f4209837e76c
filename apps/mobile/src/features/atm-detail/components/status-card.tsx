import type { Atm, AtmDetail } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EvidenceLine } from "@/features/atms/components/evidence-line";
import { getLatestEvent } from "@/features/atms/lib/evidence";
import { Badge } from "@/shared/components/ui/badge";
import { Card } from "@/shared/components/ui/card";
import { SkeletonBlock, SkeletonGroup } from "@/shared/components/ui/skeleton";
import { STATE_STYLES, StateGlyph } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";
import { formatAge } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";

import { AlternativeRow } from "./alternative-row";
import { Timeline } from "./timeline";

type StatusCardProps = { atm: Atm; detail: AtmDetail | undefined; isDetailLoading: boolean };

export function StatusCard({ atm, detail, isDetailLoading }: StatusCardProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  // After a servicing, the evidence line no longer gives the time of the last report.
  const isServicingLatest = getLatestEvent(atm, now)?.kind === "serviced";
  const faultReasons = detail?.fault_reasons ?? [];

  return (
    <Card className="px-[18px]">
      <View className="gap-3 py-4">
        <View accessible className="flex-row items-center gap-3">
          <StateGlyph state={atm.state} size={44} />
          <View className="flex-1">
            <Typography variant="section" color={STATE_STYLES[atm.state].tone}>
              {t(`atms.state.${atm.state}`)}
            </Typography>
            <Typography variant="label" color="muted">
              {t("atmDetail.activeFaults", { count: atm.score })}
            </Typography>
            <EvidenceLine atm={atm} />
            {isServicingLatest && atm.last_report_at !== null && (
              <Typography variant="label" color="muted">
                {t("atmDetail.lastReport", { age: formatAge(atm.last_report_at, now) })}
              </Typography>
            )}
          </View>
        </View>
        {faultReasons.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {faultReasons.map(({ reason, count }) => (
              <Badge
                key={reason}
                tone="muted"
                label={t("atmDetail.faultReason", {
                  count,
                  reason: t(`atms.faultReason.${reason}`),
                })}
              />
            ))}
          </View>
        )}
        {detail && <Timeline detail={detail} />}
        {isDetailLoading && (
          <SkeletonGroup>
            <SkeletonBlock className="h-10 rounded-sm" />
          </SkeletonGroup>
        )}
      </View>
      {atm.state !== "OK" && <AlternativeRow atm={atm} />}
    </Card>
  );
}
