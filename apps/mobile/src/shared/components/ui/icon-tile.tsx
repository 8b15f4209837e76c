import clsx from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import { SOFT_BACKGROUND_CLASSES, type Tone } from "./tone";

export function IconTile({ icon, tone = "primary" }: { icon: LucideIcon; tone?: Tone }): ReactNode {
  return (
    <View
      className={clsx(
        "h-12 w-12 items-center justify-center rounded-md",
        SOFT_BACKGROUND_CLASSES[tone],
      )}
    >
      <Icon icon={icon} color={tone} size={22} />
    </View>
  );
}
