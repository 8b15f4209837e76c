import type { AtmDetail } from "@laafi/api-types";
import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { STATE_STYLES } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";
import { formatClockTime, formatDuration } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";
import { MINUTE_MS } from "@/shared/lib/time";

import { getHourlyStates, getStateDurations } from "../lib/timeline";

/** Height repeats what colour says. */
const BAR_HEIGHT_CLASSES = { OK: "h-5", WARNING: "h-3.5", ERROR: "h-2" };
const MAX_CURRENT_AGE_MS = 10 * MINUTE_MS;

export function Timeline({ detail }: { detail: AtmDetail }): ReactNode {
  const { t } = useTranslation();
  const windowEnd = Date.parse(detail.computed_at);
  const isCurrent = useServerNow() - windowEnd < MAX_CURRENT_AGE_MS;
  const barStates = [...getHourlyStates(detail.timeline, windowEnd), detail.state];
  const durations = getStateDurations(detail.timeline, windowEnd)
    .map(({ state, durationMs }) => `${t(`atms.state.${state}`)} ${formatDuration(durationMs)}`)
    .join(", ")
    .toLowerCase();

  return (
    <View
      accessible
      role="img"
      aria-label={t("atmDetail.timeline.summary", { durations })}
      className="gap-1"
    >
      <View className="h-5 flex-row items-end gap-[3px]">
        {barStates.map((state, index) => (
          <View
            key={index}
            className={clsx(
              "flex-1 rounded-full",
              BAR_HEIGHT_CLASSES[state],
              STATE_STYLES[state].fillClass,
            )}
          />
        ))}
      </View>
      <View className="flex-row justify-between">
        <Typography variant="tab" weight="regular" color="muted">
          {isCurrent ? t("atmDetail.timeline.start") : t("atmDetail.timeline.staleStart")}
        </Typography>
        <Typography variant="tab" weight="regular" color="muted">
          {isCurrent ? t("atmDetail.timeline.end") : formatClockTime(windowEnd)}
        </Typography>
      </View>
    </View>
  );
}
