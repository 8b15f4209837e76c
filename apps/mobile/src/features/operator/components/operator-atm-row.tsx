import type { OperatorAtm } from "@laafi/api-types";
import clsx from "clsx";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";

import { openAtmHistory } from "@/features/atms/lib/staff-navigation";
import { Button } from "@/shared/components/ui/button";
import { StateGlyph } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";

import { AtmStatusLines } from "./atm-status-lines";

/** In a narrower window, measured at the system text size, the button moves under the text. */
const MIN_INLINE_BUTTON_WIDTH = 350;

type OperatorAtmRowProps = {
  atm: OperatorAtm;
  bankName: string | undefined;
  onMarkServiced: (atm: OperatorAtm) => void;
};

export const OperatorAtmRow = memo(function OperatorAtmRow({
  atm,
  bankName,
  onMarkServiced,
}: OperatorAtmRowProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_BUTTON_WIDTH;

  return (
    <View className={clsx("border-b border-divider", !isStacked && "flex-row items-center gap-2")}>
      <Pressable
        role="button"
        onPress={() => openAtmHistory(atm.id)}
        className={clsx(
          "flex-row items-center gap-2.5 active:opacity-60",
          isStacked ? "pt-3" : "flex-1 py-3",
        )}
      >
        <StateGlyph state={atm.state} size={28} />
        <View className="flex-1 gap-0.5">
          <Typography weight="semibold" numberOfLines={3}>
            {atm.name}
          </Typography>
          {bankName ? <Typography variant="meta">{bankName}</Typography> : null}
          <AtmStatusLines atm={atm} />
        </View>
      </Pressable>
      <View className={isStacked ? "items-start pb-2 pl-[38px] pt-1" : undefined}>
        <Button
          isCompact
          variant={atm.state === "OK" ? "soft" : "primary"}
          label={t("operator.servicing.action")}
          accessibilityLabel={t("operator.servicing.actionFor", { name: atm.name })}
          onPress={() => onMarkServiced(atm)}
        />
      </View>
    </View>
  );
});
