import clsx from "clsx";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { playHaptic } from "@/shared/lib/haptics";
import { FLOATING_SHADOW } from "@/shared/lib/theme/tokens";
import { useTheme } from "@/shared/lib/theme/use-theme";

import { Typography } from "./typography";

const BAR_HEIGHT = 68;
const BAR_MARGIN = 12;

/** The height that content keeps free at the bottom of a tab screen. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + BAR_HEIGHT + 2 * BAR_MARGIN;
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { palette } = useTheme();
  return (
    <View
      role="tablist"
      className="absolute flex-row self-center rounded-full border border-divider bg-surface px-2"
      style={[FLOATING_SHADOW, { height: BAR_HEIGHT, bottom: insets.bottom + BAR_MARGIN }]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        const color = isSelected ? palette.primary : palette.muted;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playHaptic("selection");
              navigation.navigate(route.name);
            }}
            className="min-w-[104px] items-center justify-center gap-0.5 px-2 active:opacity-70"
          >
            <View
              className={clsx(
                "h-8 w-14 items-center justify-center rounded-full",
                isSelected ? "bg-primary-soft" : "bg-surface",
              )}
            >
              {options?.tabBarIcon?.({ focused: isSelected, color, size: 22 })}
            </View>
            <Typography variant="tab" color={isSelected ? "foreground" : "muted"}>
              {options?.title}
            </Typography>
          </Pressable>
        );
      })}
    </View>
  );
}
