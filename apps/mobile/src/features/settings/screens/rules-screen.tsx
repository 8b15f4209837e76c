import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useParams } from "@/features/atms/lib/use-atm-data";
import { QueryContent } from "@/shared/components/ui/query-content";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";
import { formatDuration } from "@/shared/lib/format";
import { MINUTE_MS } from "@/shared/lib/time";
import { useRefreshControl } from "@/shared/lib/use-refresh-control";

import { RuleRow } from "../components/rule-row";
import { StateLegend } from "../components/state-legend";

export function RulesScreen(): ReactNode {
  const { t } = useTranslation();
  const paramsQuery = useParams();
  const refreshControl = useRefreshControl(paramsQuery.refetch);

  return (
    <ScrollScreen title={t("settings.rules.title")} refreshControl={refreshControl}>
      <QueryContent query={paramsQuery}>
        {(params) => (
          <>
            <StateLegend params={params} />
            <RuleRow rule="decay" value={t("format.hours", { value: params.decay_hours })} />
            <RuleRow rule="expiry" value={t("format.hours", { value: params.expiry_hours })} />
            {params.cooldown_minutes > 0 && (
              <RuleRow
                rule="cooldown"
                value={formatDuration(params.cooldown_minutes * MINUTE_MS)}
              />
            )}
            <RuleRow rule="working" value="−1" />
            <RuleRow rule="servicing" />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
