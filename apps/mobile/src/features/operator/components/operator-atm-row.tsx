import type { OperatorAtm } from "@laafi/api-types";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";

import { openAtmHistory } from "@/features/atms/lib/staff-navigation";
import { Button } from "@/shared/components/ui/button";
import { StateGlyph } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";

import { AtmStatusLines } from "./atm-status-lines";

/** With less room beside the button, the button wraps under the summary. */
const MIN_SUMMARY_WIDTH = 184;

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
  const { fontScale } = useWindowDimensions();

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 border-b border-divider py-2">
      <Pressable
        role="button"
        onPress={() => openAtmHistory(atm.id)}
        className="min-h-12 shrink grow flex-row items-center gap-2.5 py-1 active:opacity-60"
        style={{ flexBasis: MIN_SUMMARY_WIDTH * fontScale }}
      >
        <StateGlyph state={atm.state} size={28} />
        <View className="flex-1 gap-0.5">
          <Typography weight="semibold">{atm.name}</Typography>
          {bankName ? <Typography variant="meta">{bankName}</Typography> : null}
          <AtmStatusLines atm={atm} />
        </View>
      </Pressable>
      <Button
        isCompact
        variant={atm.state === "OK" ? "soft" : "primary"}
        label={t("operator.servicing.action")}
        accessibilityLabel={t("operator.servicing.actionFor", { name: atm.name })}
        onPress={() => onMarkServiced(atm)}
      />
    </View>
  );
});
