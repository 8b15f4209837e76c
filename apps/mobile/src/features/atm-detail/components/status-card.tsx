import type { Atm, AtmDetail } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EvidenceLine } from "@/features/atms/components/evidence-line";
import { getLatestEvent } from "@/features/atms/lib/evidence";
import { Card } from "@/shared/components/ui/card";
import { SkeletonBlock, SkeletonGroup } from "@/shared/components/ui/skeleton";
import { STATE_STYLES, StateGlyph } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";
import { formatAge } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";

import { AlternativeRow } from "./alternative-row";
import { FaultReasonBadges } from "./fault-reason-badges";
import { Timeline } from "./timeline";

type StatusCardProps = { atm: Atm; detail: AtmDetail | undefined; isDetailLoading: boolean };

export function StatusCard({ atm, detail, isDetailLoading }: StatusCardProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  // After a servicing, the evidence line no longer gives the time of the last report.
  const isServicingLatest = getLatestEvent(atm, now)?.kind === "serviced";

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
        {detail && (
          <FaultReasonBadges reasons={detail.fault_reasons} servicedAt={atm.last_reset_at} />
        )}
        {detail && <Timeline detail={detail} currentState={atm.state} />}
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
