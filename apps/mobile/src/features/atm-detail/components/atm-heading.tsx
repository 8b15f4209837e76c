import type { Atm } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MapsAppButton } from "@/features/atms/components/maps-app-button";
import { useBanksById } from "@/features/atms/lib/use-atm-data";
import { Typography } from "@/shared/components/ui/typography";
import { formatDistance } from "@/shared/lib/format";
import { getDistanceMeters } from "@/shared/lib/geo";
import { useLocation } from "@/shared/lib/location";
import { joinDetails } from "@/shared/lib/text";

/** At title size, a longer name pushes the state off a small screen. */
const MAX_TITLE_LENGTH = 40;

export function AtmHeading({ atm }: { atm: Atm }): ReactNode {
  useTranslation();
  const bank = useBanksById().get(atm.bank_id);
  const position = useLocation((location) => location.position);
  const distance = position && formatDistance(getDistanceMeters(position, atm));
  return (
    <View className="flex-row gap-3">
      <View className="flex-1 gap-0.5">
        <Typography
          role="heading"
          variant={atm.name.length > MAX_TITLE_LENGTH ? "section" : "title"}
        >
          {atm.name}
        </Typography>
        <Typography variant="label" color="muted">
          {joinDetails([bank?.name, distance, atm.note])}
        </Typography>
      </View>
      <MapsAppButton atm={atm} />
    </View>
  );
}
