import { useRef, type ReactNode } from "react";
import { ScrollView, TextInput, View, type LayoutChangeEvent } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

/** Leaves room for the focused field's error message. */
const FIELD_CLEARANCE = 32;

/** Scrolls to the focused field when the keyboard makes the sheet shorter. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedField(event: LayoutChangeEvent): void {
    const visibleHeight = event.nativeEvent.layout.height;
    if (!contentRef.current || !KeyboardController.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = top + height + FIELD_CLEARANCE - visibleHeight;
        scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(top, offset)), animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
      className="grow-0"
    >
      <View ref={contentRef} collapsable={false} className="px-5 pb-2">
        {children}
      </View>
    </ScrollView>
  );
}
