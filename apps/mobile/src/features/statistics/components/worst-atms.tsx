import type { Statistics } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { openAtmHistory } from "@/features/atms/lib/staff-navigation";
import { ListRow } from "@/shared/components/ui/list-row";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { formatDuration } from "@/shared/lib/format";
import { joinDetails } from "@/shared/lib/text";
import { SECOND_MS } from "@/shared/lib/time";

export function WorstAtms({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useTranslation();
  if (statistics.worst_atms.length === 0) return null;

  return (
    <>
      <SectionTitle title={t("statistics.worstAtms")} />
      {statistics.worst_atms.map((atm) => (
        <ListRow
          key={atm.id}
          title={atm.name}
          subtitle={joinDetails([
            statistics.bank ? null : atm.bank_name,
            t("statistics.outageTotal", {
              count: atm.outage_count,
              duration: formatDuration(atm.outage_seconds * SECOND_MS),
            }),
          ])}
          onPress={() => openAtmHistory(atm.id)}
        />
      ))}
    </>
  );
}
