import type { OperatorAccount } from "@laafi/api-types";
import clsx from "clsx";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { BankAvatar } from "@/features/atms/components/bank-avatar";
import { Icon } from "@/shared/components/ui/icon";
import { ROW_CLASSES } from "@/shared/components/ui/list-row";
import { Typography } from "@/shared/components/ui/typography";

import { OperatorStatusBadge } from "./operator-status-badge";

export function OperatorRow({ operator }: { operator: OperatorAccount }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/admin/operators/${operator.id}`)}
      className={clsx(ROW_CLASSES, "active:opacity-60")}
    >
      <BankAvatar shortName={operator.bank.short_name} />
      <View className="flex-1 gap-0.5">
        <Typography weight="semibold" numberOfLines={2}>
          {operator.email}
        </Typography>
        <View className="flex-row items-center gap-2">
          <Typography variant="label" color="muted" numberOfLines={1} className="shrink">
            {operator.bank.name}
          </Typography>
          <OperatorStatusBadge operator={operator} />
        </View>
      </View>
      <Icon icon={ChevronRight} color="muted" />
    </Pressable>
  );
}
