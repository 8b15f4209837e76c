import type { FaultReason } from "@laafi/api-types";
import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import CreditCard from "lucide-react-native/icons/credit-card";
import Lock from "lucide-react-native/icons/lock";
import PowerOff from "lucide-react-native/icons/power-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FAULT_REASONS } from "@/features/atms/lib/fault-reasons";
import { Chip } from "@/shared/components/ui/chip";
import { Typography } from "@/shared/components/ui/typography";

import type { ReportFormValues } from "../lib/use-report-form";

const REASON_ICONS: Record<FaultReason, LucideIcon> = {
  no_cash: Banknote,
  network_error: WifiOff,
  screen_off: PowerOff,
  card_retained: CreditCard,
  access_closed: Lock,
};

export function FaultReasonChips({ control }: { control: Control<ReportFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "faultReason" }).field;
  return (
    <View role="radiogroup" aria-label={t("reports.reasonQuestion")}>
      <Typography variant="label" color="muted" className="px-1">
        {t("reports.reasonQuestion")}
      </Typography>
      <View className="flex-row flex-wrap gap-x-2">
        {FAULT_REASONS.map((reason) => (
          <Chip
            key={reason}
            role="radio"
            icon={REASON_ICONS[reason]}
            label={t(`atms.faultReason.${reason}`)}
            isSelected={value === reason}
            onPress={() => onChange(value === reason ? null : reason)}
          />
        ))}
      </View>
    </View>
  );
}
