import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FLOATING_SHADOW } from "@/shared/lib/theme/tokens";
import { SECOND_MS } from "@/shared/lib/time";
import { hideToast, useToast } from "@/shared/lib/toast";

import { StateGlyph } from "./state-glyph";
import { Typography } from "./typography";

const DISPLAY_DURATION_MS = 5 * SECOND_MS;
const HEADER_HEIGHT = 64;

export function ToastHost(): ReactNode {
  const toast = useToast((store) => store.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-4"
      style={{ top: insets.top + HEADER_HEIGHT }}
    >
      <Animated.View entering={FadeInUp.duration(180)}>
        <View
          accessible
          role="status"
          className="min-h-11 flex-row items-center gap-3 rounded-lg bg-foreground px-4 py-2.5"
          style={FLOATING_SHADOW}
        >
          <StateGlyph state={toast.glyph} size={22} />
          <Typography variant="chip" color="background" className="flex-1">
            {toast.message}
          </Typography>
        </View>
      </Animated.View>
    </View>
  );
}
