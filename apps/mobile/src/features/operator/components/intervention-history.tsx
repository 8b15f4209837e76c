import Wrench from "lucide-react-native/icons/wrench";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/shared/components/ui/empty-state";
import { ListRow } from "@/shared/components/ui/list-row";
import { PaginatedList } from "@/shared/components/ui/paginated-list";
import { useCursorQuery } from "@/shared/lib/api/use-cursor-query";
import { formatCalendarTime } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";

import { fetchInterventions, OPERATOR_KEY, refreshOperatorData } from "../services/operator-api";

type InterventionHistoryProps = { atmId: string; header: ReactNode };

export function InterventionHistory({ atmId, header }: InterventionHistoryProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const query = useCursorQuery([...OPERATOR_KEY, "interventions", atmId], (cursor) =>
    fetchInterventions({ atm_id: atmId, cursor }),
  );

  return (
    <PaginatedList
      query={query}
      header={header}
      onRefresh={refreshOperatorData}
      renderItem={({ created_at, operator_email }) => (
        <ListRow
          icon={Wrench}
          title={t("operator.servicedAt", {
            time: formatCalendarTime(Date.parse(created_at), now),
          })}
          subtitle={operator_email ?? undefined}
        />
      )}
      emptyState={<EmptyState icon={Wrench} message={t("operator.noInterventions")} />}
    />
  );
}
