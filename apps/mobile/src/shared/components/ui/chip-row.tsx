import type { ReactNode } from "react";
import { ScrollView } from "react-native";

/** One line of chips that scrolls sideways. It spans the screen and adds the screen padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
