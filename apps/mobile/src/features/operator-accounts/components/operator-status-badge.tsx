import type { OperatorAccount } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/shared/components/ui/badge";

export function OperatorStatusBadge({ operator }: { operator: OperatorAccount }): ReactNode {
  const { t } = useTranslation();
  if (!operator.active) {
    return <Badge tone="muted" label={t("operatorAccounts.status.deactivated")} />;
  }
  if (operator.invitation_pending) {
    return <Badge tone="warning" label={t("operatorAccounts.status.invited")} />;
  }
  return <Badge tone="ok" label={t("operatorAccounts.status.active")} />;
}
