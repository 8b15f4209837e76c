import clsx from "clsx";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./icon";

type CheckIndicatorProps = { isChecked: boolean; shape: "checkbox" | "radio" };

/** Only the drawing; the enclosing Pressable carries the role and the state. */
export function CheckIndicator({ isChecked, shape }: CheckIndicatorProps): ReactNode {
  return (
    <View
      className={clsx(
        "h-6 w-6 items-center justify-center border-[1.5px]",
        shape === "radio" ? "rounded-full" : "rounded-xs",
        isChecked ? "border-primary bg-primary" : "border-muted bg-surface",
      )}
    >
      {isChecked && <Icon icon={Check} color="on-primary" size={16} strokeWidth={3} />}
    </View>
  );
}
