import type { AtmDetail, AtmState } from "@laafi/api-types";
import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MAX_CURRENT_AGE_MS } from "@/features/atms/lib/use-stale-since";
import { STATE_STYLES } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";
import { formatClockTime, formatDuration } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";

import { getHourlyStates, getStateDurations } from "../lib/timeline";

/** Height repeats what colour says. */
const BAR_HEIGHT_CLASSES = { OK: "h-5", WARNING: "h-3.5", ERROR: "h-2" };

/** A live update changes `currentState` before `detail` is fetched again. */
type TimelineProps = { detail: AtmDetail; currentState: AtmState };

export function Timeline({ detail, currentState }: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const windowEnd = Date.parse(detail.computed_at);
  const isCurrent = useServerNow() - windowEnd < MAX_CURRENT_AGE_MS;
  const lastState = isCurrent ? currentState : detail.state;
  const barStates = [...getHourlyStates(detail.timeline, windowEnd), lastState];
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
