import MessageSquare from "lucide-react-native/icons/message-square";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/shared/components/ui/empty-state";
import { PaginatedList } from "@/shared/components/ui/paginated-list";
import { useCursorQuery } from "@/shared/lib/api/use-cursor-query";

import { ReportRow } from "./report-row";
import { fetchReports, OPERATOR_KEY, refreshOperatorData } from "../services/operator-api";

type ReportHistoryProps = { bankId?: string; atmId?: string; header: ReactNode };

export function ReportHistory({ bankId, atmId, header }: ReportHistoryProps): ReactNode {
  const { t } = useTranslation();
  const query = useCursorQuery([...OPERATOR_KEY, "reports", { bankId, atmId }], (cursor) =>
    fetchReports({ bank_id: bankId, atm_id: atmId, cursor }),
  );

  return (
    <PaginatedList
      query={query}
      header={header}
      onRefresh={refreshOperatorData}
      renderItem={(report) => <ReportRow report={report} isAtmLinked={atmId === undefined} />}
      emptyState={<EmptyState icon={MessageSquare} message={t("operator.noReports")} />}
    />
  );
}
