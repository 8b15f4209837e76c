import type { Params } from "@laafi/api-types";
import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/shared/components/ui/card";
import { RowText } from "@/shared/components/ui/list-row";
import { StateGlyph } from "@/shared/components/ui/state-glyph";

/** The three states, each with the range of scores that produces it. */
export function StateLegend({ params }: { params: Params }): ReactNode {
  const { t } = useTranslation();
  const { warn_threshold: warnThreshold, fault_threshold: faultThreshold } = params;

  function formatScoreRange(minimum: number, maximum: number): string {
    if (minimum === maximum) return t("settings.rules.score.exactly", { count: maximum });
    return t("settings.rules.score.between", { minimum, count: maximum });
  }

  const rows = [
    { state: "OK", range: formatScoreRange(0, warnThreshold - 1) },
    { state: "WARNING", range: formatScoreRange(warnThreshold, faultThreshold - 1) },
    { state: "ERROR", range: t("settings.rules.score.atLeast", { minimum: faultThreshold }) },
  ] as const;

  return (
    <Card className="px-5 py-1">
      {rows.map(({ state, range }, index) => (
        <View
          key={state}
          accessible
          className={clsx(
            "flex-row items-center gap-3.5 py-3.5",
            index > 0 && "border-t border-divider",
          )}
        >
          <StateGlyph state={state} size={36} />
          <RowText title={t(`atms.state.${state}`)} subtitle={range} />
        </View>
      ))}
    </Card>
  );
}
