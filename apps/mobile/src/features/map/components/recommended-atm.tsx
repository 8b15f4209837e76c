import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { BankAvatar } from "@/features/atms/components/bank-avatar";
import { EvidenceLine } from "@/features/atms/components/evidence-line";
import { MapsAppButton } from "@/features/atms/components/maps-app-button";
import { openAtmDetail } from "@/features/atms/lib/navigation";
import type { Recommendation } from "@/features/atms/lib/recommendation";
import { useBanksById } from "@/features/atms/lib/use-atm-data";
import { useIsNarrowScreen } from "@/features/atms/lib/use-is-narrow-screen";
import { useStaleSince } from "@/features/atms/lib/use-stale-since";
import { StateGlyph } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";
import { formatCalendarTime, formatDistance } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";
import { joinDetails } from "@/shared/lib/text";

export function RecommendedAtm({ atm, distanceMeters }: Recommendation): ReactNode {
  const { t } = useTranslation();
  const bank = useBanksById().get(atm.bank_id);
  const staleSince = useStaleSince();
  const isNarrow = useIsNarrowScreen();
  const now = useServerNow();

  return (
    <View className={isNarrow ? "gap-1 p-3" : "gap-2 p-4"}>
      <Typography role="heading" variant="tab" color="muted">
        {staleSince
          ? t("map.card.recommendedAt", { time: formatCalendarTime(staleSince, now) })
          : t("map.card.recommended")}
      </Typography>
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          onPress={() => openAtmDetail(atm.id)}
          className="flex-1 flex-row items-center gap-3.5 active:opacity-60"
        >
          {!isNarrow && <BankAvatar shortName={bank?.short_name} state={atm.state} />}
          <View className="flex-1">
            <Typography variant="button" numberOfLines={2}>
              {atm.name}
            </Typography>
            <View className="flex-row items-center gap-1.5">
              {isNarrow && <StateGlyph state={atm.state} size={16} />}
              <Typography
                variant="chip"
                weight="regular"
                color="muted"
                isTabular
                className="shrink"
              >
                {joinDetails([t(`atms.state.${atm.state}`), formatDistance(distanceMeters)])}
              </Typography>
            </View>
            <EvidenceLine atm={atm} variant="chip" />
          </View>
        </Pressable>
        <MapsAppButton atm={atm} />
      </View>
    </View>
  );
}
