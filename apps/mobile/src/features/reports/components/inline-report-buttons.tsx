import type { ReportKind } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useStaleCause } from "@/features/atms/lib/use-atm-data";
import { Button } from "@/shared/components/ui/button";

import { useIsCooldownActive } from "../lib/cooldown";
import { REPORT_ACTIONS } from "../lib/report-actions";

type InlineReportButtonsProps = { atmName: string; onPress: (kind: ReportKind) => void };

/** The report buttons of one row in a list. Renders nothing while reporting is disabled. */
export function InlineReportButtons({ atmName, onPress }: InlineReportButtonsProps): ReactNode {
  const { t } = useTranslation();
  const staleCause = useStaleCause();
  if (useIsCooldownActive() || staleCause) return null;
  return (
    <View className="-mx-3.5 -mt-3 flex-row flex-wrap justify-end">
      {REPORT_ACTIONS.map(({ kind }) => (
        <Button
          key={kind}
          isCompact
          variant="text"
          label={t(`reports.action.${kind}`)}
          accessibilityLabel={`${t(`reports.action.${kind}`)}, ${atmName}`}
          onPress={() => onPress(kind)}
        />
      ))}
    </View>
  );
}
