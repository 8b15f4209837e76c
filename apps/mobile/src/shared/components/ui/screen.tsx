import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenFooter } from "./screen-footer";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";

export type ScreenProps = ScreenHeaderProps & { footer?: ReactNode; children: ReactNode };

/** Header, safe areas and footer around content that scrolls by itself, such as a FlatList. */
export function Screen({
  footer,
  isFooterAboveKeyboard = false,
  children,
  ...headerProps
}: ScreenProps & { isFooterAboveKeyboard?: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: footer ? 0 : insets.bottom }}
    >
      <ScreenHeader {...headerProps} />
      <View className="flex-1">{children}</View>
      {footer ? (
        <KeyboardStickyView enabled={isFooterAboveKeyboard} offset={{ opened: insets.bottom }}>
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
