import type { Atm } from "@laafi/api-types";
import Share2 from "lucide-react-native/icons/share-2";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { toggleFavorite, useFavorites } from "@/features/atms/lib/use-filters";
import { useStaleSince } from "@/features/atms/lib/use-stale-since";
import { IconButton } from "@/shared/components/ui/icon-button";
import { playHaptic } from "@/shared/lib/haptics";
import { getServerNow } from "@/shared/lib/server-clock";

import { shareAtm } from "../lib/share-atm";

export function HeaderActions({ atm }: { atm: Atm }): ReactNode {
  const { t } = useTranslation();
  const isFavorite = useFavorites((favorites) => favorites.atmIds.includes(atm.id));
  const staleSince = useStaleSince();
  return (
    <>
      <IconButton
        icon={Share2}
        label={t("atmDetail.share")}
        onPress={() => shareAtm(atm, staleSince ?? getServerNow())}
      />
      <IconButton
        icon={Star}
        label={isFavorite ? t("atmDetail.removeFavorite") : t("atmDetail.addFavorite")}
        isSelected={isFavorite}
        onPress={() => {
          playHaptic("selection");
          toggleFavorite(atm.id);
        }}
      />
    </>
  );
}
