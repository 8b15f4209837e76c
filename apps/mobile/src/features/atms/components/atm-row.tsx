import type { Atm, Bank } from "@laafi/api-types";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge } from "@/shared/components/ui/badge";
import { STATE_STYLES } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";
import { formatDistance } from "@/shared/lib/format";

import { BankAvatar } from "./bank-avatar";
import { EvidenceLine } from "./evidence-line";

type AtmRowProps = {
  atm: Atm;
  bank: Bank | undefined;
  distanceMeters?: number;
  onPress: (atmId: string) => void;
  /** Buttons under the row, above its divider. */
  actions?: ReactNode;
};

export const AtmRow = memo(function AtmRow(props: AtmRowProps) {
  const { atm, bank, distanceMeters, onPress, actions } = props;
  const { t } = useTranslation();
  return (
    <View className="border-b border-divider">
      <Pressable
        role="button"
        onPress={() => onPress(atm.id)}
        className="flex-row items-center gap-3.5 py-3 active:opacity-60"
      >
        <BankAvatar shortName={bank?.short_name} state={atm.state} />
        <View className="flex-1">
          <View className="flex-row gap-2">
            <Typography weight="semibold" numberOfLines={2} className="flex-1">
              {atm.name}
            </Typography>
            {distanceMeters !== undefined && (
              <Typography variant="button" isTabular className="pt-px">
                {formatDistance(distanceMeters)}
              </Typography>
            )}
          </View>
          <View className="flex-row items-center gap-1.5">
            <View className="flex-1">
              <Typography variant="label" color="muted" numberOfLines={1}>
                {bank?.name}
              </Typography>
              <EvidenceLine atm={atm} />
            </View>
            <Badge label={t(`atms.state.${atm.state}`)} tone={STATE_STYLES[atm.state].tone} />
          </View>
        </View>
      </Pressable>
      {actions}
    </View>
  );
});
