import { useState, type ReactNode } from "react";
import { View, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { Screen, type ScreenProps } from "./screen";

/** Leaves room for the focused field's error message and for the footer's padding. */
const KEYBOARD_CLEARANCE = 64;

type ScrollScreenProps = ScreenProps & Pick<ScrollViewProps, "refreshControl">;

/** A Screen whose padded content scrolls. The keyboard covers no focused field and no footer. */
export function ScrollScreen({
  refreshControl,
  footer,
  children,
  ...screenProps
}: ScrollScreenProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const measuredFooter = footer && (
    <View className="gap-2" onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
      {footer}
    </View>
  );
  return (
    <Screen {...screenProps} footer={measuredFooter} isFooterAboveKeyboard>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow px-5 pb-6 pt-1">{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
