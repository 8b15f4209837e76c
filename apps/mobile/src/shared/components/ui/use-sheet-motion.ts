import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from "react-native-reanimated";

const ENTRY_OFFSET = 120;
const CLOSE_DISTANCE = 90;
const TIMING = { duration: 200 };

type SheetMotion = { dragGesture: PanGesture; panelStyle: AnimatedStyle<ViewStyle> };

/** Slides the panel in, and closes it on a drag down. withTiming honours reduced motion. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const offsetY = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offsetY.set(withTiming(0, TIMING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      // The panel returns in both cases, because onClose may ask before it discards input.
      offsetY.set(withTiming(0, TIMING));
      if (event.translationY > CLOSE_DISTANCE) onClose();
    });

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { dragGesture, panelStyle };
}
