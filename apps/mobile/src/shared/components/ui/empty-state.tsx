import clsx from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "./button";
import { Icon } from "./icon";
import { SOFT_BACKGROUND_CLASSES, type Tone } from "./tone";
import { Typography } from "./typography";

type EmptyStateProps = {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown; isLoading?: boolean };
};

export function EmptyState({ icon, message, tone = "muted", action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-4 px-5 py-8">
      <View
        className={clsx(
          "h-16 w-16 items-center justify-center rounded-lg",
          SOFT_BACKGROUND_CLASSES[tone],
        )}
      >
        <Icon icon={icon} color={tone} size={28} />
      </View>
      <Typography aria-live="polite" weight="semibold" className="max-w-full text-center">
        {message}
      </Typography>
      {action && (
        <View className="max-w-full">
          <Button variant="soft" {...action} />
        </View>
      )}
    </View>
  );
}
