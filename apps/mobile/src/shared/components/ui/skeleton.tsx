import clsx from "clsx";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={clsx("bg-divider", className)} />;
}

/** Pulses its SkeletonBlocks together, and reads as one "Loading" element. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.9);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      <Animated.View style={pulseStyle}>{children}</Animated.View>
    </View>
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3.5 border-b border-divider py-4">
          <SkeletonBlock className="h-12 w-12 rounded-md" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-3.5 w-3/4 rounded-full" />
            <SkeletonBlock className="h-3 w-1/2 rounded-full" />
          </View>
          <SkeletonBlock className="h-6 w-14 rounded-full" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
