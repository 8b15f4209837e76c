import type { Atm } from "@laafi/api-types";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { openAtmDetail } from "@/features/atms/lib/navigation";
import { useRecommendation } from "@/features/atms/lib/use-recommendation";
import { Icon } from "@/shared/components/ui/icon";
import { StateGlyph } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";
import { formatDistance } from "@/shared/lib/format";

/** Measured from `atm` rather than from the user, so it also works without location. */
export function AlternativeRow({ atm }: { atm: Atm }): ReactNode {
  const { t } = useTranslation();
  const alternative = useRecommendation(atm);
  if (!alternative) return null;
  const distance = formatDistance(alternative.distanceMeters);
  return (
    <Pressable
      role="button"
      onPress={() => openAtmDetail(alternative.atm.id)}
      className="min-h-[52px] flex-row items-center gap-2 border-t border-divider py-3 active:opacity-60"
    >
      <StateGlyph state="OK" size={22} />
      <Typography variant="label" className="flex-1">
        {t("atmDetail.alternative.prefix")}{" "}
        <Typography variant="label" weight="semibold">
          {alternative.atm.name}
        </Typography>
        , {t("atmDetail.alternative.distance", { distance })}
      </Typography>
      <Icon icon={ChevronRight} color="muted" />
    </Pressable>
  );
}
