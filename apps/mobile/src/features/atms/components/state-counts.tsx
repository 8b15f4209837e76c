import type { AtmState } from "@laafi/api-types";
import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/shared/components/ui/card";
import { StateGlyph } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";

import { STATES_WORST_FIRST } from "../lib/states";

export function StateCounts({ atms }: { atms: readonly { state: AtmState }[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="flex-row py-3.5">
      {STATES_WORST_FIRST.map((state, index) => (
        <View
          key={state}
          accessible
          className={clsx("flex-1 items-center border-divider", index > 0 && "border-l")}
        >
          <View className="flex-row items-center gap-2">
            <StateGlyph state={state} size={22} />
            <Typography variant="title" isTabular>
              {atms.filter((atm) => atm.state === state).length}
            </Typography>
          </View>
          <Typography variant="tab" weight="regular" color="muted" className="pt-0.5">
            {t(`atms.state.${state}`)}
          </Typography>
        </View>
      ))}
    </Card>
  );
}
