import type { ReactNode } from "react";
import { View } from "react-native";

import { SkeletonBlock, SkeletonGroup } from "@/shared/components/ui/skeleton";
import { Typography } from "@/shared/components/ui/typography";

/** As high as RecommendedAtm, so that the map does not shift when the recommendation arrives. */
export function CardSkeleton({ title }: { title: string }): ReactNode {
  return (
    <View className="gap-2 p-4">
      <Typography variant="tab" color="muted">
        {title}
      </Typography>
      <SkeletonGroup>
        <View className="h-14 flex-row items-center gap-3.5">
          <SkeletonBlock className="h-12 w-12 rounded-md" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-3.5 w-3/4 rounded-full" />
            <SkeletonBlock className="h-3 w-1/2 rounded-full" />
          </View>
          <SkeletonBlock className="h-12 w-12 rounded-full" />
        </View>
      </SkeletonGroup>
    </View>
  );
}
