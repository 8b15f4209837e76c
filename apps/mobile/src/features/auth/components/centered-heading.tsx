import type { ReactNode } from "react";
import { View } from "react-native";

import { Typography } from "@/shared/components/ui/typography";

type CenteredHeadingProps = { graphic: ReactNode; title: string; subtitle: string };

export function CenteredHeading({ graphic, title, subtitle }: CenteredHeadingProps): ReactNode {
  return (
    <View aria-live="polite" className="gap-2 pb-8 pt-4">
      <View className="items-center pb-3">{graphic}</View>
      <Typography role="heading" variant="title" className="text-center">
        {title}
      </Typography>
      <Typography variant="label" color="muted" className="text-center">
        {subtitle}
      </Typography>
    </View>
  );
}
