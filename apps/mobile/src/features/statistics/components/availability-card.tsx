import type { DayAvailability } from "@laafi/api-types";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { Card } from "@/shared/components/ui/card";
import { ListRow } from "@/shared/components/ui/list-row";
import { Sheet } from "@/shared/components/ui/sheet";
import { Typography } from "@/shared/components/ui/typography";
import { sortByKey } from "@/shared/lib/sort";

import { AvailabilityChart } from "./availability-chart";
import { formatAvailability, formatDay, selectMeasuredDays } from "../lib/availability";

export function AvailabilityCard({ days }: { days: readonly DayAvailability[] }): ReactNode {
  const { t } = useTranslation();
  const [isTableOpen, setIsTableOpen] = useState(false);
  const measuredDays = selectMeasuredDays(days);
  const [lowestDay] = sortByKey(measuredDays, (day) => day.availability);
  const summary =
    lowestDay && lowestDay.availability < 1
      ? t("statistics.chart.lowestDay", {
          date: formatDay(lowestDay.date),
          percent: formatAvailability(lowestDay.availability),
        })
      : t("statistics.chart.noOutage");

  return (
    <Card className="px-4 pb-1 pt-4">
      <View className="pb-3">
        <Typography role="heading" weight="semibold">
          {t("statistics.chart.title")}
        </Typography>
        <Typography variant="label" color="muted">
          {summary}
        </Typography>
      </View>
      <AvailabilityChart days={days} description={t("statistics.chart.description", { summary })} />
      <Button
        isCompact
        variant="text"
        label={t("statistics.chart.showValues")}
        onPress={() => setIsTableOpen(true)}
      />
      {isTableOpen && (
        <Sheet
          title={t("statistics.chart.title")}
          closeLabel={t("common.close")}
          onClose={() => setIsTableOpen(false)}
        >
          {[...measuredDays].reverse().map(({ date, availability }) => (
            <ListRow key={date} title={formatDay(date)} value={formatAvailability(availability)} />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
