import type { AtmState } from "@laafi/api-types";
import clsx from "clsx";
import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./icon";

export const STATE_STYLES = {
  OK: { tone: "ok", fillClass: "bg-ok-fill", icon: Check, iconColor: "on-fill" },
  WARNING: {
    tone: "warning",
    fillClass: "bg-warning-fill",
    icon: TriangleAlert,
    iconColor: "on-warning-fill",
  },
  ERROR: { tone: "error", fillClass: "bg-error-fill", icon: X, iconColor: "on-fill" },
} as const;

/** A state's colour and glyph. Show its word beside it. */
export function StateGlyph({ state, size }: { state: AtmState; size: number }): ReactNode {
  const { fillClass, icon, iconColor } = STATE_STYLES[state];
  return (
    <View
      className={clsx("items-center justify-center rounded-full", fillClass)}
      style={{ width: size, height: size }}
    >
      <Icon
        icon={icon}
        color={iconColor}
        size={Math.round(size * 0.3) * 2}
        strokeWidth={state === "WARNING" ? 2.4 : 3}
      />
    </View>
  );
}
