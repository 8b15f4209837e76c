import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SheetScrollView } from "./sheet-scroll-view";
import { SheetWindow } from "./sheet-window";
import { Typography } from "./typography";
import { useSheetMotion } from "./use-sheet-motion";

type SheetProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to "Cancel". */
  closeLabel?: string;
  /** Called by the close button, the backdrop, a drag down and Android's back button. */
  onClose: () => void;
  /** Stays visible under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** The app's bottom sheet. It is open while mounted; render a second sheet inside the first. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, subtitle, leading, closeLabel, onClose, footer, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { dragGesture, panelStyle } = useSheetMotion(onClose);
  // A field under the sheet would keep the focus, and its keyboard would take half of the height.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <SheetWindow onRequestClose={onClose}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: "flex-end", paddingTop: insets.top + 16 }}
        >
          <Animated.View style={[{ flexShrink: 1 }, panelStyle]}>
            <View
              onAccessibilityEscape={onClose}
              className="shrink rounded-t-xl bg-surface"
              style={{ paddingBottom: insets.bottom + 12 }}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="px-5 pb-2">
                  <View className="my-2.5 h-1 w-10 self-center rounded-full bg-divider" />
                  <View className="flex-row items-center gap-3">
                    {leading}
                    <View className="flex-1 gap-0.5">
                      <Typography role="heading" variant="header" numberOfLines={4}>
                        {title}
                      </Typography>
                      {subtitle ? (
                        <Typography variant="chip" weight="regular" color="muted" numberOfLines={2}>
                          {subtitle}
                        </Typography>
                      ) : null}
                    </View>
                    <Pressable
                      role="button"
                      onPress={onClose}
                      className="min-h-12 min-w-12 items-end justify-center active:opacity-60"
                    >
                      <Typography variant="chip" color="muted">
                        {closeLabel ?? t("common.cancel")}
                      </Typography>
                    </Pressable>
                  </View>
                </View>
              </GestureDetector>
              <SheetScrollView>{children}</SheetScrollView>
              {footer ? <View className="gap-2 px-5 pt-2">{footer}</View> : null}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </SheetWindow>
  );
}
