import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The bar at the bottom of a screen that holds its main action, within reach of a thumb. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-divider bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className="gap-2 px-5 py-3">{children}</View>
    </View>
  );
}
