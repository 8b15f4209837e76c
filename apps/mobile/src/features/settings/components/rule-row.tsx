import Check from "lucide-react-native/icons/check";
import Hourglass from "lucide-react-native/icons/hourglass";
import Timer from "lucide-react-native/icons/timer";
import TrendingDown from "lucide-react-native/icons/trending-down";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "@/shared/components/ui/icon-tile";
import { ROW_CLASSES, RowText } from "@/shared/components/ui/list-row";
import { Typography } from "@/shared/components/ui/typography";

const RULE_ICONS = {
  decay: TrendingDown,
  expiry: Hourglass,
  cooldown: Timer,
  working: Check,
  servicing: Wrench,
};

type RuleRowProps = { rule: keyof typeof RULE_ICONS; value?: string };

export function RuleRow({ rule, value }: RuleRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className={ROW_CLASSES}>
      <IconTile icon={RULE_ICONS[rule]} />
      <RowText
        title={t(`settings.rules.${rule}.title`)}
        subtitle={t(`settings.rules.${rule}.subtitle`)}
      />
      {value ? (
        <Typography weight="bold" isTabular>
          {value}
        </Typography>
      ) : null}
    </View>
  );
}
