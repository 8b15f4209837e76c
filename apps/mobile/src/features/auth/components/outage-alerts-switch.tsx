import { useMutation } from "@tanstack/react-query";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, Switch, View } from "react-native";

import { Icon } from "@/shared/components/ui/icon";
import { ROW_CLASSES, RowText } from "@/shared/components/ui/list-row";
import { playHaptic } from "@/shared/lib/haptics";
import { useTheme } from "@/shared/lib/theme/use-theme";
import { showErrorToast } from "@/shared/lib/toast";

import { updateAccount } from "../services/account";

export function OutageAlertsSwitch({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const mutation = useMutation({
    mutationFn: (value: boolean) => updateAccount({ outage_alerts_enabled: value }),
    onMutate: () => playHaptic("selection"),
    onError: showErrorToast,
  });
  const isChecked = mutation.isPending ? mutation.variables : isEnabled;

  // The whole row is the control, because a native Switch is smaller than a touch target.
  return (
    <Pressable
      role="switch"
      aria-label={t("auth.account.outageAlerts")}
      accessibilityHint={t("auth.account.outageAlertsHint")}
      aria-checked={isChecked}
      disabled={mutation.isPending}
      onPress={() => mutation.mutate(!isChecked)}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      <Icon icon={Bell} />
      <RowText
        title={t("auth.account.outageAlerts")}
        subtitle={t("auth.account.outageAlertsHint")}
      />
      <View aria-hidden pointerEvents="none">
        <Switch
          value={isChecked}
          trackColor={{ true: palette.primary, false: palette.muted }}
          thumbColor={palette["on-fill"]}
        />
      </View>
    </Pressable>
  );
}
