import clsx from "clsx";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "./icon";
import { SOFT_BACKGROUND_CLASSES, type Tone } from "./tone";
import { Typography } from "./typography";

type BannerProps = { icon: LucideIcon; message: string; tone: Tone; onPress?: () => unknown };

export function Banner({ icon, message, tone, onPress }: BannerProps): ReactNode {
  const className = clsx(
    "flex-row items-center gap-3 rounded-md px-4 py-2.5",
    SOFT_BACKGROUND_CLASSES[tone],
  );
  const content = (
    <>
      <Icon icon={icon} color={tone} size={18} />
      <Typography variant="chip" color={tone} className="flex-1">
        {message}
      </Typography>
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-live="polite" className={className}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(className, "min-h-12 active:opacity-70")}
    >
      {content}
      <Icon icon={ChevronRight} color={tone} size={18} />
    </Pressable>
  );
}
