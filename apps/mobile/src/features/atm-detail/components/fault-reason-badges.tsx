import type { AtmDetail } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/shared/components/ui/badge";

import { useExpiryCutoff } from "../lib/use-expiry-cutoff";

type FaultReasonBadgesProps = { reasons: AtmDetail["fault_reasons"]; servicedAt: string | null };

export function FaultReasonBadges({ reasons, servicedAt }: FaultReasonBadgesProps): ReactNode {
  const { t } = useTranslation();
  const cutoff = Math.max(useExpiryCutoff(), servicedAt ? Date.parse(servicedAt) : 0);
  const countedReasons = reasons.filter((entry) => Date.parse(entry.last_reported_at) > cutoff);
  if (countedReasons.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {countedReasons.map(({ reason, count }) => (
        <Badge
          key={reason}
          tone="muted"
          label={t("atmDetail.faultReason", { count, reason: t(`atms.faultReason.${reason}`) })}
        />
      ))}
    </View>
  );
}
