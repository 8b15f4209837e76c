import clsx from "clsx";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { playHaptic } from "@/shared/lib/haptics";

import { CheckIndicator } from "./check-indicator";
import { ROW_CLASSES, RowText } from "./list-row";

type OptionRowProps = {
  role: "checkbox" | "radio";
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isChecked: boolean;
  onPress: () => void;
};

export function OptionRow(props: OptionRowProps): ReactNode {
  const { role, title, subtitle, leading, isChecked, onPress } = props;
  return (
    <Pressable
      role={role}
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      className={clsx(ROW_CLASSES, "active:opacity-60")}
    >
      {leading}
      <RowText title={title} subtitle={subtitle} />
      <CheckIndicator shape={role} isChecked={isChecked} />
    </Pressable>
  );
}
