import type { Statistics } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/shared/components/ui/card";
import { Typography } from "@/shared/components/ui/typography";
import { formatDuration, formatNumber } from "@/shared/lib/format";
import { SECOND_MS } from "@/shared/lib/time";

import { formatAvailability } from "../lib/availability";

function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible className="flex-1 items-center gap-0.5 px-2 py-3.5">
      <Typography variant="title" isTabular className="text-center">
        {value}
      </Typography>
      <Typography variant="chip" weight="regular" color="muted" className="text-center">
        {label}
      </Typography>
    </View>
  );
}

type KeyFiguresProps = { statistics: Statistics; availability: number };

export function KeyFigures({ statistics, availability }: KeyFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { outage_count: outageCount, median_servicing_seconds: medianSeconds } = statistics;

  return (
    <Card>
      <View className="mx-4 flex-row border-b border-divider">
        <Figure value={formatAvailability(availability)} label={t("statistics.availability")} />
      </View>
      <View className="flex-row">
        <Figure
          value={formatNumber(outageCount)}
          label={t("statistics.outages", { count: outageCount })}
        />
        <View className="my-3.5 w-px bg-divider" />
        {medianSeconds === null ? (
          <Figure value="–" label={t("statistics.noServicing")} />
        ) : (
          <Figure
            value={formatDuration(medianSeconds * SECOND_MS)}
            label={t("statistics.medianServicing")}
          />
        )}
      </View>
    </Card>
  );
}
