import type { ReactNode } from "react";
import { View, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { Screen, type ScreenProps } from "./screen";

/** Leaves room for the focused field's error message above the keyboard. */
const KEYBOARD_CLEARANCE = 56;

type ScrollScreenProps = ScreenProps & Pick<ScrollViewProps, "refreshControl">;

/** A Screen whose padded content scrolls, and keeps the focused field above the keyboard. */
export function ScrollScreen({
  refreshControl,
  children,
  ...screenProps
}: ScrollScreenProps): ReactNode {
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow px-5 pb-6 pt-1">{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
