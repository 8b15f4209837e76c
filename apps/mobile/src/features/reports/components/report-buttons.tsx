import type { ReportKind } from "@laafi/api-types";
import type { LucideIcon } from "lucide-react-native";
import ServerCrash from "lucide-react-native/icons/server-crash";
import Timer from "lucide-react-native/icons/timer";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useStaleCause } from "@/features/atms/lib/use-atm-data";
import { Button } from "@/shared/components/ui/button";
import { Icon } from "@/shared/components/ui/icon";
import { Typography } from "@/shared/components/ui/typography";
import { formatCountdown } from "@/shared/lib/format";

import { useCooldownSeconds, useIsCooldownActive } from "../lib/cooldown";
import { REPORT_ACTIONS } from "../lib/report-actions";

function DisabledReason({ icon, message }: { icon: LucideIcon; message: string }): ReactNode {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={icon} color="muted" size={16} />
      <Typography variant="chip" color="muted" isTabular className="shrink">
        {message}
      </Typography>
    </View>
  );
}

function Countdown(): ReactNode {
  const { t } = useTranslation();
  const countdown = formatCountdown(useCooldownSeconds());
  return <DisabledReason icon={Timer} message={t("reports.countdown", { countdown })} />;
}

export function ReportButtons({ onPress }: { onPress: (kind: ReportKind) => void }): ReactNode {
  const { t } = useTranslation();
  const staleCause = useStaleCause();
  const isCooldownActive = useIsCooldownActive();
  const isDisabled = isCooldownActive || staleCause !== null;
  return (
    <>
      {isCooldownActive && <Countdown />}
      {staleCause && !isCooldownActive && (
        <DisabledReason
          icon={staleCause === "offline" ? WifiOff : ServerCrash}
          message={t(`reports.disabled.${staleCause}`)}
        />
      )}
      {REPORT_ACTIONS.map(({ kind, variant, icon }) => (
        <Button
          key={kind}
          variant={variant}
          icon={icon}
          label={t(`reports.action.${kind}`)}
          isDisabled={isDisabled}
          onPress={() => onPress(kind)}
        />
      ))}
    </>
  );
}
