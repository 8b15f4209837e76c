import clsx from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SOFT_BACKGROUND_CLASSES, type Tone } from "./tone";
import { Typography } from "./typography";

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View className={clsx("rounded-full px-2.5 py-1", SOFT_BACKGROUND_CLASSES[tone])}>
      <Typography variant="tab" color={tone} numberOfLines={1}>
        {label}
      </Typography>
    </View>
  );
}
